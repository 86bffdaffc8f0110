import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSheetMutation, type ErrorMessages } from '@/api';
import type { Location, LocationSummary } from '@/api/generated';
import { deactivateLocationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet, RadioRow } from '@/components/ui';

export const LAST_LOCATION_MESSAGE = 'Your only active location stays active.';

const ERROR_MESSAGES: ErrorMessages = {
  last_active_location: LAST_LOCATION_MESSAGE,
  location_in_use: 'This location now has stock or open orders. Choose where they go.',
  location_inactive: 'That location was just deactivated. Choose another one.',
};

interface DeactivationSheetProps {
  location: Location;
  /** The store's other active locations. */
  targets: LocationSummary[];
  onClose: () => void;
}

function describeConsequence({ hasStock, hasOpenOrders }: Location): string {
  if (hasStock && hasOpenOrders) return 'Choose where its stock and open orders move.';
  if (hasStock) return 'Choose where its stock moves.';
  if (hasOpenOrders) return 'Choose where its open orders move.';
  return "New orders won't be able to use it. You can reactivate it later.";
}

export function DeactivationSheet({
  location,
  targets,
  onClose,
}: DeactivationSheetProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const target = targets.find(({ id }) => id === selectedId) ?? targets[0];
  const needsTarget = location.hasStock || location.hasOpenOrders;
  const { mutate, sheetProps } = useSheetMutation(deactivateLocationMutation(), {
    successMessage: 'Location deactivated',
    errorMessages: ERROR_MESSAGES,
    offlineAction: 'deactivate a location',
    onClose,
  });

  return (
    <FormSheet
      {...sheetProps}
      title={`Deactivate ${location.name}?`}
      message={describeConsequence(location)}
      submitLabel={needsTarget ? 'Move and deactivate' : 'Deactivate location'}
      isDestructive
      isDirty={false}
      onSubmit={() =>
        mutate({
          path: { id: location.id },
          body: { targetLocationId: needsTarget ? target?.id : undefined },
        })
      }
    >
      {needsTarget && (
        <View role="radiogroup" aria-label="Move to" className="-mx-3.5">
          {targets.map(({ id, name }) => (
            <RadioRow
              key={id}
              title={name}
              checked={id === target?.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </View>
      )}
    </FormSheet>
  );
}
