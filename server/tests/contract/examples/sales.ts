import { randomUUID } from 'node:crypto';
import { createCompany, getMainLocation } from '../../support/directory-factories.ts';
import { buildDocumentInput, createCustomer, createOrder } from '../../support/factories.ts';
import { buildQuoteInput, createQuote } from '../../support/quote-factories.ts';
import type { TestStore } from '../../support/test-store.ts';
import { defineRecordExample, type Examples } from './define-example.ts';

async function buildLocationBody(store: TestStore) {
  return { locationId: (await getMainLocation(store)).id };
}

async function buildOrderBody(store: TestStore) {
  return buildDocumentInput(store, await buildLocationBody(store));
}

function createSentQuote(store: TestStore) {
  return createQuote(store, {}, ['send']);
}

export const salesExamples: Examples = {
  listOrders: async (store) => ({
    query: { period: 'week', customerId: (await createOrder(store)).customerId },
  }),
  getOrder: defineRecordExample(createOrder),
  createOrder: async (store) => ({ body: await buildOrderBody(store) }),
  updateOrder: defineRecordExample(createOrder, async (store) => ({
    ...(await buildOrderBody(store)),
    version: 1,
  })),
  changeOrderStatus: defineRecordExample(createOrder, () => ({ status: 'cancelled' })),
  addOrderNote: defineRecordExample(createOrder, () => ({ id: randomUUID(), text: 'Urgent' })),

  listQuotes: async (store) => {
    const { id: companyId } = await createCompany(store);
    const { id: customerId } = await createCustomer(store, { companyId });
    await createQuote(store, { customerId });
    return { query: { customerId, companyId } };
  },
  listExpiringQuotes: () => ({}),
  getQuote: defineRecordExample(createQuote),
  getQuoteDocument: defineRecordExample(createQuote),
  createQuote: async (store) => ({ body: await buildQuoteInput(store) }),
  updateQuote: defineRecordExample(createQuote, (store) => buildQuoteInput(store, { version: 1 })),
  sendQuote: defineRecordExample(createQuote),
  acceptQuote: defineRecordExample(createSentQuote),
  convertQuote: defineRecordExample(createSentQuote, buildLocationBody),
  cancelQuote: defineRecordExample(createQuote),

  getPortalStatus: defineRecordExample(createCustomer),
  createPortalLink: async (store) => {
    const { id, customerId } = await createSentQuote(store);
    return { path: { id: customerId }, body: { quoteId: id } };
  },
  revokePortalLinks: defineRecordExample(createCustomer),
};
