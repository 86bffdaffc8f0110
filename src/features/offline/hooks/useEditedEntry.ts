import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { getEntryHref } from '../entryRoutes';
import { useOfflineRuntime } from '../offlineRuntime';
import { isEditable, type EntryKind, type QueueEntryOf } from '../queue/queueEntry';

interface EditedEntry<Kind extends EntryKind> {
  editedEntry: QueueEntryOf<Kind> | undefined;
  releaseHold: () => void;
}

/**
 * Reads the entry with `entryId` once, and keeps it from being sent while its editor is open.
 * If sending started before the editor opened, the editor is replaced by the entry's detail.
 */
export function useEditedEntry<Kind extends EntryKind>(
  kind: Kind,
  entryId: string | undefined,
): EditedEntry<Kind> {
  const { queue, sender } = useOfflineRuntime();
  const releaseHoldRef = useRef<(() => void) | null>(null);
  const [editedEntry] = useState(() =>
    queue.entries
      .filter((entry): entry is QueueEntryOf<Kind> => entry.kind === kind)
      .find((entry) => entry.id === entryId && isEditable(entry)),
  );

  useEffect(() => {
    if (!editedEntry) {
      if (entryId !== undefined) router.replace(getEntryHref(entryId));
      return undefined;
    }
    const releaseHold = queue.holdEntry(editedEntry.id);
    releaseHoldRef.current = releaseHold;
    return () => {
      releaseHold();
      void sender.replayEntries();
    };
  }, [editedEntry, entryId, queue, sender]);

  return { editedEntry, releaseHold: () => releaseHoldRef.current?.() };
}
