import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { createProduct, readBody } from '../../support/factories.ts';
import { buildOrderBody, createIntegration } from '../../support/storefront-factories.ts';
import type { TestStore } from '../../support/test-store.ts';
import { getStorefrontKey } from '../requests.ts';
import { defineRecordExample, type Examples } from './define-example.ts';

const updatedAt = '2026-10-20T16:00:00Z';
const CUSTOMER_BODY = { updatedAt, name: 'Ada Tools' };
const MONEY_FIELDS = { currency: 'USD', amount: 100 };
const PRODUCT_FILE = Buffer.from('SKU,Name,Price\nDRL-18V,Cordless drill,189.00\n');

const getAnalyticsIntegration = memoize((store: TestStore) =>
  createIntegration(store, 'site_analytics'),
);

function buildUpsertExample(body: Record<string, unknown>) {
  return { path: { externalId: randomUUID() }, body };
}

/** Sends a record through the storefront API, and returns its external id. */
async function createExternalRecord(store: TestStore, collection: string, body: object) {
  const externalId = randomUUID();
  const key = await getStorefrontKey(store);
  const request = store.anonymous.put(`/storefront/v1/${collection}/${externalId}`);
  await readBody(request.auth(key, { type: 'bearer' }).send(body));
  return externalId;
}

/** Defines the example of a record that belongs to a half-paid storefront order. */
function defineOrderRecordExample(fields: object) {
  return async (store: TestStore) => {
    const orderBody = buildOrderBody({ updatedAt, paidAmount: 5000 });
    const orderExternalId = await createExternalRecord(store, 'orders', orderBody);
    return buildUpsertExample({ ...fields, orderExternalId });
  };
}

export const integrationExamples: Examples = {
  getIntegration: defineRecordExample(getAnalyticsIntegration),
  createIntegration: () => ({ body: { id: randomUUID(), kind: 'site_analytics' } }),
  updateIntegration: defineRecordExample(getAnalyticsIntegration, () => ({ enabled: false })),
  replaceIntegrationKey: defineRecordExample(getAnalyticsIntegration),
  collectAnalyticsEvent: async (store) => ({
    path: { siteKey: (await getAnalyticsIntegration(store)).key },
  }),

  upsertStorefrontProduct: () =>
    buildUpsertExample({ updatedAt, name: 'Cordless drill', currency: 'USD', price: 5000 }),
  upsertStorefrontStock: async (store) => ({
    path: { sku: (await createProduct(store)).sku },
    body: { updatedAt, onHand: 10 },
  }),
  upsertStorefrontCustomer: () => buildUpsertExample(CUSTOMER_BODY),
  upsertStorefrontOrder: () =>
    buildUpsertExample(buildOrderBody({ updatedAt, paidAmount: 5000, refundedAmount: 100 })),
  upsertStorefrontPayment: defineOrderRecordExample({ ...MONEY_FIELDS, receivedAt: updatedAt }),
  upsertStorefrontFailedPayment: defineOrderRecordExample({ failedAt: updatedAt }),
  upsertStorefrontRefund: defineOrderRecordExample({ ...MONEY_FIELDS, refundedAt: updatedAt }),
  createStorefrontPortalLink: async (store) => ({
    path: { externalId: await createExternalRecord(store, 'customers', CUSTOMER_BODY) },
  }),

  createImport: () => ({ body: { id: randomUUID(), entityType: 'products', file: PRODUCT_FILE } }),
  getImport: defineRecordExample(({ owner }) =>
    readBody(
      owner
        .post('/api/imports')
        .field('entityType', 'products')
        .attach('file', PRODUCT_FILE, 'a.csv'),
    ),
  ),
  downloadImportTemplate: () => ({ path: { entityType: 'products' } }),
};
