import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import { createAndroidChannel } from './notificationTray';
import type { PushPermissionStatus } from './pushGateway';
import type { PushPlatform } from './serverPushGateway';

export const BACKGROUND_TASK_NAME = 'background-sync';

/** Android's minimum. iOS chooses its own, usually longer, intervals. */
const MIN_INTERVAL_MINUTES = 15;

// `status` is unusable here: Android 13 reports "denied" before the first prompt.
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const nativePushPlatform: PushPlatform = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPermissionStatus),
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },
  scheduleBackgroundTask: () =>
    BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: MIN_INTERVAL_MINUTES,
    }),
  cancelBackgroundTask: () => BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),
};
