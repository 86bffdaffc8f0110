import type { Route } from './http/route.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { unreadCountRoutes } from './modules/unread-counts/routes.ts';

export const routes: Route[] = [...healthRoutes, ...authRoutes, ...unreadCountRoutes];
