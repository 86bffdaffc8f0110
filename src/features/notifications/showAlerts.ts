import { getSession } from '@/api';
import type { NotificationBatch } from '@/api/generated';
import type { PushGateway, Services } from '@/services';
import { createStoreFormatters } from '@/utils/createStoreFormatters';

import { buildAlerts, LIST_PATHNAME } from './buildAlerts';

// Module state, because the mounted app and the background task can share one process.
const subscribedGateways = new WeakSet<PushGateway>();
let visiblePathname: string | null = null;

/** Suppresses alerts for what the user is looking at. Pass null while the app is not in view. */
export function setVisiblePathname(pathname: string | null): void {
  visiblePathname = pathname;
}

async function showAlerts(
  { pushGateway, notificationTray }: Services,
  batch: NotificationBatch,
): Promise<void> {
  const permission = await pushGateway.getPermission();
  const session = getSession();
  if (!session || permission !== 'granted' || visiblePathname === LIST_PATHNAME) return;

  for (const alert of buildAlerts(batch, createStoreFormatters(session.store))) {
    if (alert.target.pathname !== visiblePathname) await notificationTray.showAlert(alert);
  }
  // A sign-out during the loop has cleared the tray too early.
  if (!getSession()) await notificationTray.dismissAllAlerts();
}

/** Shows received notifications for the rest of the process. Repeated calls are safe. */
export function startAlerts(services: Services): void {
  if (subscribedGateways.has(services.pushGateway)) return;
  subscribedGateways.add(services.pushGateway);
  services.pushGateway.onReceive((batch) => showAlerts(services, batch));
}
