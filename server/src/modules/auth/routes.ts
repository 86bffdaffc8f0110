import { anyRoleAccess, publicAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { logIn } from './log-in.ts';
import {
  credentialsSchema,
  currentUserSchema,
  loginResultSchema,
  refreshTokenInputSchema,
  tokensSchema,
} from './schemas.ts';
import { refreshSession, revokeSession } from './sessions.ts';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'login',
    summary: 'Exchange credentials for tokens',
    access: publicAccess,
    body: credentialsSchema,
    response: loginResultSchema,
    handle: ({ context, body, request }) => logIn(context, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshAccessToken',
    summary: 'Issue a new access token and extend the session',
    access: publicAccess,
    body: refreshTokenInputSchema,
    response: tokensSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logout',
    summary: 'Revoke a session and its access tokens',
    access: publicAccess,
    body: refreshTokenInputSchema,
    status: 204,
    handle: ({ context, body }) => revokeSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'get',
    path: '/api/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user and their store',
    access: anyRoleAccess,
    response: currentUserSchema,
    handle: ({ context }) => ({ user: context.user, store: context.store }),
  }),
];
