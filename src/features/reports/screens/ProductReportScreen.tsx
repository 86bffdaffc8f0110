import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePagedList } from '@/api';
import type { ProductReportSort, RankedProduct } from '@/api/generated';
import { getProductReportInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { SegmentedControl, Text, type RecordRowProps } from '@/components/ui';
import { DetailScreen } from '@/features/navigation';
import { formatCount, joinMetadata, useFormatters } from '@/utils';

import { PeriodToolbar } from '../components/PeriodToolbar';
import { RankingList } from '../components/RankingList';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

const SORT_OPTIONS: { value: ProductReportSort; label: string }[] = [
  { value: 'revenue', label: 'By revenue' },
  { value: 'units', label: 'By units' },
];

export function ProductReportScreen(): ReactElement {
  const selection = usePeriodSelection();
  const [sort, setSort] = useState<ProductReportSort>('revenue');
  const { formatMoney } = useFormatters();
  const products = usePagedList(
    getProductReportInfiniteOptions({ query: { ...selection.query, sort } }),
  );

  function getRowProps({ id, name, sku, units, revenue }: RankedProduct): RecordRowProps {
    const unitsText = formatCount(units, 'unit');
    const figures =
      sort === 'revenue'
        ? { metadata: joinMetadata(sku, unitsText), amount: revenue }
        : {
            metadata: joinMetadata(sku, formatMoney(revenue)),
            metadataTrailing: <Text variant="heading">{unitsText}</Text>,
          };
    return { ...figures, title: name, onPress: () => router.push(`/products/${id}`) };
  }

  return (
    <DetailScreen title="Product report" query={products}>
      <PeriodToolbar selection={selection} />
      <RankingList
        list={products}
        header={<SegmentedControl options={SORT_OPTIONS} value={sort} onChange={setSort} />}
        getValue={(product) => product[sort]}
        getRowProps={getRowProps}
        emptyIcon="cube-outline"
        emptyMessage="No products were sold. Try a longer or an earlier period."
      />
    </DetailScreen>
  );
}
