import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePagedList } from '@/api';
import type { ProductReportSort, RankedProduct } from '@/api/generated';
import { getProductReportInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { SegmentedControl, type RecordRowProps } from '@/components/ui';
import { DetailScreen } from '@/features/navigation';
import { formatCount } from '@/utils';

import { PeriodToolbar } from '../components/PeriodToolbar';
import { RankingList } from '../components/RankingList';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

const SORT_OPTIONS: { value: ProductReportSort; label: string }[] = [
  { value: 'revenue', label: 'By revenue' },
  { value: 'units', label: 'By units' },
];

function getRowProps({ id, name, sku, units, revenue }: RankedProduct): RecordRowProps {
  return {
    title: name,
    metadata: sku,
    badge: { label: formatCount(units, 'unit'), tone: 'neutral' },
    amount: revenue,
    onPress: () => router.push(`/products/${id}`),
  };
}

export function ProductReportScreen(): ReactElement {
  const selection = usePeriodSelection();
  const [sort, setSort] = useState<ProductReportSort>('revenue');
  const products = usePagedList(
    getProductReportInfiniteOptions({ query: { ...selection.query, sort } }),
  );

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
