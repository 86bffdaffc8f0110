import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { searchResultsSchema, storeSearchQuerySchema } from './schemas.ts';
import { searchStore } from './search-store.ts';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/search',
    operationId: 'searchStore',
    summary:
      'Find the five best matches among orders, quotes, invoices, customers, companies and products',
    access: anyRoleAccess,
    query: storeSearchQuerySchema,
    response: searchResultsSchema,
    handle: ({ context, query }) => searchStore(context, query.query),
  }),
];
