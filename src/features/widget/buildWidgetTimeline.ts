import type { WidgetFigures } from '@/api/generated';
import type { WidgetContent, WidgetTimeline } from '@/services';
import { darkColors, lightColors } from '@/theme';
import { formatCount, type Formatters } from '@/utils';

const OVERVIEW_URL = 'tillside:///';

function getColors(backgroundToken: 'header' | 'banner'): WidgetContent['colors'] {
  const textColors = { text: lightColors.onPrimary, textMuted: lightColors.onPrimaryMuted };
  return {
    light: { ...textColors, background: lightColors[backgroundToken] },
    dark: { ...textColors, background: darkColors[backgroundToken] },
  };
}

export const SIGNED_OUT_TIMELINE: WidgetTimeline = {
  content: {
    title: 'Tillside',
    subtitle: 'Sales and unpaid orders',
    headline: 'Signed out',
    detail: 'Tap to sign in',
    footer: '',
    url: OVERVIEW_URL,
    colors: getColors('header'),
  },
};

/** Computes what the widget shows on both platforms: now, and after the store's midnight. */
export function buildWidgetTimeline(
  { totalSales, unpaidCount, updatedAt, dayEndsAt }: WidgetFigures,
  { formatDateFields, formatMoney, formatTime }: Formatters,
): WidgetTimeline {
  const content: WidgetContent = {
    title: 'Total sales',
    // The date, never "Today": Android can postpone the redraw until long after midnight.
    subtitle: formatDateFields(updatedAt, { weekday: 'short', month: 'short', day: 'numeric' }),
    headline: formatMoney(totalSales),
    detail: unpaidCount === 0 ? 'No unpaid orders' : formatCount(unpaidCount, 'unpaid order'),
    footer: `Updated ${formatTime(updatedAt)}`,
    url: OVERVIEW_URL,
    colors: getColors('header'),
  };
  const outOfDateContent: WidgetContent = {
    ...content,
    detail: 'Out of date',
    footer: 'Tap to update',
    colors: getColors('banner'),
  };
  return { content, next: { startsAt: Date.parse(dayEndsAt), content: outOfDateContent } };
}
