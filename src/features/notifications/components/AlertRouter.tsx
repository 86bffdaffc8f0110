import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useIsInForeground } from '@/features/realtime';
import { useServices } from '@/services';

import { useOpenNotification } from '../hooks/useOpenNotification';
import { setVisiblePathname } from '../showAlerts';

/**
 * Opens the record of a tapped alert, and dismisses the alert of a record in view. It is a component
 * so that a route change does not re-render the layout.
 */
export function AlertRouter(): null {
  const { notificationTray } = useServices();
  const pathname = usePathname();
  const isInForeground = useIsInForeground();
  const handleTap = useEffectEvent(useOpenNotification());

  useEffect(() => notificationTray.onTap((target) => handleTap(target)), [notificationTray]);

  useEffect(() => {
    if (!isInForeground) return undefined;
    setVisiblePathname(pathname);
    void notificationTray.dismissAlert(pathname);
    return () => setVisiblePathname(null);
  }, [notificationTray, pathname, isInForeground]);

  return null;
}
