import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Catalog, CatalogCustomer, CatalogProduct } from '@/api/generated';

import { toCatalogCustomer } from '../catalog/catalogCustomer';
import { searchCustomers, searchProducts } from '../catalog/searchCatalog';
import { useOfflineRuntime } from '../offlineRuntime';
import { useUnsentEntries } from './useQueueEntries';

function useCatalog(): Catalog {
  const { catalog } = useOfflineRuntime();
  useEffect(() => {
    void catalog.loadCatalog();
  }, [catalog]);
  return useStore(catalog.store);
}

/** The unsent customers that match `query`, newest first. An order or quote may name them. */
export function usePendingCustomers(query = ''): CatalogCustomer[] {
  const entries = useUnsentEntries();
  return useMemo(() => {
    const customers = entries.filter((entry) => entry.kind === 'customer').map(toCatalogCustomer);
    return searchCustomers(customers.reverse(), query);
  }, [entries, query]);
}

/** Searches the offline catalog, most recently used first. Excludes pending customers. */
export function useOfflineCustomers(query = ''): CatalogCustomer[] {
  const { customers } = useCatalog();
  const entries = useUnsentEntries();
  return useMemo(() => {
    const unsentIds = new Set(entries.map((entry) => entry.id));
    return searchCustomers(customers, query).filter((customer) => !unsentIds.has(customer.id));
  }, [customers, entries, query]);
}

/** Searches the offline catalog's active products, most recently used first. */
export function useOfflineProducts(query = ''): CatalogProduct[] {
  const { products } = useCatalog();
  return useMemo(() => searchProducts(products, query), [products, query]);
}

/** Finds a pending or catalog customer, for an editor that opens with a `customerId`. */
export function useOfflineCustomer(id: string | undefined): CatalogCustomer | undefined {
  const pendingCustomers = usePendingCustomers();
  const catalogCustomers = useOfflineCustomers();
  return useMemo(
    () => [...pendingCustomers, ...catalogCustomers].find((customer) => customer.id === id),
    [pendingCustomers, catalogCustomers, id],
  );
}
