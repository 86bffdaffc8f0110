import type { ContentTone } from '@/theme';

/** `customer` is drawn at the left, `store` at the right. */
export type BubbleSide = 'customer' | 'store';

interface BubbleStyle {
  className: string;
  tone: ContentTone;
  mutedTone: ContentTone;
}

const SHAPE_CLASS_NAME = 'max-w-[82%] rounded-[18px] px-3.5 py-2.5';

export const BUBBLE_STYLES: Record<BubbleSide, BubbleStyle> = {
  customer: {
    className: `${SHAPE_CLASS_NAME} rounded-bl-[5px] border border-border bg-surface`,
    tone: 'default',
    mutedTone: 'muted',
  },
  store: {
    className: `${SHAPE_CLASS_NAME} rounded-br-[5px] bg-primary`,
    tone: 'onPrimary',
    mutedTone: 'onPrimaryMuted',
  },
};
