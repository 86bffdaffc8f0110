import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { addOrderNote } from './add-order-note.ts';
import { changeOrderStatus } from './change-order-status.ts';
import { countOrders } from './count-orders.ts';
import { createOrder } from './create-order.ts';
import { getOrder } from './get-order.ts';
import { listOrders } from './list-orders.ts';
import {
  newNoteSchema,
  newOrderSchema,
  orderCountsSchema,
  orderListQuerySchema,
  orderPageSchema,
  orderSchema,
  orderUpdateSchema,
  statusChangeSchema,
} from './schemas.ts';
import { updateOrder } from './update-order.ts';

export const orderRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/orders',
    operationId: 'listOrders',
    summary: 'List orders, newest first',
    access: anyRoleAccess,
    query: orderListQuerySchema,
    response: orderPageSchema,
    handle: ({ context, query }) => listOrders(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/orders/counts',
    operationId: 'countOrders',
    summary: 'Count the orders that match each status filter',
    access: anyRoleAccess,
    response: orderCountsSchema,
    handle: ({ context }) => countOrders(context),
  }),
  defineRoute({
    method: 'get',
    path: '/api/orders/:id',
    operationId: 'getOrder',
    summary: 'Get an order',
    access: anyRoleAccess,
    params: idParamsSchema,
    response: orderSchema,
    handle: ({ context, params }) => getOrder(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/orders',
    operationId: 'createOrder',
    summary: 'Create an order and its invoice, and reserve its stock',
    access: anyRoleAccess,
    body: newOrderSchema,
    response: orderSchema,
    status: 201,
    handle: ({ context, body }) => createOrder(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/api/orders/:id',
    operationId: 'updateOrder',
    summary: "Replace an order's content",
    access: anyRoleAccess,
    params: idParamsSchema,
    body: orderUpdateSchema,
    response: orderSchema,
    handle: ({ context, params, body }) => updateOrder(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/api/orders/:id/status',
    operationId: 'changeOrderStatus',
    summary: "Change an order's status",
    access: anyRoleAccess,
    params: idParamsSchema,
    body: statusChangeSchema,
    response: orderSchema,
    handle: ({ context, params, body }) => changeOrderStatus(context, params.id, body.status),
  }),
  defineRoute({
    method: 'post',
    path: '/api/orders/:id/notes',
    operationId: 'addOrderNote',
    summary: "Add an internal note to an order's history",
    access: anyRoleAccess,
    params: idParamsSchema,
    body: newNoteSchema,
    response: orderSchema,
    status: 201,
    handle: ({ context, params, body }) => addOrderNote(context, params.id, body),
  }),
];
