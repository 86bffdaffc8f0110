import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const CHECK_INTERVAL_MS = 300;

/** Becomes true once the first screen's requests have ended. Background work waits for it. */
export function useIsLaunchComplete(): boolean {
  const queryClient = useQueryClient();
  const [isComplete, setIsComplete] = useState(false);

  useEffect(() => {
    if (isComplete) return undefined;
    const timer = setInterval(() => {
      if (queryClient.isFetching() === 0) setIsComplete(true);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isComplete, queryClient]);

  return isComplete;
}
