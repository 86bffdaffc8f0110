import { financeAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createPayment } from './create-payment.ts';
import { newPaymentSchema, paymentSchema } from './schemas.ts';

export const paymentRoutes: Route[] = [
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
];
