import { router } from 'expo-router';

import { useIsOnline } from '@/api';
import { useConfirm, useFeedback, type Action, type ConfirmOptions } from '@/components/ui';
import { formatCount, useFormatters } from '@/utils';

import { describeQueueError, KIND_LABELS } from '../describeEntry';
import { getEditorHref, getRecordHref } from '../entryRoutes';
import { useOfflineRuntime } from '../offlineRuntime';
import { applyServerTotal, findDependency, isEditable, type QueueEntry } from '../queue/queueEntry';

/** An action is absent when the entry's state does not allow it. */
export interface EntryActions {
  /** Retry, confirm a changed total, or open the record that already exists. */
  resolve?: Action;
  edit?: Action;
  discard?: Action;
}

function getDiscardConfirmation(entry: QueueEntry, entries: QueueEntry[]): ConfirmOptions {
  const dependentCount = entries.filter((other) => findDependency(other, [entry])).length;
  const consequence =
    dependentCount > 0
      ? ` ${formatCount(dependentCount, 'unsent record')} for them will need another customer.`
      : '';
  return {
    title: `Discard this ${entry.kind}?`,
    message: `It will be deleted from this phone and never sent.${consequence}`,
    confirmLabel: `Discard ${entry.kind}`,
    cancelLabel: `Keep ${entry.kind}`,
    isDestructive: true,
  };
}

export function useEntryActions(entry: QueueEntry, onDiscarded?: () => void): EntryActions {
  const { queue, sender } = useOfflineRuntime();
  const confirm = useConfirm();
  const { showError, showSuccess } = useFeedback();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { id, kind, status, error } = entry;

  function showQueueError(cause: unknown): void {
    showError(describeQueueError(cause, kind));
  }

  async function resendEntry(change: Promise<void>): Promise<void> {
    await change;
    await sender.replayEntries();
    const remainingEntry = queue.findEntry(id);
    if (!remainingEntry) showSuccess(`${KIND_LABELS[kind]} synced`);
    else if (remainingEntry.error) showError(`This ${kind} still couldn't be sent.`);
  }

  async function discardEntry(): Promise<void> {
    // Without the hold, a reconnect could send the entry while the dialog is open.
    const releaseHold = queue.holdEntry(id);
    try {
      if (!(await confirm(getDiscardConfirmation(entry, queue.entries)))) return;
      await queue.discardEntry(id);
      showSuccess(`${KIND_LABELS[kind]} discarded`);
      onDiscarded?.();
    } finally {
      releaseHold();
      void sender.replayEntries();
    }
  }

  function getResolveAction(): Action | undefined {
    const correctedEntry = applyServerTotal(entry);
    if (correctedEntry) {
      return {
        label: `Confirm ${formatMoney(correctedEntry.preview.total)}`,
        onPress: () => resendEntry(queue.saveDraft(id, correctedEntry)).catch(showQueueError),
      };
    }
    if (error?.code === 'id_conflict') {
      return { label: `Open ${kind}`, onPress: () => router.push(getRecordHref(kind, id)) };
    }
    if (status === 'unattempted') return undefined;
    return {
      label: 'Retry',
      disabled: !isOnline,
      onPress: () => resendEntry(queue.requeueEntry(id)).catch(showQueueError),
    };
  }

  if (!isEditable(entry)) return { resolve: getResolveAction() };
  return {
    resolve: getResolveAction(),
    edit:
      error?.code === 'id_conflict'
        ? undefined
        : { label: 'Edit', onPress: () => router.push(getEditorHref(kind, id)) },
    discard: { label: 'Discard', onPress: () => discardEntry().catch(showQueueError) },
  };
}
