import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel } from 'axios';

import type { NetworkStatus } from '@/services';

import { getBackoffDelayMs } from './backoff';
import { isConnectionError, toApiError } from './errors';
import { checkHealth } from './generated';
import { client } from './generated/client.gen';

const PROBE_TIMEOUT_MS = 8_000;
const MAX_PROBE_DELAY_MS = 5_000;

function isServerReachable(baseUrl: string, signal: AbortSignal): Promise<boolean> {
  return checkHealth({ baseURL: baseUrl, timeout: PROBE_TIMEOUT_MS, signal }).then(
    () => true,
    () => false,
  );
}

function subscribeToConnectionErrors(listener: () => void): () => void {
  const interceptors = client.instance.interceptors.response;
  // An ejected interceptor still runs for the requests that were already in flight.
  let isSubscribed = true;
  const interceptorId = interceptors.use(null, (error: unknown) => {
    const isRequestFailure = isAxiosError(error) && !isCancel(error);
    if (isSubscribed && isRequestFailure && isConnectionError(toApiError(error))) listener();
    throw error;
  });
  return () => {
    isSubscribed = false;
    interceptors.eject(interceptorId);
  };
}

/**
 * Reports offline while the device has no network or the server does not answer. One failed
 * request is not an outage, so it only starts a health probe, which repeats until it succeeds.
 */
export function monitorConnectivity(baseUrl: string, networkStatus: NetworkStatus): () => void {
  let hasNetwork = true;
  let activeProbe: AbortController | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function stopProbing(): void {
    activeProbe?.abort();
    activeProbe = null;
    clearTimeout(probeTimer);
  }

  async function probeServer(failureCount = 0): Promise<void> {
    stopProbing();
    activeProbe = new AbortController();
    const { signal } = activeProbe;
    const isReachable = await isServerReachable(baseUrl, signal);
    if (signal.aborted) return;

    if (isReachable) activeProbe = null;
    else {
      const delayMs = Math.min(getBackoffDelayMs(failureCount + 1), MAX_PROBE_DELAY_MS);
      probeTimer = setTimeout(() => void probeServer(failureCount + 1), delayMs);
    }
    onlineManager.setOnline(isReachable);
  }

  onlineManager.setOnline(true);
  const subscriptions = [
    networkStatus.subscribe((isConnected) => {
      if (isConnected !== hasNetwork) {
        hasNetwork = isConnected;
        stopProbing();
        onlineManager.setOnline(isConnected);
      } else if (activeProbe) void probeServer();
    }),
    subscribeToConnectionErrors(() => {
      if (hasNetwork && !activeProbe) void probeServer();
    }),
    focusManager.subscribe((isFocused) => {
      if (isFocused && activeProbe) void probeServer();
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopProbing();
  };
}
