import type { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.ts';
import type { UpsertBatch } from '../external-records/deliveries.ts';
import { runStorefrontSync } from '../external-records/run-storefront-sync.ts';
import { upsertCustomers } from '../external-records/upsert-customers.ts';
import { upsertFailedPayments } from '../external-records/upsert-failed-payments.ts';
import { upsertOrders } from '../external-records/upsert-orders.ts';
import { upsertPayments } from '../external-records/upsert-payments.ts';
import { upsertProducts } from '../external-records/upsert-products.ts';
import { upsertRefunds } from '../external-records/upsert-refunds.ts';
import { listActiveLocations, upsertStockLevels } from '../external-records/upsert-stock-levels.ts';
import { STOREFRONT_BASE_PATH } from './base-path.ts';
import {
  customerBodySchema,
  externalIdParamsSchema,
  failedPaymentBodySchema,
  orderBodySchema,
  paymentBodySchema,
  productBodySchema,
  refundBodySchema,
  skuParamsSchema,
  stockLevelBodySchema,
  storefrontStoreSchema,
  upsertResultSchema,
} from './schemas.ts';
import { storefrontAccess } from './storefront-access.ts';

const upsertContract = {
  method: 'put',
  access: storefrontAccess,
  response: upsertResultSchema,
} as const;

function defineUpsertRoute<Body>({
  collection,
  upsertBatch,
  ...contract
}: Pick<Route, 'operationId' | 'summary'> & {
  collection: string;
  body: z.ZodType<Body>;
  upsertBatch: UpsertBatch<NoInfer<Body> & { externalId: string }>;
}): Route {
  return defineRoute({
    ...upsertContract,
    ...contract,
    path: `${STOREFRONT_BASE_PATH}/${collection}/:externalId`,
    params: externalIdParamsSchema,
    handle: ({ context, params, body }) =>
      runStorefrontSync(context, upsertBatch, { ...body, ...params }),
  });
}

export const storefrontRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${STOREFRONT_BASE_PATH}/store`,
    operationId: 'getStorefrontStore',
    summary: 'Get the currency and the locations of the store that the key belongs to',
    access: storefrontAccess,
    response: storefrontStoreSchema,
    handle: async ({ context }) => ({
      ...context.store,
      locationNames: (await listActiveLocations(context)).map((location) => location.name),
    }),
  }),
  defineUpsertRoute({
    collection: 'products',
    operationId: 'upsertStorefrontProduct',
    summary: 'Create or update a product',
    body: productBodySchema,
    upsertBatch: (sync, records) =>
      upsertProducts(
        sync,
        records.map((record) => ({ ...record, sku: record.sku || `id-${record.externalId}` })),
      ),
  }),
  defineRoute({
    ...upsertContract,
    path: `${STOREFRONT_BASE_PATH}/stock/:sku`,
    operationId: 'upsertStorefrontStock',
    summary: "Set a product's quantity on hand at one location",
    params: skuParamsSchema,
    body: stockLevelBodySchema,
    handle: ({ context, params, body }) =>
      runStorefrontSync(context, upsertStockLevels, { ...body, ...params }),
  }),
  defineUpsertRoute({
    collection: 'customers',
    operationId: 'upsertStorefrontCustomer',
    summary: 'Create or update a customer',
    body: customerBodySchema,
    upsertBatch: upsertCustomers,
  }),
  defineUpsertRoute({
    collection: 'orders',
    operationId: 'upsertStorefrontOrder',
    summary: 'Create or update an order and its invoice',
    body: orderBodySchema,
    upsertBatch: upsertOrders,
  }),
  defineUpsertRoute({
    collection: 'payments',
    operationId: 'upsertStorefrontPayment',
    summary: 'Record a payment, unless its money is already recorded',
    body: paymentBodySchema,
    upsertBatch: upsertPayments,
  }),
  defineUpsertRoute({
    collection: 'failed-payments',
    operationId: 'upsertStorefrontFailedPayment',
    summary: 'Record a failed payment attempt on an order',
    body: failedPaymentBodySchema,
    upsertBatch: upsertFailedPayments,
  }),
  defineUpsertRoute({
    collection: 'refunds',
    operationId: 'upsertStorefrontRefund',
    summary: 'Record a refund on an order, unless it is already recorded',
    body: refundBodySchema,
    upsertBatch: upsertRefunds,
  }),
];
