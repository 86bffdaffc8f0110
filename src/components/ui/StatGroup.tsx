import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ContentTone } from '@/theme';

import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  tone?: ContentTone;
}

/** A few small figures side by side, each above its label. They wrap when they do not fit. */
export function StatGroup({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible className="max-w-full grow">
          <Text variant="heading" tone={tone} style={{ fontVariant: ['tabular-nums'] }}>
            {value}
          </Text>
          <Text variant="metadata" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
