import { parseErrorResponse, RequestError, toApiError } from './errors';
import { refreshAccessToken } from './generated';
import type { Session } from './sessionStorage';
import { endSession, getSession, isCurrentSession, updateSession } from './sessionStore';

const EXPIRY_MARGIN_MS = 60_000;

const pendingRefreshes = new Map<string, Promise<string>>();

export function requireSession(): Session {
  const session = getSession();
  if (!session) throw new RequestError(parseErrorResponse(401, null));
  return session;
}

async function requestAccessToken({ baseUrl, refreshToken }: Session): Promise<string> {
  // Measured before the request, because the app can be suspended until long after the response.
  const requestedAt = Date.now();
  try {
    const { data } = await refreshAccessToken({ baseURL: baseUrl, body: { refreshToken } });
    await updateSession(refreshToken, {
      accessToken: data.accessToken,
      accessTokenExpiresAt: requestedAt + data.expiresInSeconds * 1000,
    });
    return data.accessToken;
  } catch (error) {
    if (toApiError(error).status === 401 && isCurrentSession(refreshToken)) {
      await endSession('unauthorized');
    }
    throw error;
  } finally {
    pendingRefreshes.delete(refreshToken);
  }
}

/** Returns a token that is valid for at least a minute. Parallel calls share one refresh. */
export async function getAccessToken(): Promise<string> {
  const session = requireSession();
  if (Date.now() < session.accessTokenExpiresAt - EXPIRY_MARGIN_MS) return session.accessToken;

  const refresh = pendingRefreshes.get(session.refreshToken) ?? requestAccessToken(session);
  pendingRefreshes.set(session.refreshToken, refresh);
  return refresh;
}

/** Signs out after a 401 for `accessToken`. A late 401 for an earlier token has no effect. */
export async function handleUnauthorized(accessToken: string): Promise<void> {
  if (getSession()?.accessToken === accessToken) await endSession('unauthorized');
}
