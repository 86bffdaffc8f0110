import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isConnectionError, toApiError, useIsOnline } from '@/api';
import { useSession } from '@/features/auth';
import { useCoalescedRefresh, useSocketEvent } from '@/features/realtime';
import { useServices, type Services } from '@/services';

import { getInstallationToken } from '../getInstallationToken';
import { invalidateNotifications } from '../invalidateNotifications';
import { startAlerts } from '../showAlerts';

/** A failure loses nothing: the server repeats unacknowledged notifications in the next poll. */
function logPushError(error: unknown): void {
  const apiError = toApiError(error);
  if (!isConnectionError(apiError) && apiError.status !== 401) {
    console.warn('Push delivery failed', error);
  }
}

async function startDelivery(services: Services): Promise<void> {
  await services.pushGateway.register(await getInstallationToken(services.tokenStorage));
  await services.pushGateway.poll();
}

/** Registers this device, and keeps its alerts, the list and the bell's count current. */
export function usePushSync(): void {
  const services = useServices();
  const { pushGateway } = services;
  const { pushEnabled } = useSession().user;
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const requestRefresh = useCoalescedRefresh(() => invalidateNotifications(queryClient));

  function handleChange(): void {
    requestRefresh();
    pushGateway.poll().catch(logPushError);
  }

  useSocketEvent('connect', handleChange);
  useSocketEvent('notifications:changed', handleChange);
  useEffect(() => startAlerts(services), [services]);
  useEffect(() => pushGateway.setEnabled(pushEnabled), [pushGateway, pushEnabled]);
  useEffect(() => {
    if (isOnline) startDelivery(services).catch(logPushError);
  }, [services, isOnline, pushEnabled]);
}
