import type { Request } from 'express';
import type { Context, SessionContext } from '../context.ts';
import { authenticateAccessToken } from '../modules/auth/authenticate-access-token.ts';
import { assertRole, FINANCE_ROLES, type Role, ROLES } from '../modules/users/roles.ts';
import { ApiError } from './api-error.ts';
import type { Access } from './route.ts';

export function readBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
  return token;
}

function allowRoles(roles: readonly Role[]): Access<SessionContext> {
  return {
    securityScheme: 'accessToken',
    roles,
    authorize: async (request, { database, clock }) => {
      const accessToken = readBearerToken(request);
      const context = await authenticateAccessToken({ database, now: clock.getNow() }, accessToken);
      assertRole(context.user.role, roles);
      return context;
    },
  };
}

export const publicAccess: Access<Context> = {
  authorize: (_request, { database, clock }) => ({ database, now: clock.getNow() }),
};
export const anyRoleAccess = allowRoles(ROLES);
export const financeAccess = allowRoles(FINANCE_ROLES);
export const ownerAccess = allowRoles(['owner']);
