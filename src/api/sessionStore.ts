import { create } from 'zustand';

import type { TokenStorage } from '@/services';

import { createMutex } from './createMutex';
import { deleteSession, loadSession, saveSession, type Session } from './sessionStorage';
import { logStorageError } from './storage';

export type SignOutReason = 'requested' | 'unauthorized';

interface SessionState {
  /** The storage from which `session` was restored; null before that. */
  tokenStorage: TokenStorage | null;
  session: Session | null;
  signOutReason: SignOutReason | null;
}

// Module state, because a background task needs the session without a React tree.
export const useSessionStore = create<SessionState>(() => ({
  tokenStorage: null,
  session: null,
  signOutReason: null,
}));

// Orders storage operations, so that a slow save cannot restore a deleted session.
const runExclusive = createMutex();

function getTokenStorage(): TokenStorage {
  const { tokenStorage } = useSessionStore.getState();
  if (!tokenStorage) throw new Error('initializeApi must complete before the session changes');
  return tokenStorage;
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function isCurrentSession(refreshToken: string): boolean {
  return getSession()?.refreshToken === refreshToken;
}

export function restoreSession(tokenStorage: TokenStorage): Promise<Session | null> {
  return runExclusive(async () => {
    if (useSessionStore.getState().tokenStorage !== tokenStorage) {
      const session = await loadSession(tokenStorage);
      useSessionStore.setState({ tokenStorage, session, signOutReason: null });
    }
    return getSession();
  });
}

export async function startSession(session: Session): Promise<void> {
  const tokenStorage = getTokenStorage();
  await runExclusive(() => saveSession(tokenStorage, session));
  useSessionStore.setState({ session, signOutReason: null });
}

/** Applies `changes` unless the session with `refreshToken` has ended. */
export async function updateSession(
  refreshToken: string,
  changes: Partial<Session>,
): Promise<void> {
  const currentSession = getSession();
  if (currentSession?.refreshToken !== refreshToken) return;
  const session = { ...currentSession, ...changes };
  const tokenStorage = getTokenStorage();
  useSessionStore.setState({ session });
  await runExclusive(() => saveSession(tokenStorage, session)).catch(logStorageError);
}

/** Signs out on this device: removes the tokens and the cache, and keeps the offline queue. */
export async function endSession(signOutReason: SignOutReason): Promise<void> {
  const tokenStorage = getTokenStorage();
  const deletion = runExclusive(() => deleteSession(tokenStorage)).catch(logStorageError);
  useSessionStore.setState({ session: null, signOutReason });
  await deletion;
}
