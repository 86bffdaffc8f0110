import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsInForeground } from './useIsInForeground';

const CHECK_INTERVAL_MS = 300;

/**
 * Returns a function that schedules one call of `refresh` for any number of requests. It waits for
 * the foreground and for running fetches, which a stream of changes would otherwise keep restarting.
 */
export function useCoalescedRefresh(refresh: () => unknown): () => void {
  const queryClient = useQueryClient();
  const isInForeground = useIsInForeground();
  const [isRequested, setIsRequested] = useState(false);
  const runRefresh = useEffectEvent(refresh);

  useEffect(() => {
    if (!isRequested || !isInForeground) return undefined;
    const timer = setInterval(() => {
      if (queryClient.isFetching() > 0) return;
      setIsRequested(false);
      runRefresh();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRequested, isInForeground, queryClient]);

  return () => setIsRequested(true);
}
