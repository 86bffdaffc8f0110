import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePagedList } from '@/api';
import type { CatalogProduct } from '@/api/generated';
import { listProductsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ActionBar } from '@/components/layout';
import { Button, Card, CheckboxRow, Money, SectionHeader } from '@/components/ui';
import { PagedListBody } from '@/features/navigation';
import { useOfflineProducts } from '@/features/offline';
import { formatCount, joinMetadata } from '@/utils';

import { NoProductsState } from '../components/NoProductsState';
import { NoResultsState } from '../components/NoResultsState';
import { PickerLayout } from '../components/PickerLayout';
import { ProductRow } from '../components/ProductRow';
import { useCatalogFallback } from '../hooks/useCatalogFallback';
import { useSearchText } from '../hooks/useSearchText';
import { useProductRequest } from '../pickers';
import { describeAvailability } from '../stockStatus';

interface SelectableProductRowProps {
  product: CatalogProduct;
  selection: CatalogProduct[];
  onChange: (selection: CatalogProduct[]) => void;
}

function SelectableProductRow({
  product,
  selection,
  onChange,
}: SelectableProductRowProps): ReactElement {
  const otherProducts = selection.filter(({ id }) => id !== product.id);
  const isSelected = otherProducts.length < selection.length;
  return (
    <Card>
      <CheckboxRow
        title={product.name}
        subtitle={joinMetadata(product.sku, describeAvailability(product.available))}
        trailing={<Money amount={product.price} />}
        checked={isSelected}
        onPress={() => onChange(isSelected ? otherProducts : [...selection, product])}
      />
    </Card>
  );
}

function openEditor(): void {
  router.push('/products/new?returnsToPicker=true');
}

export function ProductPickerScreen(): ReactElement {
  const { submitChoice } = useProductRequest();
  // Null until "Select several" is pressed: one tap then picks a product and closes.
  const [selection, setSelection] = useState<CatalogProduct[] | null>(null);
  const search = useSearchText();
  const { query } = search;
  const products = useCatalogFallback(
    usePagedList(
      listProductsInfiniteOptions({ query: { query, sort: 'recent', filter: 'active' } }),
      { keepPreviousItems: true },
    ),
    useOfflineProducts(query),
    { isSearching: query !== undefined, prefersCatalog: true },
  );
  const modeAction = selection
    ? { label: 'Cancel selection', onPress: () => setSelection(null) }
    : { label: 'Select several', onPress: () => setSelection([]) };

  return (
    <PickerLayout
      title="Choose products"
      searchLabel="Search products"
      search={search}
      list={products}
    >
      <PagedListBody
        scrollResetKey={query}
        list={products}
        getKey={(product) => product.id}
        renderItem={(product) =>
          selection ? (
            <SelectableProductRow product={product} selection={selection} onChange={setSelection} />
          ) : (
            <ProductRow product={product} onPress={() => submitChoice([product])} />
          )
        }
        header={
          products.items.length > 0 && (
            <SectionHeader title={query ? 'Results' : 'Recently used'} action={modeAction} />
          )
        }
        emptyState={
          query ? <NoResultsState query={query} /> : <NoProductsState onAdd={openEditor} />
        }
      />
      {selection && (
        <ActionBar>
          <Button
            label={
              selection.length > 0
                ? `Add ${formatCount(selection.length, 'product')}`
                : 'Select products to add'
            }
            disabled={selection.length === 0}
            onPress={() => submitChoice(selection)}
          />
        </ActionBar>
      )}
    </PickerLayout>
  );
}
