import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PagedList } from '@/api';

import { useOfflineRuntime } from '../offlineRuntime';
import type { EntryKind, QueueEntry } from '../queue/queueEntry';
import { sentEntriesOptions, type LocalEntry } from '../queue/sentEntries';

/** The signed-in user's queue, in sending order. */
export function useUnsentEntries(): QueueEntry[] {
  return useStore(useOfflineRuntime().queue.store, (state) => state.entries);
}

/** Finds an entry that is unsent or was sent recently. */
export function useLocalEntry(id: string | undefined): LocalEntry | undefined {
  const unsentEntries = useUnsentEntries();
  const { data: sentEntries = [] } = useQuery(sentEntriesOptions);
  return [...unsentEntries, ...sentEntries].find((entry) => entry.id === id);
}

/** The entries to draw above `list`, newest first: unsent ones, and those sent since it loaded. */
export function useLocalEntries(
  kind: EntryKind,
  { items, dataUpdatedAt }: Pick<PagedList<{ id: string }>, 'items' | 'dataUpdatedAt'>,
): LocalEntry[] {
  const unsentEntries = useUnsentEntries();
  const { data: sentEntries } = useQuery(sentEntriesOptions);

  return useMemo(() => {
    const newerEntries = sentEntries?.filter((entry) => entry.sentAt > dataUpdatedAt) ?? [];
    const entries = new Map([...unsentEntries, ...newerEntries].map((entry) => [entry.id, entry]));
    // After a lost response, the list can hold the record of an entry that is still in the queue.
    for (const { id } of items) {
      if (entries.get(id)?.status !== 'rejected') entries.delete(id);
    }
    return [...entries.values()]
      .filter((entry) => entry.kind === kind)
      .sort((first, second) => second.createdAt - first.createdAt);
  }, [unsentEntries, sentEntries, kind, items, dataUpdatedAt]);
}
