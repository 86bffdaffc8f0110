import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { CATALOG_SIZE, getOfflineCatalog } from './get-offline-catalog.ts';
import { catalogSchema } from './schemas.ts';

export const offlineCatalogRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/offline-catalog',
    operationId: 'getOfflineCatalog',
    summary: `Get the ${CATALOG_SIZE} most recently used customers and as many active products`,
    access: anyRoleAccess,
    response: catalogSchema,
    handle: ({ context }) => getOfflineCatalog(context),
  }),
];
