import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import {
  countOrdersOptions,
  listOrdersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Toolbar } from '@/components/layout';
import { EmptyState, FilterChips, FloatingButton, type Action } from '@/components/ui';
import { PagedListBody, TabScreen } from '@/features/navigation';
import { LocalEntryRows, useLocalEntries } from '@/features/offline';

import { OrderRow } from '../components/OrderRow';
import { ORDER_FILTERS } from '../orderFilters';

const NEW_ORDER_ACTION: Action = {
  label: 'New order',
  icon: 'add',
  onPress: () => router.push('/orders/new'),
};

export function OrdersScreen(): ReactElement {
  const params = useLocalSearchParams<{ status?: string }>();
  const filter = ORDER_FILTERS.find(({ value }) => value === params.status);
  const selectedValue = filter?.value ?? 'all';
  const orders = usePagedList(listOrdersInfiniteOptions({ query: { status: filter?.value } }));
  const counts = useQuery(countOrdersOptions());
  const localEntries = useLocalEntries('order', orders);

  const filterOptions = ORDER_FILTERS.map(({ value, label, countName }) => ({
    value,
    label,
    count: counts.data?.[countName],
  }));
  const emptyState = filter ? (
    <EmptyState
      icon="checkmark-circle-outline"
      title={filter.emptyTitle}
      message={filter.emptyMessage}
    />
  ) : (
    localEntries.length === 0 && (
      <EmptyState
        icon="cart-outline"
        title="No orders yet"
        message="Orders from your online store and from this app appear here."
        action={NEW_ORDER_ACTION}
      />
    )
  );

  return (
    <TabScreen title="Orders" query={orders}>
      <Toolbar>
        <FilterChips
          accessibilityLabel="Filter orders"
          options={[{ value: 'all', label: 'All' }, ...filterOptions]}
          value={selectedValue}
          onChange={(status) => router.setParams({ status })}
        />
      </Toolbar>
      <PagedListBody
        // Each filter's list starts at its top.
        key={selectedValue}
        list={orders}
        relatedQueries={[counts]}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} />}
        header={!filter && <LocalEntryRows entries={localEntries} />}
        emptyState={emptyState}
        hasFloatingButton
      />
      <FloatingButton
        accessibilityLabel={NEW_ORDER_ACTION.label}
        onPress={NEW_ORDER_ACTION.onPress}
      />
    </TabScreen>
  );
}
