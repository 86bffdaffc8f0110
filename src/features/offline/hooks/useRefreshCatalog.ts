import { useCallback } from 'react';

import { useOfflineRuntime } from '../offlineRuntime';

/** Returns a function that downloads the offline catalog, however recent it is. */
export function useRefreshCatalog(): () => void {
  const { catalog } = useOfflineRuntime();
  return useCallback(() => {
    catalog.markStale();
    void catalog.syncCatalog();
  }, [catalog]);
}
