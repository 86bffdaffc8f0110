import { createContext, use } from 'react';

import type { Session } from '@/api';

import { ROLE_PERMISSIONS, type Permissions } from '../permissions';

type ActiveSession = Pick<Session, 'user' | 'store' | 'baseUrl'>;

export const SessionContext = createContext<ActiveSession | null>(null);

export function useSession(): ActiveSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}

export function usePermissions(): Permissions {
  return ROLE_PERMISSIONS[useSession().user.role];
}
