import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ContentTone } from '@/theme';

import { Money } from '../Money';
import { Text } from '../Text';

interface ValueRowProps {
  label: string;
  /** A string, or an element such as a Badge or TextLink. */
  value: string | ReactElement;
  tone?: ContentTone;
  isTotal?: boolean;
}

/** A muted label with its value at the right. It has no padding: put it in a CardSection. */
export function ValueRow({ label, value, tone, isTotal = false }: ValueRowProps): ReactElement {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text variant={variant} tone={isTotal ? 'default' : 'muted'} className="max-w-full grow">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text selectable variant={variant} tone={tone} className="max-w-full">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

interface AmountRowProps extends Omit<ValueRowProps, 'value'> {
  /** In minor units. Pass a negative amount for a deduction. */
  amount: number;
}

export function AmountRow({ label, amount, tone, isTotal = false }: AmountRowProps): ReactElement {
  const typography = isTotal ? ({ variant: 'heading' } as const) : ({ weight: 'regular' } as const);
  return (
    <View accessible>
      <ValueRow
        label={label}
        isTotal={isTotal}
        value={<Money amount={amount} tone={tone} {...typography} />}
      />
    </View>
  );
}
