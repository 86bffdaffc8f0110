import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { periodQuerySchema } from '../metrics/schemas.ts';
import { getOverview } from './get-overview.ts';
import { overviewSchema } from './schemas.ts';

export const overviewRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/overview',
    operationId: 'getOverview',
    summary: "Get a period's sales figures and chart, and what needs attention",
    access: anyRoleAccess,
    query: periodQuerySchema,
    response: overviewSchema,
    handle: ({ context, query }) => getOverview(context, query),
  }),
];
