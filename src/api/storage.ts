import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import type { AdminUser } from './generated';

export type AccountIds = Pick<AdminUser, 'id' | 'storeId'>;

const CACHE_KEY_PREFIX = 'cache:';

/** Returns an AsyncStorage key that belongs to `user` and is removed on any sign-out. */
export function getCacheKey(user: AccountIds, name: string): string {
  return `${CACHE_KEY_PREFIX}${user.storeId}:${user.id}:${name}`;
}

async function findKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function readItems(prefix: string): Promise<[key: string, value: string][]> {
  const keys = await findKeys(prefix);
  const items = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return items.filter((item): item is [string, string] => item[1] !== null);
}

export async function clearCache(): Promise<void> {
  const keys = await findKeys(CACHE_KEY_PREFIX);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Returns null when `json` is absent, malformed or does not match `schema`. */
export function parseStoredJson<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Handles a failed storage operation whose data the app can work without. */
export function logStorageError(error: unknown): void {
  console.warn('Storage operation failed', error);
}
