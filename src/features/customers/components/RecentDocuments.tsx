import type { ReactElement } from 'react';

import type { Customer } from '@/api/generated';
import { OrderRow } from '@/features/orders';
import { QuoteRow } from '@/features/quotes';

import { RecordSection } from './RecordSection';

interface RecentDocumentsProps {
  documents: Pick<Customer, 'recentQuotes' | 'recentOrders'>;
  hidesCustomer?: boolean;
  onSeeAllOrders?: () => void;
}

export function RecentDocuments({
  documents,
  hidesCustomer,
  onSeeAllOrders,
}: RecentDocumentsProps): ReactElement {
  const { recentQuotes, recentOrders } = documents;
  const seeAllAction = onSeeAllOrders && {
    label: 'See all',
    accessibilityLabel: 'See all orders',
    onPress: onSeeAllOrders,
  };

  return (
    <>
      <RecordSection title="Recent quotes" emptyText="No quotes yet">
        {recentQuotes.map((quote) => (
          <QuoteRow key={quote.id} quote={quote} hidesCustomer={hidesCustomer} />
        ))}
      </RecordSection>
      <RecordSection
        title="Recent orders"
        emptyText="No orders yet"
        action={recentOrders.length > 0 ? seeAllAction : undefined}
      >
        {recentOrders.map((order) => (
          <OrderRow key={order.id} order={order} hidesCustomer={hidesCustomer} />
        ))}
      </RecordSection>
    </>
  );
}
