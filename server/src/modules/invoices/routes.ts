import { anyRoleAccess, financeAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { newCorrectionSchema } from '../ledger/schemas.ts';
import { orderSchema } from '../orders/schemas.ts';
import { createWriteOffReversal } from './create-write-off-reversal.ts';
import { createWriteOff } from './create-write-off.ts';
import { getInvoice } from './get-invoice.ts';
import { listInvoices } from './list-invoices.ts';
import { refundOrder } from './refund-order.ts';
import { invoiceListQuerySchema, invoicePageSchema, invoiceSchema } from './schemas.ts';

export const invoiceRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/invoices',
    operationId: 'listInvoices',
    summary: 'List invoices: open and overdue ones by due date, otherwise newest first',
    access: anyRoleAccess,
    query: invoiceListQuerySchema,
    response: invoicePageSchema,
    handle: ({ context, query }) => listInvoices(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/invoices/:id',
    operationId: 'getInvoice',
    summary: 'Get an invoice with its allocations and history',
    access: anyRoleAccess,
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ context, params }) => getInvoice(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/invoices/:id/write-offs',
    operationId: 'createWriteOff',
    summary: 'Write off part or all of the amount due',
    access: financeAccess,
    params: idParamsSchema,
    body: newCorrectionSchema,
    response: invoiceSchema,
    status: 201,
    handle: ({ context, params, body }) => createWriteOff(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/api/write-offs/:id/reverse',
    operationId: 'reverseWriteOff',
    summary: 'Make a written-off amount due again',
    access: financeAccess,
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ context, params }) => createWriteOffReversal(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/orders/:id/refunds',
    operationId: 'refundOrder',
    summary: 'Record a refund of money applied to an order, with a credit note',
    access: financeAccess,
    params: idParamsSchema,
    body: newCorrectionSchema,
    response: orderSchema,
    status: 201,
    handle: ({ context, params, body }) => refundOrder(context, params.id, body),
  }),
];
