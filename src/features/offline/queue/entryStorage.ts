import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStoredJson, readItems, type AccountIds } from '@/api/storage';

import { ENTRY_FORMAT_VERSION, type QueueEntry } from './queueEntry';

// The input is not validated here: an invalid one must stay visible, with the server's reason.
const envelopeSchema = z.object({ formatVersion: z.literal(ENTRY_FORMAT_VERSION) });
const entrySchema = z.custom<QueueEntry>((value) => envelopeSchema.safeParse(value).success);

export interface EntryStorage {
  /** Returns the entries in sending order. One in another format stays stored and is skipped. */
  loadEntries: () => Promise<QueueEntry[]>;
  saveEntry: (entry: QueueEntry) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
}

/** Stores `user`'s queue with one key per entry, outside the keys that a sign-out removes. */
export function createEntryStorage(user: AccountIds): EntryStorage {
  const keyPrefix = `queue:${user.storeId}:${user.id}:`;
  return {
    loadEntries: async () => {
      const items = await readItems(keyPrefix);
      return items
        .map(([, json]) => parseStoredJson(entrySchema, json))
        .filter((entry) => entry !== null)
        .sort((first, second) => first.sequence - second.sequence);
    },
    saveEntry: (entry) => AsyncStorage.setItem(keyPrefix + entry.id, JSON.stringify(entry)),
    removeEntry: (id) => AsyncStorage.removeItem(keyPrefix + id),
  };
}
