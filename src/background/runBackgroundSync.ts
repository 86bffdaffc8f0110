import { getSession, initializeApi } from '@/api';
import { startAlerts } from '@/features/notifications';
import { refreshWidget } from '@/features/widget';
import type { Services } from '@/services';

import { cleanUpAfterSignOut } from './signOutCleanup';

/** Shows new notifications and refreshes the widget, without React. Returns whether both succeeded. */
export async function runBackgroundSync(services: Services): Promise<boolean> {
  await initializeApi(services.tokenStorage);
  startAlerts(services);
  const results = await Promise.allSettled([
    services.pushGateway.poll(),
    refreshWidget(services.homeWidget),
  ]);

  // Checked last, because a 401 for one of the requests above also ends the session.
  if (!getSession()) await cleanUpAfterSignOut(services);
  return results.every(({ status }) => status === 'fulfilled');
}
