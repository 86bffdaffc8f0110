import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { handleError, rejectUnknownRoute } from './http/error-handler.ts';
import { mountRoutes } from './http/mount-routes.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createPortalRouter } from './modules/portal/create-portal-router.ts';
import { PORTAL_PATH } from './modules/portal/portal-paths.ts';
import { routes } from './routes.ts';

/** `middleware` runs before the routes. */
export function createApp(dependencies: Dependencies, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.configuration.trustedProxyCount);
  // No API response is cacheable, so hashing bodies for an ETag would be wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), ...middleware);
  // For the offline catalog and exports. A list page is too small to gain from it.
  app.use('/api', compression({ threshold: '32kb' }));

  app.use(PORTAL_PATH, createPortalRouter(dependencies));
  mountRoutes(app, routes, dependencies);

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
