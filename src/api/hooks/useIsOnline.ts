import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False while the device has no network or the server is unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** The reason to show beside a disabled write, or undefined while online. */
export function useOfflineReason(action = 'make changes'): string | undefined {
  return useIsOnline() ? undefined : `You're offline. Reconnect to ${action}.`;
}
