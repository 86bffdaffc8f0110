import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from './Badge';
import { MetadataText } from './MetadataText';
import { Money } from './Money';

interface AmountHeaderProps {
  amount: number;
  label?: string;
  badge?: BadgeProps;
  metadata?: ReactNode;
}

/** The large amount, badge and metadata line at the top of a detail screen's first card. */
export function AmountHeader({ amount, label, badge, metadata }: AmountHeaderProps): ReactElement {
  return (
    <View className="gap-0.5">
      <MetadataText>{label}</MetadataText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Money amount={amount} variant="display" />
        {badge && <Badge {...badge} />}
      </View>
      <MetadataText>{metadata}</MetadataText>
    </View>
  );
}
