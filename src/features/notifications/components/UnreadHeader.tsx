import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import { markAllNotificationsReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import { DisabledReason, SectionHeader } from '@/components/ui';
import { useServices } from '@/services';

/** The server stops counting at 100. */
const MAX_EXACT_COUNT = 99;

interface UnreadHeaderProps {
  unreadCount: number;
  /** `createdAt` of the first row. A notification that has not been listed yet stays unread. */
  createdUntil: string;
}

export function UnreadHeader({ unreadCount, createdUntil }: UnreadHeaderProps): ReactElement {
  const { notificationTray } = useServices();
  const offlineReason = useOfflineReason('mark these read');
  const markAllRead = useApiMutation(markAllNotificationsReadMutation(), {
    onSuccess: () => void notificationTray.dismissAllAlerts(),
  });

  if (unreadCount === 0) return <SectionHeader title="You're all caught up" />;
  return (
    <>
      <SectionHeader
        title={`${unreadCount > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : unreadCount} unread`}
        action={{
          label: 'Mark all read',
          disabled: offlineReason !== undefined || markAllRead.isPending,
          onPress: () => markAllRead.mutate({ body: { createdUntil } }),
        }}
      />
      <DisabledReason reason={offlineReason} />
    </>
  );
}
