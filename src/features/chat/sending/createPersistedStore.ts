import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getCacheKey, logStorageError, parseStoredJson, type Session } from '@/api';
import { isCurrentSession } from '@/api/sessionStore';

export type PersistedStore<State> = StoreApi<State> & {
  /** Loads the stored state, and stores each later change. Never rejects. */
  restoreState: () => Promise<void>;
};

/** Creates a store that survives a restart, but not a sign-out. */
export function createPersistedStore<State>(
  { user, refreshToken }: Session,
  options: { name: string; schema: z.ZodType<State>; initialState: State },
): PersistedStore<State> {
  const key = getCacheKey(user, options.name);
  const store = createStore<State>(() => options.initialState);

  function saveState(state: State): void {
    if (!isCurrentSession(refreshToken)) return;
    AsyncStorage.setItem(key, JSON.stringify(state)).catch(logStorageError);
  }

  async function restoreState(): Promise<void> {
    const json = await AsyncStorage.getItem(key).catch(logStorageError);
    const storedState = parseStoredJson(options.schema, json ?? null);
    if (storedState) store.setState(storedState, true);
    store.subscribe(saveState);
  }

  return { ...store, restoreState };
}
