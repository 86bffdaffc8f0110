import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { createMutex } from '@/api/createMutex';

import { renderTimeline } from './AndroidWidget';
import { WIDGET_NAME, type HomeWidget, type WidgetTimeline } from './homeWidget';

// Android has no timeline, so it is stored here and redrawn on each of the system's updates.
const TIMELINE_KEY = 'widget.timeline';

// Orders the draws, so that a slow one cannot restore the figures after a sign-out.
const runExclusive = createMutex();

export const nativeHomeWidget: HomeWidget = {
  setTimeline: (timeline) =>
    runExclusive(async () => {
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => renderTimeline(timeline),
      });
      await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
    }),
};

export function registerWidgetTask(syncData: () => Promise<unknown>): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    await runExclusive(async () => {
      const json = await AsyncStorage.getItem(TIMELINE_KEY);
      if (json) renderWidget(renderTimeline(JSON.parse(json) as WidgetTimeline));
    });
    if (widgetAction === 'WIDGET_ADDED' || widgetAction === 'WIDGET_UPDATE') await syncData();
  });
}
