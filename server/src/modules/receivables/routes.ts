import { z } from 'zod';
import { anyRoleAccess } from '../../http/access.ts';
import { idSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getReceivableTotals } from './get-receivable-totals.ts';
import { getReceivable } from './get-receivable.ts';
import { listReceivables } from './list-receivables.ts';
import { receivablePageSchema, receivableSchema, receivableTotalsSchema } from './schemas.ts';

export const receivableRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/receivables',
    operationId: 'listReceivables',
    summary: 'List the customers with an amount due, largest first',
    access: anyRoleAccess,
    query: pageQuerySchema,
    response: receivablePageSchema,
    handle: ({ context, query }) => listReceivables(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/api/receivables/totals',
    operationId: 'getReceivableTotals',
    summary: 'Get the sums and aging of all open invoices',
    access: anyRoleAccess,
    response: receivableTotalsSchema,
    handle: ({ context }) => getReceivableTotals(context),
  }),
  defineRoute({
    method: 'get',
    path: '/api/receivables/:customerId',
    operationId: 'getReceivable',
    summary: "Get the aging of a customer's open invoices, and their unapplied payments",
    access: anyRoleAccess,
    params: z.object({ customerId: idSchema }),
    response: receivableSchema,
    handle: ({ context, params }) => getReceivable(context, params.customerId),
  }),
];
