import type { HomeWidget, WidgetContent, WidgetTimeline } from '@/services';
import { getContentAt } from '@/services/widget/homeWidget';

export interface MemoryHomeWidget extends HomeWidget {
  /** Returns what the widget shows at the epoch time `time`, or null before the first update. */
  getContent: (time?: number) => WidgetContent | null;
}

export function createMemoryHomeWidget(): MemoryHomeWidget {
  let timeline: WidgetTimeline | null = null;
  return {
    setTimeline: (value) => Promise.resolve(void (timeline = value)),
    getContent: (time = Date.now()) => timeline && getContentAt(timeline, time),
  };
}
