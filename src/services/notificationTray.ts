import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

const CHANNEL_ID = 'store-activity';

const alertTargetSchema = z.object({
  pathname: z.string().regex(/^(\/[\w-]+)+$/),
  /** Absent for a summary. */
  notificationId: z.string().optional(),
});

export type AlertTarget = z.infer<typeof alertTargetSchema>;

export interface TrayAlert {
  title: string;
  body: string;
  target: AlertTarget;
}

/** The system's local notifications. It holds at most one alert per target pathname. */
export interface NotificationTray {
  showAlert: (alert: TrayAlert) => Promise<void>;
  dismissAlert: (pathname: string) => Promise<void>;
  dismissAllAlerts: () => Promise<void>;
  /** Reports each tap once, also the one that launched the app. Returns the unsubscribe function. */
  onTap: (listener: (target: AlertTarget) => void) => () => void;
}

export async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Store activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const nativeNotificationTray: NotificationTray = {
  async showAlert({ title, body, target }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: target.pathname,
      content: { title, body, data: target, sound: true },
      // A trigger with only a channel fires at once.
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismissAlert: (pathname) => Notifications.dismissNotificationAsync(pathname),
  async dismissAllAlerts() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const { data: target } = alertTargetSchema.safeParse(
        response?.notification.request.content.data,
      );
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      listener(target);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
