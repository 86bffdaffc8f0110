import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Services } from '@/services';
import { BACKGROUND_TASK_NAME } from '@/services/nativePushPlatform';
import { registerWidgetTask } from '@/services/widget/nativeHomeWidget';

import { runBackgroundSync } from './runBackgroundSync';

/** An entry point calls this at module scope: the system runs a task without mounting the app. */
export function registerHeadlessTasks(services: Services): void {
  defineTask(BACKGROUND_TASK_NAME, async () => {
    const hasSucceeded = await runBackgroundSync(services);
    return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerWidgetTask(() => runBackgroundSync(services));
}
