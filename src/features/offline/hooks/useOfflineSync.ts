import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/api';
import { subscribeToWrites } from '@/api/client';

import { useOfflineRuntime } from '../offlineRuntime';
import { prefetchLists } from '../prefetchLists';

const SYNC_CHECK_INTERVAL_MS = 60_000;
const CATALOG_WRITE_PATH = /^\/api\/(customers|companies|products)/;

/** Replays the queue and updates the offline data on mount, reconnect and return to the foreground. */
export function useOfflineSync(): void {
  const { sender, catalog } = useOfflineRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    void catalog.loadCatalog();
    return subscribeToWrites((path) => {
      if (CATALOG_WRITE_PATH.test(path)) catalog.markStale();
    });
  }, [catalog]);

  useEffect(() => {
    if (!isOnline) return undefined;

    function startSync(): void {
      if (!focusManager.isFocused()) return;
      void sender.replayEntries().then(() => catalog.syncCatalog());
    }

    startSync();
    const timer = setInterval(startSync, SYNC_CHECK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(startSync);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isOnline, sender, catalog]);

  useEffect(() => {
    if (!isOnline) return undefined;
    void prefetchLists(queryClient);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void prefetchLists(queryClient);
    });
  }, [isOnline, queryClient]);
}
