import { onlineManager } from '@tanstack/react-query';

import type { QueryState } from './hooks/usePagedList';

/**
 * Refetches for pull to refresh. Unlike `refetch`, which stays pending while offline,
 * it resolves as soon as the app is offline, so that the spinner stops.
 */
export async function refreshQueries(...queries: Pick<QueryState, 'refetch'>[]): Promise<void> {
  if (!onlineManager.isOnline()) return;
  let unsubscribe: (() => void) | undefined;
  const wentOffline = new Promise<unknown>((resolve) => {
    unsubscribe = onlineManager.subscribe(resolve);
  });
  await Promise.race([Promise.all(queries.map((query) => query.refetch())), wentOffline]);
  unsubscribe?.();
}
