import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useSession } from '@/features/auth';
import { useServices } from '@/services';

import { RealtimeConnection } from '../RealtimeConnection';

const RealtimeContext = createContext<RealtimeConnection | null>(null);

/** Provides the session's connection, which stays closed until `useRealtimeSync` is mounted. */
export function RealtimeProvider({ children }: PropsWithChildren): ReactElement {
  const { socketService } = useServices();
  const { baseUrl } = useSession();
  const [connection] = useState(
    () => new RealtimeConnection((accessToken) => socketService.openSocket(baseUrl, accessToken)),
  );
  return <RealtimeContext value={connection}>{children}</RealtimeContext>;
}

export function useRealtimeConnection(): RealtimeConnection {
  const connection = use(RealtimeContext);
  if (!connection) throw new Error('useRealtimeConnection requires a RealtimeProvider ancestor');
  return connection;
}
