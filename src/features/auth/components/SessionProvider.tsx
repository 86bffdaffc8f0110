import type { ReactElement, ReactNode } from 'react';

import { QueryProvider } from '@/api';
import { useSessionStore } from '@/api/sessionStore';
import { OfflineProvider } from '@/features/offline';
import { FormatProvider } from '@/utils';

import { SessionContext } from '../hooks/useSession';

/**
 * Provides the session, its store's formats, query client and offline queue. Screens read the session
 * from context, so they unmount on sign-out without ever rendering a missing one.
 */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;

  const { currency, currencyExponent, timezone } = session.store;
  return (
    <SessionContext key={session.refreshToken} value={session}>
      <FormatProvider currency={currency} exponent={currencyExponent} timezone={timezone}>
        <QueryProvider session={session}>
          <OfflineProvider session={session}>{children}</OfflineProvider>
        </QueryProvider>
      </FormatProvider>
    </SessionContext>
  );
}
