// The iOS widget. Android's bundle gets nativeHomeWidget.android.ts instead.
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

/** Lets the system redraw the widget, and call `syncData`, while the app is closed. */
export const registerWidgetTask: (syncData: () => Promise<unknown>) => void = () => {
  // WidgetKit advances the timeline without the app.
};
