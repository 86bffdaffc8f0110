import { isAxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { TokenStorage } from '@/services';

import { getAccessToken, handleUnauthorized, requireSession } from './accessToken';
import { client } from './generated/client.gen';
import type { Session } from './sessionStorage';
import { restoreSession } from './sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;

const BEARER_PREFIX = 'Bearer ';

let isClientConfigured = false;

async function authorizeRequest(
  config: InternalAxiosRequestConfig,
): Promise<InternalAxiosRequestConfig> {
  // A call with its own `baseURL` (sign-in, refresh, health) has an absolute URL and gets no token.
  if (!config.url?.startsWith('/')) return config;

  // Both values come from one session, so a token never goes to another store's server.
  config.baseURL = requireSession().baseUrl;
  config.headers.setAuthorization(BEARER_PREFIX + (await getAccessToken()));
  return config;
}

async function signOutOnUnauthorized(error: unknown): Promise<never> {
  if (isAxiosError(error) && error.response?.status === 401) {
    const header = error.config?.headers.Authorization;
    if (typeof header === 'string') await handleUnauthorized(header.slice(BEARER_PREFIX.length));
  }
  throw error;
}

/**
 * Configures the generated client and restores the stored session, without a request.
 * The root layout calls it, and so does a background task; repeated calls are safe.
 */
export function initializeApi(tokenStorage: TokenStorage): Promise<Session | null> {
  if (!isClientConfigured) {
    isClientConfigured = true;
    client.setConfig({ timeout: REQUEST_TIMEOUT_MS });
    client.instance.interceptors.request.use(authorizeRequest);
    client.instance.interceptors.response.use(null, signOutOnUnauthorized);
  }
  return restoreSession(tokenStorage);
}

/** Calls `listener` with the path of each successful write. Returns the unsubscribe function. */
export function subscribeToWrites(listener: (path: string) => void): () => void {
  const interceptors = client.instance.interceptors.response;
  const interceptorId = interceptors.use((response) => {
    if (response.config.method !== 'get') listener(response.config.url ?? '');
    return response;
  });
  return () => interceptors.eject(interceptorId);
}
