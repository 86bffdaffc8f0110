import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { OrderSummary } from '@/api/generated';
import { MetadataText, RecordRow } from '@/components/ui';
import { formatCount, joinMetadata, useFormatters } from '@/utils';

import { getRowBadge, ORDER_STATUSES } from '../orderStatuses';

interface OrderRowProps {
  order: OrderSummary;
  /** Replaces the total, for example with the order's share of a figure. */
  amount?: number;
  /** Makes the number the title, in a list of one customer's orders. */
  hidesCustomer?: boolean;
}

export function OrderRow({
  order,
  amount = order.total,
  hidesCustomer,
}: OrderRowProps): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  const status = ORDER_STATUSES[order.status];
  const badge = getRowBadge(order);
  const isPaidAndOpen = badge.tone === 'success' && order.status !== 'completed';

  return (
    <RecordRow
      icon={status.icon}
      iconLabel={status.label === badge.label ? undefined : status.label}
      tone={isPaidAndOpen ? 'info' : badge.tone}
      title={hidesCustomer ? order.number : order.customerName}
      metadata={joinMetadata(
        !hidesCustomer && order.number,
        formatDate(order.createdAt),
        formatCount(order.itemCount, 'item'),
      )}
      badge={badge}
      amount={amount}
      footer={
        amount !== order.total && (
          <MetadataText>{`Order total ${formatMoney(order.total)}`}</MetadataText>
        )
      }
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
