import type { ReactElement } from 'react';

import { describeError, useApiMutation, useClientId, useOfflineReason } from '@/api';
import { addOrderNoteMutation } from '@/api/generated/@tanstack/react-query.gen';
import { NOTE_FIELD_PROPS, TextSheet } from '@/features/sales-documents';

interface AddNoteSheetProps {
  orderId: string;
  onClose: () => void;
}

export function AddNoteSheet({ orderId, onClose }: AddNoteSheetProps): ReactElement {
  const { clientId } = useClientId();
  const offlineReason = useOfflineReason('add a note');
  const addNote = useApiMutation(addOrderNoteMutation(), {
    successMessage: 'Note added',
    onSuccess: onClose,
    // The sheet shows the error itself.
    onError: () => undefined,
  });

  return (
    <TextSheet
      {...NOTE_FIELD_PROPS}
      title="Add note"
      emptyTextMessage="Enter a note"
      submitLabel="Save note"
      isSubmitting={addNote.isPending}
      errorMessage={addNote.isError ? describeError(addNote.error) : null}
      disabledReason={offlineReason}
      onClose={onClose}
      onSubmit={(text) => addNote.mutate({ path: { id: orderId }, body: { id: clientId, text } })}
    />
  );
}
