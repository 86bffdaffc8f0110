import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSession } from '@/api';
import { getCurrentUserOptions } from '@/api/generated/@tanstack/react-query.gen';
import { updateSession } from '@/api/sessionStore';

/** Keeps the session's user and store current: a role or a tax rate can change at any time. */
export function useProfileSync(): void {
  const { data: profile } = useQuery({ ...getCurrentUserOptions(), meta: { persist: false } });

  useEffect(() => {
    const session = getSession();
    if (profile && session?.user.id === profile.user.id) {
      void updateSession(session.refreshToken, profile);
    }
  }, [profile]);
}
