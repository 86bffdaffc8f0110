import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getMetrics } from './get-metrics.ts';
import { metricsSchema, periodQuerySchema } from './schemas.ts';

export const metricRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/metrics',
    operationId: 'getMetrics',
    summary: "Get a period's sales and traffic figures",
    access: anyRoleAccess,
    query: periodQuerySchema,
    response: metricsSchema,
    handle: ({ context, query }) => getMetrics(context, query),
  }),
];
