import type { ReactElement } from 'react';

import { MetadataText, RecordRow } from '@/components/ui';
import { formatNumber, joinMetadata } from '@/utils';

import { describeAvailability, getStockBadge, type ListedProduct } from '../stockStatus';

interface ProductRowProps {
  product: ListedProduct;
  /** Adds a line with the available quantity at each location. */
  showsLocations?: boolean;
  onPress: () => void;
}

export function ProductRow({
  product,
  showsLocations = false,
  onPress,
}: ProductRowProps): ReactElement {
  const { name, sku, price, available, stock = [] } = product;
  const badge = getStockBadge(product);
  const levels = stock.map(
    (level) => `${level.locationName}\u00A0${formatNumber(level.available)}`,
  );

  return (
    <RecordRow
      icon="cube-outline"
      tone={badge?.tone ?? 'info'}
      title={name}
      metadata={joinMetadata(sku, describeAvailability(available))}
      badge={badge}
      amount={price}
      footer={showsLocations && <MetadataText>{joinMetadata(...levels)}</MetadataText>}
      onPress={onPress}
    />
  );
}
