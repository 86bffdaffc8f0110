import type { IRouter } from 'express';
import type { Dependencies } from '../dependencies.ts';
import type { Route } from './route.ts';

export function mountRoutes(router: IRouter, routes: Route[], dependencies: Dependencies): void {
  for (const route of routes) {
    router[route.method](route.path, (request, response) =>
      route.serve({ request, response, dependencies }),
    );
  }
}
