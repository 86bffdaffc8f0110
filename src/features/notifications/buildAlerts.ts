import type { NotificationBatch } from '@/api/generated';
import type { TrayAlert } from '@/services';
import { formatCount, type Formatters } from '@/utils';

import { describeNotification } from './describeNotification';
import { NOTIFICATION_TYPES } from './notificationTypes';

export const LIST_PATHNAME = '/notifications';

const MAX_ALERT_COUNT = 4;

/** Returns an alert for the newest notification of each record, oldest first, or one summary. */
export function buildAlerts(
  { items, counts }: NotificationBatch,
  formatters: Formatters,
): TrayAlert[] {
  const alerts: TrayAlert[] = [];
  for (const notification of items) {
    const { pathname, ...texts } = describeNotification(notification, formatters);
    if (alerts.some(({ target }) => target.pathname === pathname)) continue;
    alerts.unshift({ ...texts, target: { pathname, notificationId: notification.id } });
  }

  const totalCount = counts.reduce((sum, { count }) => sum + count, 0);
  if (alerts.length <= MAX_ALERT_COUNT && totalCount === items.length) return alerts;

  const parts = counts.map(({ type, count }) => formatCount(count, NOTIFICATION_TYPES[type].noun));
  return [
    {
      title: formatCount(totalCount, 'new notification'),
      body: parts.join(', '),
      target: { pathname: LIST_PATHNAME },
    },
  ];
}
