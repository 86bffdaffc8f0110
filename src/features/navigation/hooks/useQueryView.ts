import { toApiError, useIsOnline, type QueryState } from '@/api';

export type QueryView = 'data' | 'loading' | 'error' | 'forbidden' | 'notFound' | 'notCached';

/** Chooses what a screen shows for `query`. Cached data wins unless the server now denies it. */
export function useQueryView({ data, error, isPlaceholderData }: QueryState): QueryView {
  const isOnline = useIsOnline();
  const apiError = error ? toApiError(error) : null;

  if (apiError?.status === 403) return 'forbidden';
  if (apiError?.code === 'not_found') return 'notFound';
  // Placeholder data belongs to the previous filter, and offline nothing would replace it.
  if (data !== undefined && (isOnline || !isPlaceholderData)) return 'data';
  if (!isOnline) return 'notCached';
  return error ? 'error' : 'loading';
}
