import path from 'node:path';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { Dependencies } from '../../dependencies.ts';
import { rejectUnknownRoute } from '../../http/error-handler.ts';
import { mountRoutes } from '../../http/mount-routes.ts';
import { ASSET_DIRECTORY } from '../printable-documents/templates.ts';
import { acceptQuoteRoute } from './accept-quote-route.ts';
import { portalChatRoutes } from './chat-routes.ts';
import { sendErrorPage } from './error-page.ts';
import { pageRoutes } from './page-routes.ts';
import { tokenCookieRoute } from './token-cookie.ts';

// Helmet's default has `upgrade-insecure-requests`, with which no asset loads over plain HTTP.
const portalSecurityPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
});

/** Everything that a customer's browser requests. It is not part of the OpenAPI document. */
export function createPortalRouter(dependencies: Dependencies): Router {
  const router = Router();
  const fontDirectory = path.join(ASSET_DIRECTORY, 'fonts');
  const routes = [tokenCookieRoute, ...pageRoutes, acceptQuoteRoute, ...portalChatRoutes];

  router.use(portalSecurityPolicy);
  router.use('/assets/fonts', express.static(fontDirectory, { maxAge: '30d' }));
  router.use('/assets', express.static(ASSET_DIRECTORY));
  mountRoutes(router, routes, dependencies);
  router.use(rejectUnknownRoute);
  router.use(sendErrorPage);
  return router;
}
