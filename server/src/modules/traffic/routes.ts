import type { Response } from 'express';
import { publicAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { ANALYTICS_SCRIPT, SCRIPT_PATH } from './analytics-script.ts';
import { collectEvent } from './collect-event.ts';
import { siteKeyParamsSchema } from './schemas.ts';

/** Overrides helmet, whose default makes browsers block the response on the store's own pages. */
function allowCrossOriginUse(response: Response): Response {
  return response.set('Cross-Origin-Resource-Policy', 'cross-origin');
}

export const trafficRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: SCRIPT_PATH,
    operationId: 'getAnalyticsScript',
    summary: "Get the script that counts visits to a store's pages",
    access: publicAccess,
    responseContentType: 'text/javascript',
    handle: ({ response }) => {
      allowCrossOriginUse(response)
        .set('Cache-Control', 'public, max-age=3600')
        .type('text/javascript')
        .send(ANALYTICS_SCRIPT);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/analytics/sites/:siteKey/events',
    operationId: 'collectAnalyticsEvent',
    summary: 'Report that a visitor is active',
    access: publicAccess,
    params: siteKeyParamsSchema,
    status: 204,
    handle: ({ context, params, request, response }) => {
      allowCrossOriginUse(response);
      return collectEvent(context, {
        siteKey: params.siteKey,
        ipAddress: request.ip ?? '',
        userAgent: request.get('User-Agent') ?? '',
      });
    },
  }),
];
