import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PagedList } from '@/api';
import type { CustomerSummary } from '@/api/generated';
import { EmptyState, FloatingButton } from '@/components/ui';
import { PagedListBody } from '@/features/navigation';
import {
  LocalEntryRows,
  useLocalEntries,
  useOfflineCustomers,
  usePendingCustomers,
} from '@/features/offline';
import { CustomerRow, NoResultsState, useCatalogFallback } from '@/features/pickers';

interface CustomerListProps {
  list: PagedList<CustomerSummary>;
  query: string | undefined;
}

function openEditor(): void {
  router.push('/customers/new');
}

export function CustomerList({ list, query }: CustomerListProps): ReactElement {
  const customers = useCatalogFallback(list, useOfflineCustomers(query), {
    isSearching: query !== undefined,
  });
  const pendingMatches = usePendingCustomers(query);
  const localEntries = useLocalEntries('customer', customers).filter(
    (entry) => !query || pendingMatches.some(({ id }) => id === entry.id),
  );

  const emptyState = query ? (
    <NoResultsState query={query} />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No customers yet"
      message="Add the people you sell to, then start their orders and quotes."
      action={{ label: 'New customer', icon: 'add', onPress: openEditor }}
    />
  );

  return (
    <>
      <PagedListBody
        scrollResetKey={query}
        list={customers}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )}
        header={<LocalEntryRows entries={localEntries} />}
        emptyState={localEntries.length === 0 && emptyState}
        hasFloatingButton
      />
      <FloatingButton accessibilityLabel="Add customer" onPress={openEditor} />
    </>
  );
}
