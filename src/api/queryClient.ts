import { QueryClient } from '@tanstack/react-query';

import { toApiError } from './errors';
import { waitAtMost } from './waitAtMost';

const STALE_TIME_MS = 30_000;
const REFETCH_WAIT_MS = 1_500;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Any screen that was opened must stay readable offline until sign-out.
        gcTime: Infinity,
        // A timeout or an error response is shown at once; only a dropped connection is repeated.
        retry: (failureCount, error) => failureCount < 2 && toApiError(error).kind === 'network',
        retryDelay: 500,
      },
      // By default an offline mutation is paused and sent later. Only the offline queue may do that.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * The one invalidation rule: any write makes all server data stale, because an order, for example,
 * also changes invoices, stock, customers and reports. Only mounted screens refetch at once.
 * Resolves when they have, or after a short wait on a slow connection.
 */
export function invalidateServerData(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first fetch that started before the write.
  const refetch = queryClient
    .cancelQueries({ type: 'active', predicate: (query) => query.state.data === undefined })
    .then(() => queryClient.invalidateQueries());
  return waitAtMost(refetch, REFETCH_WAIT_MS);
}
