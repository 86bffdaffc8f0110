import { getPhoneKey } from '../external-records/customer-index.ts';
import {
  externalCustomerSchema,
  externalOrderSchema,
  externalPaymentSchema,
} from '../external-records/schemas.ts';
import { upsertCustomers } from '../external-records/upsert-customers.ts';
import { normalizeSku } from '../products/derive-product-columns.ts';
import { defineImporter, type Importer } from './define-importer.ts';
import type { EntityType } from './schemas.ts';
import { upsertImportedOrders } from './upsert-imported-orders.ts';
import { upsertImportedPayments } from './upsert-imported-payments.ts';
import { stockedProductSchema, upsertStockedProducts } from './upsert-stocked-products.ts';

export const IMPORTERS: Record<EntityType, Importer> = {
  products: defineImporter({
    schema: stockedProductSchema,
    upsertBatch: upsertStockedProducts,
    getUniqueValues: ({ sku, externalId }) => ({ sku: normalizeSku(sku), externalId }),
    getAmount: ({ price }) => price,
  }),
  customers: defineImporter({
    schema: externalCustomerSchema,
    upsertBatch: upsertCustomers,
    getUniqueValues: ({ externalId, email, name, phone }, { country }) => ({
      externalId,
      email,
      phone: externalId || email ? undefined : getPhoneKey({ name, phone }, country),
    }),
  }),
  orders: defineImporter({
    schema: externalOrderSchema,
    upsertBatch: upsertImportedOrders,
    getUniqueValues: ({ externalId }) => ({ externalId }),
    getAmount: ({ total }) => total,
    getInstant: ({ createdAt }) => createdAt,
  }),
  payments: defineImporter({
    schema: externalPaymentSchema,
    upsertBatch: upsertImportedPayments,
    getUniqueValues: ({ externalId }) => ({ externalId }),
    duplicateReason: 'duplicate_payment',
    getAmount: ({ amount }) => amount,
    getInstant: ({ receivedAt }) => receivedAt,
  }),
};
