import { useEffect, useState } from 'react';

import { initializeApi } from '@/api';
import { useSessionStore } from '@/api/sessionStore';
import { useServices } from '@/services';

type SessionStatus = 'restoring' | 'signedIn' | 'signedOut';

/** Restores the stored session on mount. A storage failure goes to the error boundary. */
export function useSessionStatus(): SessionStatus {
  const { tokenStorage } = useServices();
  const [restoreError, setRestoreError] = useState<Error | null>(null);
  const status = useSessionStore((state): SessionStatus => {
    if (state.tokenStorage !== tokenStorage) return 'restoring';
    return state.session ? 'signedIn' : 'signedOut';
  });

  useEffect(() => {
    initializeApi(tokenStorage).catch((cause: unknown) => {
      setRestoreError(new Error('Failed to restore the session', { cause }));
    });
  }, [tokenStorage]);

  if (restoreError) throw restoreError;
  return status;
}
