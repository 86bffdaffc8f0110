import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getStoreSummary } from './get-store-summary.ts';
import { storeSummarySchema } from './schemas.ts';

export const storeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/store/summary',
    operationId: 'getStoreSummary',
    summary: "Get the current figure of each section in the app's menu",
    access: anyRoleAccess,
    response: storeSummarySchema,
    handle: ({ context }) => getStoreSummary(context),
  }),
];
