import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries, useIsOnline } from '@/api';
import type { Product } from '@/api/generated';
import { getProductOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import {
  AmountHeader,
  Card,
  CardSection,
  MetadataText,
  Notice,
  SectionHeader,
  StatGroup,
  Text,
} from '@/components/ui';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { useOfflineProducts } from '@/features/offline';
import { getStockBadge, type ListedProduct } from '@/features/pickers';
import { formatNumber, useFormatters } from '@/utils';

import { StockSection } from '../components/StockSection';

const IN_STOCK_BADGE = { label: 'In stock', tone: 'success' } as const;

function ProductOverview({ product }: { product: ListedProduct }): ReactElement {
  const badge = getStockBadge(product) ?? (product.available === null ? undefined : IN_STOCK_BADGE);
  return (
    <>
      <Card>
        <CardSection className="gap-0.5">
          <Text selectable role="heading" variant="header">
            {product.name}
          </Text>
          <MetadataText selectable>{`SKU ${product.sku}`}</MetadataText>
        </CardSection>
        <CardSection>
          <AmountHeader label="Price" amount={product.price} badge={badge} />
        </CardSection>
      </Card>
      {product.active === false && (
        <Notice
          tone="neutral"
          message="This product isn't for sale, so it can't be added to orders or quotes."
        />
      )}
      <StockSection product={product} />
    </>
  );
}

function SalesSection({ product }: { product: Product }): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <>
      <SectionHeader title="Sales" trailingText="All time" />
      <Card padded>
        <StatGroup
          stats={[
            { label: 'Units sold', value: formatNumber(product.unitsSold) },
            { label: 'Revenue', value: formatMoney(product.revenue) },
          ]}
        />
      </Card>
    </>
  );
}

export function ProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const product = useQuery(getProductOptions({ path: { id } }));
  const isOnline = useIsOnline();
  const catalogProduct = useOfflineProducts().find((candidate) => candidate.id === id);

  return (
    <DetailScreen title="Product" query={product}>
      {!isOnline && !product.data && catalogProduct ? (
        <ScrollBody>
          <ProductOverview product={catalogProduct} />
        </ScrollBody>
      ) : (
        <QueryContent query={product} recordName="product">
          {(data) => (
            <ScrollBody onRefresh={() => refreshQueries(product)}>
              <ProductOverview product={data} />
              <SalesSection product={data} />
            </ScrollBody>
          )}
        </QueryContent>
      )}
    </DetailScreen>
  );
}
