import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { listInventory } from './list-inventory.ts';
import { inventoryPageSchema, inventoryQuerySchema } from './schemas.ts';

export const inventoryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/inventory',
    operationId: 'listInventory',
    summary: 'List inventory levels by SKU',
    access: anyRoleAccess,
    query: inventoryQuerySchema,
    response: inventoryPageSchema,
    handle: ({ context, query }) => listInventory(context, query),
  }),
];
