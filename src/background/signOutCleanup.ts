import { useEffect } from 'react';

import { logStorageError } from '@/api';
import { clearWidget } from '@/features/widget';
import { useServices, type Services } from '@/services';

/** Removes the store's data from the widget, the tray and the file cache, and ends the background task. */
export async function cleanUpAfterSignOut(services: Services): Promise<void> {
  await Promise.all([
    clearWidget(services.homeWidget),
    services.notificationTray.dismissAllAlerts(),
    services.fileCache.clearFiles().catch(logStorageError),
  ]);
  // Last, because the background task itself can be the caller.
  await services.pushGateway.unregister();
}

/** Also runs on a signed-out launch, which completes an interrupted cleanup. */
export function useSignOutCleanup(isSignedOut: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (isSignedOut) void cleanUpAfterSignOut(services);
  }, [isSignedOut, services]);
}
