import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { verifyLedger } from '../../src/modules/ledger/verification/verify-ledger.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { getOrder, readBody } from './factories.ts';
import { createTestStore, database, type TestStore } from './test-store.ts';

type Fields = Record<string, unknown>;

const ORDER_INSTANT = '2026-10-20T15:00:00.000Z';

export function createIntegration({ owner }: TestStore, kind = 'storefront_api') {
  return readBody(owner.post('/api/integrations').send({ id: randomUUID(), kind }));
}

/** An unpaid order of 100.00 from the day before the test store's today. */
export function buildOrderBody(fields: Fields = {}) {
  return {
    number: '#5001',
    createdAt: ORDER_INSTANT,
    status: 'processing',
    customer: { name: 'Ada Tools', email: 'ada@example.com' },
    lines: [{ sku: 'DRL-18V', name: 'Cordless drill', quantity: 2, unitPrice: 5000 }],
    currency: 'USD',
    total: 10_000,
    ...fields,
  };
}

/**
 * Creates a store with a storefront key, and verifies its ledger when the test ends. Each `put...`
 * call has a later `updatedAt` than the one before, and by default names the same record.
 */
export async function createStorefront(settings: Parameters<typeof createTestStore>[0] = {}) {
  const store = await createTestStore(settings);
  const integration = await createIntegration(store);
  const client = supertest
    .agent(`${store.url}/storefront/v1`)
    .auth(integration.key, { type: 'bearer' });
  onTestFinished(async () => expect(await verifyLedger(store.getContext())).toEqual([]));

  let deliveryCount = 0;
  const addVersion = (fields: Fields) => ({
    updatedAt: new Date(Date.parse(ORDER_INSTANT) + 1000 * ++deliveryCount),
    ...fields,
  });
  const putRecord = (collection: string, { externalId = '1', ...body }: Fields) =>
    client.put(`/${collection}/${encodeURIComponent(String(externalId))}`).send(body);
  const putOrder = (fields: Fields = {}) => putRecord('orders', addVersion(buildOrderBody(fields)));
  const moneyFields = { orderExternalId: '1', currency: 'USD', amount: 10_000 };

  return {
    store,
    integration,
    client,
    putOrder,
    /** Sends an order, and returns it as the app shows it. */
    syncOrder: async (fields: Fields = {}) => getOrder(store, await readBody(putOrder(fields))),
    putProduct: (fields: Fields = {}) =>
      putRecord(
        'products',
        addVersion({
          sku: 'DRL-18V',
          name: 'Cordless drill',
          currency: 'USD',
          price: 5000,
          ...fields,
        }),
      ),
    putStock: ({ sku = 'DRL-18V', ...fields }: Fields) =>
      putRecord('stock', addVersion({ externalId: sku, ...fields })),
    putCustomer: (fields: Fields = {}) =>
      putRecord(
        'customers',
        addVersion({ name: 'Ada Tools', email: 'ada@example.com', ...fields }),
      ),
    putPayment: (fields: Fields = {}) =>
      putRecord('payments', { ...moneyFields, receivedAt: ORDER_INSTANT, ...fields }),
    putRefund: (fields: Fields = {}) =>
      putRecord('refunds', { ...moneyFields, refundedAt: '2026-10-20T18:00:00Z', ...fields }),
    putFailedPayment: (fields: Fields = {}) =>
      putRecord('failed-payments', { orderExternalId: '1', failedAt: ORDER_INSTANT, ...fields }),
  };
}

export async function listItems({ owner }: TestStore, collection: string) {
  return (await readBody(owner.get(`/api/${collection}`))).items;
}

export async function listPaymentAmounts(store: TestStore) {
  const payments: { amount: number }[] = await listItems(store, 'payments');
  return payments.map((payment) => payment.amount).sort((left, right) => left - right);
}

export async function listOwnerNotifications({ owner }: TestStore) {
  const rows = await database
    .select()
    .from(notifications)
    .where(eq(notifications.userId, owner.user.id));
  return rows.map((row) => row.content);
}
