import type { WidgetContent } from '@/services';

export function buildWidgetContent(headline: string): WidgetContent {
  const textColors = { text: '#FFFFFF', textMuted: '#EEEEEE' };
  return {
    title: 'Total sales',
    subtitle: 'Mon, Oct 19',
    headline,
    detail: '1 unpaid order',
    footer: '',
    url: 'tillside:///',
    colors: {
      light: { ...textColors, background: '#0000FF' },
      dark: { ...textColors, background: '#000000' },
    },
  };
}
