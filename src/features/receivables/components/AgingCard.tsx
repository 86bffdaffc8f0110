import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReceivableTotals } from '@/api/generated';
import {
  AmountHeader,
  AmountRow,
  Card,
  CardSection,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import { formatCount, joinMetadata, useFormatters } from '@/utils';

import { AGING_BUCKETS } from '../agingBuckets';
import { AgingBar } from './AgingBar';

export function AgingSkeleton(): ReactElement {
  return (
    <Skeleton hasSpinner={false}>
      <SkeletonBlock className="h-64 rounded-card" />
    </Skeleton>
  );
}

export function AgingCard({ totals }: { totals: ReceivableTotals }): ReactElement | null {
  const { amountDue, openCount, overdueAmount, aging } = totals;
  const { formatMoney } = useFormatters();
  if (openCount === 0) return null;

  return (
    <Card>
      <CardSection className="gap-3">
        <AmountHeader
          label="Outstanding"
          amount={amountDue}
          metadata={joinMetadata(
            formatCount(openCount, 'open invoice'),
            overdueAmount > 0 && `${formatMoney(overdueAmount)} overdue`,
          )}
        />
        <AgingBar totals={totals} />
        <View className="gap-1">
          {AGING_BUCKETS.map(({ name, label, className }) => (
            <View key={name} className="flex-row items-center gap-2">
              <View className={`h-2.5 w-2.5 rounded-full ${className}`} />
              <View className="flex-1">
                <AmountRow
                  label={label}
                  amount={aging[name]}
                  tone={aging[name] > 0 ? 'default' : 'muted'}
                />
              </View>
            </View>
          ))}
        </View>
      </CardSection>
    </Card>
  );
}
