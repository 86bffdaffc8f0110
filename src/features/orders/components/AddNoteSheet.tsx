import type { ReactElement } from 'react';

import { useClientId, useSheetMutation } from '@/api';
import { addOrderNoteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { NOTE_FIELD_PROPS, TextSheet } from '@/features/sales-documents';

interface AddNoteSheetProps {
  orderId: string;
  onClose: () => void;
}

export function AddNoteSheet({ orderId, onClose }: AddNoteSheetProps): ReactElement {
  const { clientId } = useClientId();
  const { mutate, sheetProps } = useSheetMutation(addOrderNoteMutation(), {
    successMessage: 'Note added',
    offlineAction: 'add a note',
    onClose,
  });

  return (
    <TextSheet
      {...sheetProps}
      {...NOTE_FIELD_PROPS}
      title="Add note"
      emptyTextMessage="Enter a note"
      submitLabel="Save note"
      onSubmit={(text) => mutate({ path: { id: orderId }, body: { id: clientId, text } })}
    />
  );
}
