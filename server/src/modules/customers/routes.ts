import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createCustomer } from './create-customer.ts';
import { findDuplicateCustomers } from './find-duplicate-customers.ts';
import { getCustomer } from './get-customer.ts';
import { listCustomers } from './list-customers.ts';
import {
  customerListQuerySchema,
  customerPageSchema,
  customerSchema,
  customerUpdateSchema,
  duplicateCustomersSchema,
  duplicateQuerySchema,
  newCustomerSchema,
} from './schemas.ts';
import { updateCustomer } from './update-customer.ts';

export const customerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/customers',
    operationId: 'listCustomers',
    summary: 'List or search customers',
    access: anyRoleAccess,
    query: customerListQuerySchema,
    response: customerPageSchema,
    handle: ({ context, query }) => listCustomers(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/customers/duplicates',
    operationId: 'findDuplicateCustomers',
    summary: 'Find a customer who already has an e-mail address or a phone number',
    access: anyRoleAccess,
    query: duplicateQuerySchema,
    response: duplicateCustomersSchema,
    handle: ({ context, query }) => findDuplicateCustomers(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/customers/:id',
    operationId: 'getCustomer',
    summary: 'Get a customer',
    access: anyRoleAccess,
    params: idParamsSchema,
    response: customerSchema,
    handle: ({ context, params }) => getCustomer(context, params.id),
  }),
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
  defineRoute({
    method: 'put',
    path: '/api/customers/:id',
    operationId: 'updateCustomer',
    summary: "Replace a customer's details",
    access: anyRoleAccess,
    params: idParamsSchema,
    body: customerUpdateSchema,
    response: customerSchema,
    handle: ({ context, params, body }) => updateCustomer(context, params.id, body),
  }),
];
