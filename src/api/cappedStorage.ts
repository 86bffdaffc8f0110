import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMutex } from './createMutex';
import { readItems } from './storage';

interface CappedStorageOptions {
  keyPrefix: string;
  maxTotalBytes: number;
  maxItemBytes: number;
  /** Orders the items that are already stored; the lowest is evicted first. */
  getTimestamp: (value: string) => number;
  isWritable: () => boolean;
}

export interface CappedStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Must be called once before the first write, so that stored items count towards the cap. */
  entries: () => Promise<[key: string, value: string][]>;
}

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** AsyncStorage under `keyPrefix`, which evicts the least recently written items. */
export function createCappedStorage(options: CappedStorageOptions): CappedStorage {
  const { keyPrefix, maxTotalBytes, maxItemBytes, getTimestamp, isWritable } = options;
  const runExclusive = createMutex();
  // A Map iterates in insertion order, so its first key is the least recently written.
  const itemSizes = new Map<string, number>();

  async function removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(key);
    itemSizes.delete(key);
  }

  async function setItem(key: string, value: string): Promise<void> {
    const size = getByteLength(value);
    if (size > maxItemBytes) return removeItem(key);

    const otherItems = [...itemSizes].filter(([otherKey]) => otherKey !== key);
    let totalBytes = otherItems.reduce((sum, [, otherSize]) => sum + otherSize, size);
    for (const [otherKey, otherSize] of otherItems) {
      if (totalBytes <= maxTotalBytes) break;
      await removeItem(otherKey);
      totalBytes -= otherSize;
    }

    if (!isWritable()) return;
    await AsyncStorage.setItem(key, value);
    itemSizes.delete(key);
    itemSizes.set(key, size);
  }

  async function readEntries(): Promise<[string, string][]> {
    const items = await readItems(keyPrefix);
    items.sort(([, first], [, second]) => getTimestamp(first) - getTimestamp(second));
    for (const [key, value] of items) itemSizes.set(key, getByteLength(value));
    return items;
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => runExclusive(() => setItem(key, value)),
    removeItem: (key) => runExclusive(() => removeItem(key)),
    entries: () => runExclusive(readEntries),
  };
}
