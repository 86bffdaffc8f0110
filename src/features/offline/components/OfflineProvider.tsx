import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Session } from '@/api';

import { createOfflineRuntime, OfflineRuntimeContext } from '../offlineRuntime';

interface OfflineProviderProps {
  session: Session;
  children: ReactNode;
}

/** Renders `children` once the user's queue is loaded. A load failure goes to the error boundary. */
export function OfflineProvider({ session, children }: OfflineProviderProps): ReactElement {
  const queryClient = useQueryClient();
  const [runtime] = useState(() => createOfflineRuntime(session, queryClient));
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | Error>('loading');

  useEffect(() => {
    const { queue, sender } = runtime;
    queue.loadEntries().then(
      () => setLoadState('loaded'),
      (cause: unknown) => setLoadState(new Error('Failed to load the offline queue', { cause })),
    );
    sender.start();
    return () => sender.stop();
  }, [runtime]);

  if (loadState instanceof Error) throw loadState;
  return (
    <OfflineRuntimeContext value={runtime}>
      {loadState === 'loaded' && children}
    </OfflineRuntimeContext>
  );
}
