import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { OptionSheet, Row } from '@/components/ui';
import { useDisclosure } from '@/hooks';

import type { DocumentControl } from '../../documentForm';
import type { StoreLocation } from '../../hooks/useActiveLocations';

interface LocationRowProps {
  control: DocumentControl;
  locations: StoreLocation[];
  selectedLocation: StoreLocation | undefined;
}

export function LocationRow({
  control,
  locations,
  selectedLocation,
}: LocationRowProps): ReactElement {
  const { field } = useController({ control, name: 'locationId' });
  const sheet = useDisclosure();
  return (
    <>
      <Row
        icon="storefront-outline"
        tone="neutral"
        title="Ship from"
        subtitle={selectedLocation?.name}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="Ship from"
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        value={selectedLocation?.id}
        onChange={field.onChange}
      />
    </>
  );
}
