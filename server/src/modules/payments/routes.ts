import { anyRoleAccess, financeAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { newCorrectionSchema } from '../ledger/schemas.ts';
import { createPayment } from './create-payment.ts';
import { getPaymentTotals } from './get-payment-totals.ts';
import { getPayment } from './get-payment.ts';
import { listPayments } from './list-payments.ts';
import { refundPayment } from './refund-payment.ts';
import {
  newPaymentSchema,
  paymentListQuerySchema,
  paymentPageSchema,
  paymentSchema,
  paymentTotalsSchema,
  paymentVoidSchema,
} from './schemas.ts';
import { voidPayment } from './void-payment.ts';

export const paymentRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/payments',
    operationId: 'listPayments',
    summary: 'List payments, most recently received first',
    access: anyRoleAccess,
    query: paymentListQuerySchema,
    response: paymentPageSchema,
    handle: ({ context, query }) => listPayments(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/payments/totals',
    operationId: 'getPaymentTotals',
    summary: 'Get the applied and unapplied sums of all payments',
    access: anyRoleAccess,
    response: paymentTotalsSchema,
    handle: ({ context }) => getPaymentTotals(context),
  }),
  defineRoute({
    method: 'get',
    path: '/api/payments/:id',
    operationId: 'getPayment',
    summary: 'Get a payment with its allocations and history',
    access: anyRoleAccess,
    params: idParamsSchema,
    response: paymentSchema,
    handle: ({ context, params }) => getPayment(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/payments',
    operationId: 'createPayment',
    summary: 'Record a payment',
    access: financeAccess,
    body: newPaymentSchema,
    response: paymentSchema,
    status: 201,
    handle: ({ context, body }) => createPayment(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/api/payments/:id/void',
    operationId: 'voidPayment',
    summary: 'Void a payment and reverse its allocations',
    access: financeAccess,
    params: idParamsSchema,
    body: paymentVoidSchema,
    response: paymentSchema,
    handle: ({ context, params, body }) => voidPayment(context, params.id, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/api/payments/:id/refunds',
    operationId: 'refundPayment',
    summary: 'Record a refund of unapplied money',
    access: financeAccess,
    params: idParamsSchema,
    body: newCorrectionSchema,
    response: paymentSchema,
    status: 201,
    handle: ({ context, params, body }) => refundPayment(context, params.id, body),
  }),
];
