import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useIsOnline, type QueryState } from '@/api';
import type { CatalogCustomer, CatalogProduct, SearchResults } from '@/api/generated';
import { searchStoreOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useOfflineCustomers, useOfflineProducts, usePendingCustomers } from '@/features/offline';
import { useIsUnavailable } from '@/features/pickers';

/** The server's limit. A full group may have more matches. */
export const MATCHES_PER_GROUP = 5;

export interface StoreMatches extends Omit<SearchResults, 'customers' | 'products'> {
  pendingCustomers: CatalogCustomer[];
  customers: CatalogCustomer[];
  products: CatalogProduct[];
  isFromCatalog: boolean;
}

export function countMatches({ isFromCatalog, ...groups }: StoreMatches): number {
  return Object.values(groups).reduce((sum, group) => sum + group.length, 0);
}

/** Each text has its own query key, so a slow response to an earlier text never replaces a later one. */
export function useStoreSearch(query: string | undefined): QueryState<StoreMatches> {
  const isOnline = useIsOnline();
  const search = useQuery({
    ...searchStoreOptions({ query: { query: query ?? '' } }),
    enabled: query !== undefined,
    placeholderData: keepPreviousData,
  });
  const isUnavailable = useIsUnavailable(search);
  const pendingCustomers = usePendingCustomers(query).slice(0, MATCHES_PER_GROUP);
  const catalogMatches: StoreMatches = {
    orders: [],
    quotes: [],
    invoices: [],
    companies: [],
    pendingCustomers,
    customers: useOfflineCustomers(query).slice(0, MATCHES_PER_GROUP),
    products: useOfflineProducts(query).slice(0, MATCHES_PER_GROUP),
    isFromCatalog: true,
  };

  const usesCatalog = isUnavailable && (!isOnline || countMatches(catalogMatches) > 0);
  const serverMatches = search.data && { ...search.data, pendingCustomers, isFromCatalog: false };
  return {
    ...search,
    data: usesCatalog ? catalogMatches : serverMatches,
    isPlaceholderData: search.isPlaceholderData && !usesCatalog,
  };
}
