import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from './Badge';
import { Money } from './Money';
import { Text } from './Text';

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
      {label ? (
        <Text variant="metadata" tone="muted">
          {label}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Money amount={amount} variant="display" />
        {badge && <Badge {...badge} />}
      </View>
      {metadata ? (
        <Text variant="metadata" tone="muted">
          {metadata}
        </Text>
      ) : null}
    </View>
  );
}
