import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateServerData, useIsOnline } from '@/api';

import { useRealtimeConnection } from '../components/RealtimeProvider';
import { useCoalescedRefresh } from './useCoalescedRefresh';
import { useIsInForeground } from './useIsInForeground';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the socket open while online, and refreshes open screens when the store's records change. */
export function useRealtimeSync(): void {
  const connection = useRealtimeConnection();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const requestRefresh = useCoalescedRefresh(() => invalidateServerData(queryClient));

  useSocketEvent('records:changed', requestRefresh);
  // No event reports a change made while disconnected, which includes the time since the launch's fetch.
  useSocketEvent('connect', requestRefresh);

  useEffect(() => (isOnline ? () => connection.stop() : undefined), [connection, isOnline]);

  // The socket stays open in the background for as long as the system allows.
  useEffect(() => {
    if (isOnline && isInForeground) connection.start();
  }, [connection, isOnline, isInForeground]);
}
