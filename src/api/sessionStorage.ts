import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { TokenStorage } from '@/services';

import type { LoginResponse } from './generated';
import { zGetCurrentUserResponse } from './generated/zod.gen';
import { clearCache, parseStoredJson } from './storage';

const TOKENS_KEY = 'session.tokens';
const PROFILE_KEY = 'session.profile';

const tokensSchema = z.object({
  userId: z.string(),
  baseUrl: z.string(),
  accessToken: z.string(),
  accessTokenExpiresAt: z.number(),
  refreshToken: z.string(),
});

type Profile = Pick<LoginResponse, 'user' | 'store'>;

/** The refresh token never rotates, so it identifies one sign-in. */
export type Session = Profile & Omit<z.infer<typeof tokensSchema>, 'userId'>;

export function createSession(baseUrl: string, response: LoginResponse): Session {
  const { user, store, accessToken, refreshToken, expiresInSeconds } = response;
  const accessTokenExpiresAt = Date.now() + expiresInSeconds * 1000;
  return { baseUrl, user, store, accessToken, accessTokenExpiresAt, refreshToken };
}

/** The profile goes to AsyncStorage because the keychain can reject values over 2 KB. */
export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  const { user, store, ...tokens } = session;
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify({ user, store }));
  await tokenStorage.setItem(TOKENS_KEY, JSON.stringify({ ...tokens, userId: user.id }));
}

export async function loadSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const [tokensJson, profileJson] = await Promise.all([
    tokenStorage.getItem(TOKENS_KEY),
    AsyncStorage.getItem(PROFILE_KEY),
  ]);
  const storedTokens = parseStoredJson(tokensSchema, tokensJson);
  const profile = parseStoredJson(zGetCurrentUserResponse, profileJson);
  // The iOS keychain outlives an uninstall, so tokens without their profile are not a session.
  if (!storedTokens || !profile) return null;
  const { userId, ...tokens } = storedTokens;
  return userId === profile.user.id ? { ...tokens, ...profile } : null;
}

export async function deleteSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([
    tokenStorage.removeItem(TOKENS_KEY),
    AsyncStorage.removeItem(PROFILE_KEY),
    clearCache(),
  ]);
}
