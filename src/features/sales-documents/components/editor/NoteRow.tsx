import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Row } from '@/components/ui';
import { useDisclosure } from '@/hooks';

import type { DocumentControl } from '../../documentForm';
import { NOTE_FIELD_PROPS, TextSheet } from '../TextSheet';

export function NoteRow({ control }: { control: DocumentControl }): ReactElement {
  const { field } = useController({ control, name: 'notes' });
  const sheet = useDisclosure();
  return (
    <>
      <Row
        icon="create-outline"
        tone="neutral"
        title={field.value ? 'Internal note' : 'Add an internal note'}
        subtitle={field.value}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <TextSheet
          {...NOTE_FIELD_PROPS}
          title="Internal note"
          initialText={field.value}
          submitLabel="Done"
          onClose={sheet.close}
          onSubmit={(text) => {
            field.onChange(text);
            sheet.close();
          }}
        />
      )}
    </>
  );
}
