import { millisecondsInDay } from 'date-fns/constants';
import type { Request } from 'express';
import { z } from 'zod';
import { publicAccess } from '../../http/access.ts';
import { idSchema } from '../../http/fields.ts';
import { defineRoute } from '../../http/route.ts';
import { getCustomerPath } from './portal-paths.ts';

const COOKIE_NAME = 'portal_token';
const COOKIE_PATTERN = new RegExp(`(?:^|; )${COOKIE_NAME}=([\\w-]+)`);
const COOKIE_LIFETIME_DAYS = 90;

export function readTokenCookie(request: Request): string | undefined {
  return COOKIE_PATTERN.exec(request.headers.cookie ?? '')?.[1];
}

/** Grants nothing by itself: every later request authenticates the token. */
export const tokenCookieRoute = defineRoute({
  method: 'put',
  path: '/:customerId/token',
  operationId: 'storePortalToken',
  summary: "Move the token from a link's fragment into a cookie",
  access: publicAccess,
  params: z.object({ customerId: idSchema }),
  body: z.object({ token: z.string().regex(/^[\w-]{1,100}$/) }),
  status: 204,
  handle: ({ params, body, response, dependencies }) => {
    response.cookie(COOKIE_NAME, body.token, {
      path: getCustomerPath(params.customerId),
      httpOnly: true,
      // Links open from other sites, whose form posts must not carry the cookie.
      sameSite: 'lax',
      secure: dependencies.configuration.publicUrl.startsWith('https:'),
      maxAge: COOKIE_LIFETIME_DAYS * millisecondsInDay,
    });
  },
});
