import { getSession } from '@/api';
import { getWidgetFigures } from '@/api/generated';
import { isCurrentSession } from '@/api/sessionStore';
import type { HomeWidget } from '@/services';
import { createStoreFormatters } from '@/utils/createStoreFormatters';

import { buildWidgetTimeline, SIGNED_OUT_TIMELINE } from './buildWidgetTimeline';

let requestCount = 0;
let shownRequestNumber = 0;

/** Shows the current figures, unless the session ends or a later request answers first. */
export async function refreshWidget(homeWidget: HomeWidget, signal?: AbortSignal): Promise<void> {
  const session = getSession();
  if (!session) return;
  const requestNumber = ++requestCount;
  const { data: figures } = await getWidgetFigures({ signal });
  if (!isCurrentSession(session.refreshToken) || requestNumber < shownRequestNumber) return;

  shownRequestNumber = requestNumber;
  await homeWidget.setTimeline(buildWidgetTimeline(figures, createStoreFormatters(session.store)));
}

export function clearWidget(homeWidget: HomeWidget): Promise<void> {
  return homeWidget.setTimeline(SIGNED_OUT_TIMELINE);
}
