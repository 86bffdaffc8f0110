import { useEffect, useState } from 'react';

import { useIsOnline, type PagedList, type QueryState } from '@/api';

/** On a weak connection, the catalog appears after this delay instead of after the timeout. */
const SLOW_RESPONSE_MS = 1_500;

function useIsSlow(isWaiting: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}

/** True while `query` has no data of its own and is offline, has failed or is slow. */
export function useIsUnavailable({
  data,
  error,
  isPlaceholderData,
  isFetching,
}: QueryState): boolean {
  const isOnline = useIsOnline();
  const lacksData = data === undefined || isPlaceholderData;
  const isSlow = useIsSlow(lacksData && isFetching);
  return lacksData && (!isOnline || Boolean(error) || isSlow);
}

interface FallbackOptions {
  isSearching: boolean;
  /** Replaces cached pages too while offline, because the catalog holds more records. */
  prefersCatalog?: boolean;
}

/** Returns `list`, with `catalogItems` in place of its rows when the server cannot supply them. */
export function useCatalogFallback<Item, CatalogItem>(
  list: PagedList<Item>,
  catalogItems: CatalogItem[],
  { isSearching, prefersCatalog = false }: FallbackOptions,
): PagedList<Item | CatalogItem> {
  const isOnline = useIsOnline();
  const isUnavailable = useIsUnavailable(list);
  const usesCatalog =
    catalogItems.length > 0
      ? isUnavailable || (prefersCatalog && !isOnline)
      : isUnavailable && isSearching && !isOnline;

  if (!usesCatalog) return list;
  return {
    ...list,
    items: catalogItems,
    data: catalogItems,
    isPlaceholderData: false,
    hasNextPage: false,
  };
}
