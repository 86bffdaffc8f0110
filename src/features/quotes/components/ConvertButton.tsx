import type { ReactElement } from 'react';

import { ActionSheet, Button, useConfirm } from '@/components/ui';
import { useActiveLocations } from '@/features/sales-documents';
import { useDisclosure } from '@/hooks';
import { useFormatters } from '@/utils';

interface ConvertButtonProps {
  total: number;
  loading: boolean;
  disabled: boolean;
  onConvert: (locationId?: string) => void;
}

/** Conversion is final, so it takes a second step: the choice of a location, or a confirmation. */
export function ConvertButton({
  total,
  onConvert,
  ...buttonState
}: ConvertButtonProps): ReactElement {
  const { formatMoney } = useFormatters();
  const confirm = useConfirm();
  const locations = useActiveLocations() ?? [];
  const locationSheet = useDisclosure();

  async function convertAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Convert this quote?',
      message: `This creates an order and an invoice for ${formatMoney(total)}. The quote becomes read-only.`,
      confirmLabel: 'Create order',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) onConvert();
  }

  return (
    <>
      <Button
        {...buttonState}
        label="Convert to order"
        onPress={locations.length > 1 ? locationSheet.open : convertAfterConfirmation}
      />
      <ActionSheet
        isOpen={locationSheet.isOpen}
        onClose={locationSheet.close}
        title={`Create an order for ${formatMoney(total)}`}
        actions={locations.map(({ id, name, isDefault }) => ({
          label: `Ship from ${name}`,
          description: isDefault ? 'Default location' : undefined,
          icon: 'storefront-outline',
          onPress: () => onConvert(id),
        }))}
      />
    </>
  );
}
