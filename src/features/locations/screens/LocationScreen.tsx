import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import type { InventoryLevel, Location } from '@/api/generated';
import {
  getLocationOptions,
  listInventoryInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import {
  Badge,
  Card,
  EmptyState,
  MetadataText,
  RecordRow,
  SectionHeader,
  SplitLine,
  Text,
} from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { DetailScreen, PagedListBody, QueryContent } from '@/features/navigation';
import { formatNumber, joinMetadata } from '@/utils';

import { LocationActionBar } from '../components/LocationActionBar';
import { getLocationBadge } from '../locationBadge';

function LocationCard({ location }: { location: Location }): ReactElement {
  const badge = getLocationBadge(location);
  return (
    <Card padded>
      <SplitLine trailing={badge && <Badge {...badge} />}>
        <Text role="heading" variant="header">
          {location.name}
        </Text>
      </SplitLine>
      <Text selectable tone="muted">
        {location.addressText || 'No address'}
      </Text>
    </Card>
  );
}

function InventoryRow({ level }: { level: InventoryLevel }): ReactElement {
  const { productId, productName, sku, onHand, reserved, available } = level;
  return (
    <RecordRow
      icon="cube-outline"
      tone={available > 0 ? 'info' : 'danger'}
      title={productName}
      metadata={joinMetadata(
        sku,
        reserved !== 0 && `${formatNumber(reserved)} of ${formatNumber(onHand)} reserved`,
      )}
      titleTrailing={
        <Text variant="heading" tone={available > 0 ? 'default' : 'danger'}>
          {formatNumber(available)}
        </Text>
      }
      metadataTrailing={<MetadataText>available</MetadataText>}
      onPress={() => router.push(`/products/${productId}`)}
    />
  );
}

export function LocationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canManageStore } = usePermissions();
  const location = useQuery(getLocationOptions({ path: { id } }));
  const inventory = usePagedList(listInventoryInfiniteOptions({ query: { locationId: id } }));

  return (
    <DetailScreen title="Location" query={location}>
      <QueryContent query={location} recordName="location">
        {(data) => (
          <>
            <PagedListBody
              list={inventory}
              relatedQueries={[location]}
              getKey={(level) => level.productId}
              renderItem={(level) => <InventoryRow level={level} />}
              header={
                <>
                  <LocationCard location={data} />
                  {inventory.items.length > 0 && (
                    <SectionHeader title="Stock here" trailingText="By SKU" />
                  )}
                </>
              }
              emptyState={
                <EmptyState
                  icon="cube-outline"
                  title="No stock here"
                  message={
                    data.active
                      ? 'Stock arrives with a new product, an import or your online store.'
                      : 'An inactive location holds no stock and takes no orders.'
                  }
                />
              }
            />
            {canManageStore && <LocationActionBar location={data} />}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
