import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import type { LocationSummary } from '@/api/generated';
import { listLocationsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListBody } from '@/components/layout';
import { FloatingButton, ListSkeleton, MetadataText, RecordRow } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { DetailScreen, QueryContent } from '@/features/navigation';

import { getLocationBadge } from '../locationBadge';

function LocationRow({ location }: { location: LocationSummary }): ReactElement {
  return (
    <RecordRow
      icon="location-outline"
      tone={location.active ? 'info' : 'neutral'}
      title={location.name}
      metadata={location.addressText.replace(/\s*\n\s*/g, ', ') || 'No address'}
      badge={getLocationBadge(location)}
      onPress={() => router.push(`/locations/${location.id}`)}
    />
  );
}

export function LocationsScreen(): ReactElement {
  const { canManageStore } = usePermissions();
  const locations = useQuery(listLocationsOptions());

  return (
    <DetailScreen title="Locations" query={locations}>
      <QueryContent query={locations} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) => (
          <ListBody
            items={[
              ...items.filter(({ active }) => active),
              ...items.filter(({ active }) => !active),
            ]}
            getKey={(location) => location.id}
            renderItem={(location) => <LocationRow location={location} />}
            footer={
              <MetadataText className="px-1">
                An order reserves stock at the default location unless you choose another.
              </MetadataText>
            }
            onRefresh={() => refreshQueries(locations)}
            hasFloatingButton={canManageStore}
          />
        )}
      </QueryContent>
      {canManageStore && (
        <FloatingButton
          accessibilityLabel="Add location"
          onPress={() => router.push('/locations/new')}
        />
      )}
    </DetailScreen>
  );
}
