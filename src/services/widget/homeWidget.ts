/** Must equal the name that app.config.ts gives both widget plugins. */
export const WIDGET_NAME = 'SalesWidget';

export interface WidgetColors {
  background: string;
  text: string;
  textMuted: string;
}

/** Everything that a widget draws. No field is nullable, because iOS stores it in UserDefaults. */
export interface WidgetContent {
  title: string;
  subtitle: string;
  headline: string;
  detail: string;
  footer: string;
  /** The deep link that a tap opens. */
  url: string;
  colors: Record<'light' | 'dark', WidgetColors>;
}

export interface WidgetTimeline {
  content: WidgetContent;
  /** Replaces `content` from the epoch time `startsAt`, whether or not the app is open. */
  next?: { startsAt: number; content: WidgetContent };
}

export interface HomeWidget {
  setTimeline: (timeline: WidgetTimeline) => Promise<void>;
}

export function getContentAt({ content, next }: WidgetTimeline, time: number): WidgetContent {
  return next && time >= next.startsAt ? next.content : content;
}
