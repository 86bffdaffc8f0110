import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, type PushPermissionStatus } from '@/services';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionState {
  status: PushPermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

/** The status is read again on each return to the app, such as from the system's settings. */
export function usePushPermission(): PushPermissionState {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: pushGateway.getPermission,
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await pushGateway.requestPermission());
  }

  return { status, requestPermission };
}
