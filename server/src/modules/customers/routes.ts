import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createCustomer } from './create-customer.ts';
import { customerSchema, newCustomerSchema } from './schemas.ts';

export const customerRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/api/customers',
    operationId: 'createCustomer',
    summary: 'Create a customer',
    access: anyRoleAccess,
    body: newCustomerSchema,
    response: customerSchema,
    status: 201,
    handle: ({ context, body }) => createCustomer(context, body),
  }),
];
