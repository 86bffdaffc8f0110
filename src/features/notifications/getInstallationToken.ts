import { randomUUID } from 'expo-crypto';

import type { TokenStorage } from '@/services';

const TOKEN_KEY = 'installation.token';

/** Returns this device's token, which outlives a session and is created on first use. */
export async function getInstallationToken(tokenStorage: TokenStorage): Promise<string> {
  const storedToken = await tokenStorage.getItem(TOKEN_KEY);
  if (storedToken) return storedToken;
  const token = randomUUID();
  await tokenStorage.setItem(TOKEN_KEY, token);
  return token;
}
