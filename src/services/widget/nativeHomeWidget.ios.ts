import { createWidget } from 'expo-widgets';

import { WIDGET_NAME, type HomeWidget, type WidgetContent } from './homeWidget';
import { IosWidget } from './IosWidget';

const widget = createWidget<WidgetContent>(WIDGET_NAME, IosWidget);

export const nativeHomeWidget: HomeWidget = {
  setTimeline({ content, next }) {
    const entries = [{ date: new Date(), props: content }];
    if (next) entries.push({ date: new Date(next.startsAt), props: next.content });
    widget.updateTimeline(entries);
    return Promise.resolve();
  },
};

export function registerWidgetTask(): void {
  // WidgetKit advances the timeline without the app.
}
