import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReceivableTotals } from '@/api/generated';

import { AGING_BUCKETS } from '../agingBuckets';

/** Each bucket's share of the amount due. Decorative: the figures must also be in text. */
export function AgingBar({
  totals: { aging, amountDue },
}: {
  totals: ReceivableTotals;
}): ReactElement {
  return (
    <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
      {AGING_BUCKETS.filter(({ name }) => aging[name] > 0).map(({ name, className }) => (
        <View
          key={name}
          className={`min-w-1 ${className}`}
          style={{ flexGrow: (100 * aging[name]) / amountDue }}
        />
      ))}
    </View>
  );
}
