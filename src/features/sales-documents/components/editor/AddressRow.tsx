import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Row } from '@/components/ui';
import { useDisclosure } from '@/hooks';

import { ADDRESS_TYPES, formatAddressLine, type AddressName } from '../../addresses';
import { MAX_ADDRESS_LENGTH, type DocumentControl } from '../../documentForm';
import { TextSheet } from '../TextSheet';

interface AddressRowProps {
  control: DocumentControl;
  name: AddressName;
  /** Undefined while the customer's addresses are unknown. The server then supplies them. */
  customer: Record<AddressName, string | null> | undefined;
}

function describeAddress(address: string | null | undefined): string {
  if (address === undefined) return "The customer's address";
  return address ? formatAddressLine(address) : 'No address';
}

export function AddressRow({ control, name, customer }: AddressRowProps): ReactElement {
  const { field } = useController({ control, name });
  const sheet = useDisclosure();
  const { title, icon } = ADDRESS_TYPES[name];
  const address = field.value ?? customer?.[name];
  const initialText = address ?? '';

  return (
    <>
      <Row
        icon={icon}
        tone="neutral"
        title={title}
        subtitle={describeAddress(address)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <TextSheet
          title={title}
          label="Address"
          hint="The customer's saved address doesn't change."
          maxLength={MAX_ADDRESS_LENGTH}
          autoCapitalize="words"
          initialText={initialText}
          submitLabel="Use address"
          onClose={sheet.close}
          onSubmit={(text) => {
            if (text !== initialText) field.onChange(text);
            sheet.close();
          }}
        />
      )}
    </>
  );
}
