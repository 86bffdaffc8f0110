import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { FieldValues } from 'react-hook-form';

import { applyFieldErrors, invalidateServerData, useClientId, type FieldErrorTarget } from '@/api';
import { waitAtMost } from '@/api/waitAtMost';
import { useConfirm, useFeedback } from '@/components/ui';
import { useFocusCheck } from '@/hooks';
import { useFormatters } from '@/utils';

import {
  describeChangedTotal,
  describeQueueError,
  describeRejection,
  KIND_LABELS,
} from '../describeEntry';
import { getEntryHref, getRecordHref } from '../entryRoutes';
import { useOfflineRuntime } from '../offlineRuntime';
import {
  applyServerTotal,
  type Draft,
  type DraftOf,
  type EntryKind,
  type QueueEntry,
  type QueueEntryOf,
  type RecordsByKind,
} from '../queue/queueEntry';
import { getSentRecord } from '../queue/sentEntries';
import { useEditedEntry } from './useEditedEntry';

// The entry is already stored, so on a weak connection the user need not wait for the timeout.
const FOREGROUND_WAIT_MS = 8_000;

interface SavedDraft<Kind extends EntryKind> {
  id: string;
  /** The server's record; undefined while the entry is pending. */
  record: RecordsByKind[Kind] | undefined;
  /** Opens the record or its pending view. After editing an entry, it goes back instead. */
  leaveEditor: () => void;
}

interface QueuedCreate<Kind extends EntryKind> {
  /** The entry with `entryId` as it was on mount, for the form's default values. */
  editedEntry: QueueEntryOf<Kind> | undefined;
  /** Shows its own feedback. Resolves to null after a failure, when the form must stay open. */
  saveDraft: <Values extends FieldValues>(
    draft: DraftOf<Kind>,
    form?: FieldErrorTarget<Values>,
  ) => Promise<SavedDraft<Kind> | null>;
}

/**
 * Creates one order, quote or customer through the offline queue, or edits an unsent one.
 * All saves of one mounted form share an id, so they create at most one record.
 */
export function useQueuedCreate<Kind extends EntryKind>(
  kind: Kind,
  entryId?: string,
): QueuedCreate<Kind> {
  const { queue, sender } = useOfflineRuntime();
  const queryClient = useQueryClient();
  const formatters = useFormatters();
  const { showError, showSuccess } = useFeedback();
  const confirm = useConfirm();
  const { clientId } = useClientId();
  const { editedEntry, releaseHold } = useEditedEntry(kind, entryId);
  const isFocused = useFocusCheck();
  const id = entryId ?? clientId;

  function leaveEditor(isSent: boolean): void {
    if (!isFocused()) return;
    if (editedEntry && router.canGoBack()) router.back();
    else router.replace(isSent ? getRecordHref(kind, id) : getEntryHref(id));
  }

  /** Resolves to the entry if it is still in the queue afterwards. */
  async function submitDraft(draft: Draft): Promise<QueueEntry | undefined> {
    await queue.saveDraft(id, draft);
    releaseHold();
    await waitAtMost(sender.replayEntries(), FOREGROUND_WAIT_MS);

    const entry = queue.findEntry(id);
    const correctedEntry = entry && applyServerTotal(entry);
    if (!correctedEntry) return entry;
    const isConfirmed = await confirm({
      title: 'Save with the new total?',
      message: describeChangedTotal(correctedEntry.preview.total, formatters),
      confirmLabel: `Confirm ${formatters.formatMoney(correctedEntry.preview.total)}`,
    });
    return isConfirmed ? submitDraft(correctedEntry) : entry;
  }

  async function saveDraft<Values extends FieldValues>(
    draft: DraftOf<Kind>,
    form?: FieldErrorTarget<Values>,
  ): Promise<SavedDraft<Kind> | null> {
    const entry = await submitDraft(draft);
    const reason = entry && describeRejection(entry, formatters);
    if (entry?.error && reason) {
      // An open form still has these values, so a new entry would only be a second copy.
      if (!editedEntry && isFocused()) await queue.discardEntry(id);
      const isFieldError = form !== undefined && entry.error.code === 'invalid_input';
      if (!isFieldError || !applyFieldErrors(form, entry.error, () => reason)) showError(reason);
      void invalidateServerData(queryClient);
      return null;
    }

    const record = getSentRecord(queryClient, kind, id);
    showSuccess(`${KIND_LABELS[kind]} saved${record ? '' : ' on this phone'}`);
    return { id, record, leaveEditor: () => leaveEditor(record !== undefined) };
  }

  return {
    editedEntry,
    saveDraft: (draft, form) =>
      saveDraft(draft, form).catch((error: unknown) => {
        showError(describeQueueError(error, kind));
        return null;
      }),
  };
}
