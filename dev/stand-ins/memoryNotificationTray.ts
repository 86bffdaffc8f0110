import type { AlertTarget, NotificationTray, TrayAlert } from '@/services';

export interface MemoryNotificationTray extends NotificationTray {
  getAlerts: () => TrayAlert[];
  /** Taps the last alert. Without a listener the tap waits for one, as on a cold start. */
  tapAlert: () => void;
}

export function createMemoryNotificationTray(): MemoryNotificationTray {
  const alertsByPathname = new Map<string, TrayAlert>();
  let tapListener: ((target: AlertTarget) => void) | null = null;
  let pendingTarget: AlertTarget | undefined;

  function reportPendingTap(): void {
    if (!tapListener || !pendingTarget) return;
    alertsByPathname.delete(pendingTarget.pathname);
    tapListener(pendingTarget);
    pendingTarget = undefined;
  }

  return {
    getAlerts: () => [...alertsByPathname.values()],
    showAlert: (alert) => Promise.resolve(void alertsByPathname.set(alert.target.pathname, alert)),
    dismissAlert: (pathname) => Promise.resolve(void alertsByPathname.delete(pathname)),
    dismissAllAlerts: () => Promise.resolve(alertsByPathname.clear()),
    onTap(listener) {
      tapListener = listener;
      reportPendingTap();
      return () => void (tapListener = null);
    },
    tapAlert() {
      pendingTarget = [...alertsByPathname.values()].at(-1)?.target;
      reportPendingTap();
    },
  };
}
