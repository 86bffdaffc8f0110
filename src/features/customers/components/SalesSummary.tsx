import type { ReactElement } from 'react';

import type { Customer } from '@/api/generated';
import { SummaryCard } from '@/components/ui';
import { formatCount } from '@/utils';

interface SalesSummaryProps {
  sales: Pick<Customer, 'totalSpent' | 'orderCount' | 'balance'>;
  onPressSpent?: () => void;
  onPressBalance?: () => void;
}

export function SalesSummary({
  sales,
  onPressSpent,
  onPressBalance,
}: SalesSummaryProps): ReactElement {
  const { totalSpent, orderCount, balance } = sales;
  return (
    <SummaryCard
      metrics={[
        {
          icon: 'trending-up-outline',
          label: 'Total spent',
          amount: totalSpent,
          caption: orderCount > 0 ? formatCount(orderCount, 'order') : 'No orders yet',
          onPress: orderCount > 0 ? onPressSpent : undefined,
        },
        {
          icon: 'time-outline',
          label: 'Balance',
          amount: balance,
          caption: balance > 0 ? 'Still to pay' : 'Nothing owed',
          onPress: balance > 0 ? onPressBalance : undefined,
        },
      ]}
    />
  );
}
