import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';

import { monitorConnectivity } from './connectivity';
import { createQueryClient } from './queryClient';
import { createQueryPersistence } from './queryPersistence';
import type { Session } from './sessionStorage';

interface QueryProviderProps {
  session: Session;
  children: ReactNode;
}

function subscribeToAppState(setFocused: (isFocused: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
  });
  return () => subscription.remove();
}

/** Provides one sign-in's query client, and renders `children` once its cache is restored. */
export function QueryProvider({ session, children }: QueryProviderProps): ReactElement {
  const { networkStatus } = useServices();
  const { baseUrl } = session;
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() => createQueryPersistence(queryClient, session));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    focusManager.setEventListener(subscribeToAppState);
    return monitorConnectivity(baseUrl, networkStatus);
  }, [baseUrl, networkStatus]);

  useEffect(() => {
    void persistence.restore().then(() => setIsRestored(true));
  }, [persistence]);

  useEffect(() => (isRestored ? persistence.subscribe() : undefined), [isRestored, persistence]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
