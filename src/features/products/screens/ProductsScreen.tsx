import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import {
  listLocationsOptions,
  listProductsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Toolbar } from '@/components/layout';
import { EmptyState, FilterChips, FloatingButton, SearchField } from '@/components/ui';
import { usePermissions, useSession } from '@/features/auth';
import { DetailScreen, PagedListBody } from '@/features/navigation';
import { useOfflineProducts } from '@/features/offline';
import {
  ADD_PRODUCT_ACTION,
  NoProductsState,
  NoResultsState,
  ProductRow,
  useCatalogFallback,
  useSearchText,
} from '@/features/pickers';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'low_stock', label: 'Low stock' },
  { value: 'inactive', label: 'Inactive' },
] as const;

type Filter = (typeof FILTERS)[number]['value'];

function EmptyProductList({ filter, query }: { filter: Filter; query?: string }): ReactElement {
  const { store } = useSession();
  if (query) return <NoResultsState query={query} />;
  if (filter === 'all') return <NoProductsState />;
  if (filter === 'inactive') return <EmptyState icon="cube-outline" title="No inactive products" />;
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="Nothing is low on stock"
      message={`A product appears here when ${store.lowStockThreshold} or fewer are available.`}
    />
  );
}

export function ProductsScreen(): ReactElement {
  const params = useLocalSearchParams<{ filter?: string; query?: string }>();
  const filter = FILTERS.find(({ value }) => value === params.filter)?.value ?? 'all';
  const { canManageStore } = usePermissions();
  const { fieldProps, query } = useSearchText(params.query);
  const locations = useQuery(listLocationsOptions());
  const activeLocationCount = locations.data?.items.filter(({ active }) => active).length ?? 0;

  // The catalog has neither the low-stock flag nor inactive products.
  const isFiltered = filter !== 'all';
  const catalogProducts = useOfflineProducts(query);
  const products = useCatalogFallback(
    usePagedList(
      listProductsInfiniteOptions({ query: { query, filter: isFiltered ? filter : undefined } }),
      { keepPreviousItems: true },
    ),
    isFiltered ? [] : catalogProducts,
    { isSearching: !isFiltered && query !== undefined },
  );

  return (
    <DetailScreen title="Products" query={products}>
      <Toolbar>
        <SearchField
          {...fieldProps}
          placeholder="Search by name or SKU"
          isLoading={products.isFetching}
        />
        <FilterChips
          accessibilityLabel="Filter"
          options={FILTERS}
          value={filter}
          onChange={(value) => router.setParams({ filter: value })}
        />
      </Toolbar>
      <PagedListBody
        scrollResetKey={`${filter}:${query}`}
        list={products}
        getKey={(product) => product.id}
        renderItem={(product) => (
          <ProductRow
            product={product}
            showsLocations={activeLocationCount > 1}
            onPress={() => router.push(`/products/${product.id}`)}
          />
        )}
        emptyState={<EmptyProductList filter={filter} query={query} />}
        hasFloatingButton={canManageStore}
      />
      {canManageStore && (
        <FloatingButton accessibilityLabel="New product" onPress={ADD_PRODUCT_ACTION.onPress} />
      )}
    </DetailScreen>
  );
}
