import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import type { Location } from '@/api/generated';
import {
  listLocationsOptions,
  reactivateLocationMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';
import { useDisclosure } from '@/hooks';

import { DeactivationSheet, LAST_LOCATION_MESSAGE } from './DeactivationSheet';

export function LocationActionBar({ location }: { location: Location }): ReactElement {
  const { id, active } = location;
  const sheet = useDisclosure();
  const offlineReason = useOfflineReason('change locations');
  const locations = useQuery(listLocationsOptions());
  const targets = locations.data?.items.filter((other) => other.active && other.id !== id);
  const disabledReason =
    offlineReason ?? (active && targets?.length === 0 ? LAST_LOCATION_MESSAGE : undefined);
  const reactivation = useApiMutation(reactivateLocationMutation(), {
    successMessage: 'Location reactivated',
  });

  return (
    <>
      <ActionBar disabledReason={disabledReason}>
        <Button
          variant={active ? 'dangerOutlined' : 'secondary'}
          label={active ? 'Deactivate' : 'Reactivate'}
          disabled={disabledReason !== undefined}
          loading={reactivation.isPending}
          onPress={active ? sheet.open : () => reactivation.mutate({ path: { id } })}
        />
        <Button
          label="Edit location"
          disabled={offlineReason !== undefined}
          onPress={() => router.push(`/locations/${id}/edit`)}
        />
      </ActionBar>
      {sheet.isOpen && (
        <DeactivationSheet location={location} targets={targets ?? []} onClose={sheet.close} />
      )}
    </>
  );
}
