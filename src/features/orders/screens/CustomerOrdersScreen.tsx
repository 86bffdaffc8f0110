import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import { listOrdersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState, FloatingButton, SectionHeader } from '@/components/ui';
import { DetailScreen, PagedListBody } from '@/features/navigation';
import { LocalEntryRows, useLocalEntries } from '@/features/offline';

import { OrderRow } from '../components/OrderRow';

export function CustomerOrdersScreen({ customerId }: { customerId: string }): ReactElement {
  const orders = usePagedList(listOrdersInfiniteOptions({ query: { customerId } }));
  const localEntries = useLocalEntries('order', orders).filter(
    (entry) => entry.kind === 'order' && entry.input.customerId === customerId,
  );
  const customerName = orders.items[0]?.customerName;

  function openNewOrder(): void {
    router.push({ pathname: '/orders/new', params: { customerId } });
  }

  return (
    <DetailScreen title="Orders" query={orders}>
      <PagedListBody
        list={orders}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderRow hidesCustomer order={order} />}
        header={
          <>
            {customerName ? <SectionHeader title={customerName} /> : null}
            <LocalEntryRows entries={localEntries} />
          </>
        }
        emptyState={
          localEntries.length === 0 && (
            <EmptyState
              icon="cart-outline"
              title="No orders yet"
              message="This customer's orders will appear here."
              action={{ label: 'New order', icon: 'add', onPress: openNewOrder }}
            />
          )
        }
        hasFloatingButton
      />
      <FloatingButton accessibilityLabel="New order" onPress={openNewOrder} />
    </DetailScreen>
  );
}
