// Metro resolves this module to its .ios or .android file, so each bundle has one widget library.
import type { HomeWidget } from './homeWidget';

export const nativeHomeWidget: HomeWidget;

/** Lets the system redraw the widget, and call `syncData`, while the app is closed. */
export function registerWidgetTask(syncData: () => Promise<unknown>): void;
