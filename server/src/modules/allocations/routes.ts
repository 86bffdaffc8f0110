import { anyRoleAccess, financeAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { paymentSchema } from '../payments/schemas.ts';
import { createAllocationReversal } from './create-allocation-reversal.ts';
import { createAllocation } from './create-allocation.ts';
import { proposeAllocation } from './propose-allocation.ts';
import { allocationProposalSchema, newAllocationSchema } from './schemas.ts';

export const allocationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/payments/:id/proposal',
    operationId: 'getAllocationProposal',
    summary: "List the open invoices of a payment's customer or company, with proposed amounts",
    access: anyRoleAccess,
    params: idParamsSchema,
    response: allocationProposalSchema,
    handle: ({ context, params }) => proposeAllocation(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/allocations',
    operationId: 'createAllocation',
    summary: 'Allocate a payment to invoices, all or nothing, and return the payment',
    access: financeAccess,
    body: newAllocationSchema,
    response: paymentSchema,
    status: 201,
    handle: ({ context, body }) => createAllocation(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/api/allocations/:id/reverse',
    operationId: 'reverseAllocation',
    summary: 'Reverse what remains of one of the `allocations` of a payment or an invoice',
    access: financeAccess,
    params: idParamsSchema,
    response: paymentSchema,
    handle: ({ context, params }) => createAllocationReversal(context, params.id),
  }),
];
