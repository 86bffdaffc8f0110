import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** The red unread counter. Renders nothing when `count` is 0. */
export function CountBadge({ count, className = '' }: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      className={`min-w-[18px] items-center rounded-full bg-destructive px-1 py-px ${className}`}
    >
      <Text variant="caption" weight="semibold" tone="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
