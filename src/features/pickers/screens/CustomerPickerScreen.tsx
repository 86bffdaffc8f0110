import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsOnline, usePagedList } from '@/api';
import { listCustomersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ActionRow, Card, EmptyState } from '@/components/ui';
import { PagedListBody } from '@/features/navigation';
import { useOfflineCustomers, usePendingCustomers } from '@/features/offline';

import { CustomerRow } from '../components/CustomerRow';
import { NoResultsState } from '../components/NoResultsState';
import { PendingCustomerRows } from '../components/PendingCustomerRows';
import { PickerLayout } from '../components/PickerLayout';
import { useCatalogFallback } from '../hooks/useCatalogFallback';
import { useSearchText } from '../hooks/useSearchText';
import { useCustomerRequest } from '../pickers';

export function CustomerPickerScreen(): ReactElement {
  const { excludePending } = useLocalSearchParams<{ excludePending?: string }>();
  const { requestId, submitChoice } = useCustomerRequest();
  const isOnline = useIsOnline();
  const search = useSearchText();
  const { query } = search;
  const customers = useCatalogFallback(
    usePagedList(listCustomersInfiniteOptions({ query: { query, sort: 'recent' } }), {
      keepPreviousItems: true,
    }),
    useOfflineCustomers(query),
    { isSearching: query !== undefined, prefersCatalog: true },
  );
  const allPendingCustomers = usePendingCustomers(query);
  const pendingCustomers = excludePending ? [] : allPendingCustomers;

  function openEditor(): void {
    router.push({
      pathname: '/customers/new',
      params: {
        requestId,
        searchText: search.fieldProps.value,
        ...(excludePending && { excludePending }),
      },
    });
  }

  const emptyState = query ? (
    <NoResultsState query={query} />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No customers yet"
      message="Add one with a name and an e-mail or phone number."
    />
  );

  return (
    <PickerLayout
      title="Choose customer"
      searchLabel="Search customers"
      search={search}
      list={customers}
    >
      <PagedListBody
        scrollResetKey={query}
        list={customers}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow customer={customer} onPress={() => submitChoice(customer)} />
        )}
        header={
          <>
            {(isOnline || !excludePending) && (
              <Card>
                <ActionRow icon="person-add-outline" label="New customer" onPress={openEditor} />
              </Card>
            )}
            <PendingCustomerRows customers={pendingCustomers} onPress={submitChoice} />
          </>
        }
        emptyState={pendingCustomers.length === 0 && emptyState}
      />
    </PickerLayout>
  );
}
