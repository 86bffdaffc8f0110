import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';
import { idParamsSchema, versionSchema } from '../../http/fields.ts';
import { type BodyFormat, defineRoute } from '../../http/route.ts';
import { portalAccess } from './portal-access.ts';
import { getQuotePath } from './portal-paths.ts';
import { acceptPortalQuote } from './portal-quotes.ts';

const parseFormBody = promisify<Request, Response>(express.urlencoded({ limit: '1kb' }));

const formFormat: BodyFormat = {
  contentType: 'application/x-www-form-urlencoded',
  readBody: async ({ request, response }) => {
    await parseFormBody(request, response);
    return request.body as unknown;
  },
};

export const acceptQuoteRoute = defineRoute({
  method: 'post',
  // The page's own path, so that an error page can be reloaded or reopened.
  path: '/:customerId/quotes/:id',
  operationId: 'acceptPortalQuote',
  summary: "Accept a quote, and redirect to the quote's page",
  access: portalAccess,
  params: idParamsSchema,
  body: z.object({ version: z.coerce.number().pipe(versionSchema) }),
  bodyFormat: formFormat,
  responseContentType: 'text/html',
  handle: async ({ context, params, body, response }) => {
    const quotePath = getQuotePath(context.customer.id, params.id);
    try {
      await acceptPortalQuote(context, params.id, body.version);
      response.redirect(303, quotePath);
    } catch (error) {
      // The quote's page explains a conflict: the quote has changed, expired or been cancelled.
      if (!(error instanceof ApiError) || error.status !== 409) throw error;
      response.redirect(303, error.code === 'stale_version' ? `${quotePath}?changed` : quotePath);
    }
  },
});
