import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui';

interface RankBarProps {
  value: number;
  /** The value of the ranking's first entry, which fills the bar. */
  topValue: number;
}

/** Hidden from screen readers, because its row states the value. */
export function RankBar({ value, topValue }: RankBarProps): ReactElement {
  return (
    <View aria-hidden>
      <ProgressBar progress={value / topValue} accessibilityLabel="Share of the highest value" />
    </View>
  );
}
