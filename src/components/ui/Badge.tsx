import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Text } from './Text';
import { tintClassNames } from './tintClassNames';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  // The row keeps the pill at its content's width in a column parent too.
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink rounded-full px-[9px] py-0.5 ${tintClassNames[tone]}`}>
        <Text variant="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
