import { randomUUID } from 'node:crypto';

import { getCurrentUser, type CatalogCustomer, type CatalogProduct } from '@/api/generated';
import { createEntryStorage } from '@/features/offline/queue/entryStorage';
import { OfflineQueue } from '@/features/offline/queue/OfflineQueue';
import type { Draft, DraftOf } from '@/features/offline/queue/queueEntry';

import type { Role, TestStore } from './testStore';

export function buildCustomerDraft(name = 'Kestrel Roofing'): DraftOf<'customer'> {
  return {
    kind: 'customer',
    input: { name, email: 'orders@kestrel.example' },
    preview: { companyName: null },
  };
}

/** One item at 10.00, with the 10% tax of a default test store. */
export function buildOrderDraft(
  customer: Pick<CatalogCustomer, 'id' | 'name'>,
  product: Pick<CatalogProduct, 'id' | 'name' | 'sku'>,
): DraftOf<'order'> {
  const { id, name } = customer;
  return {
    kind: 'order',
    input: { customerId: id, lines: [{ productId: product.id, quantity: 1, unitPrice: 1000 }] },
    preview: {
      customer: { id, name, email: null, phone: null, companyName: null, taxExempt: false },
      lines: [{ name: product.name, sku: product.sku }],
      subtotal: 1000,
      tax: 100,
      total: 1100,
    },
  };
}

export function buildQuoteDraft(
  customer: Pick<CatalogCustomer, 'id' | 'name'>,
  product: Pick<CatalogProduct, 'id' | 'name' | 'sku'>,
  expiresAt = '2099-01-01',
): DraftOf<'quote'> {
  const { input, preview } = buildOrderDraft(customer, product);
  return { kind: 'quote', input: { ...input, expiresAt }, preview };
}

/** Loads a user's queue from the device storage that the app uses. */
export async function loadStoredQueue(store: TestStore, role: Role = 'owner') {
  const { data } = await getCurrentUser({ client: store.getClient(role) });
  const queue = new OfflineQueue(createEntryStorage(data.user));
  await queue.loadEntries();
  return queue;
}

export async function enqueueDraft(queue: OfflineQueue, draft: Draft) {
  const id = randomUUID();
  await queue.saveDraft(id, draft);
  return id;
}

export async function enqueueCustomer(queue: OfflineQueue, name = 'Kestrel Roofing') {
  return { id: await enqueueDraft(queue, buildCustomerDraft(name)), name };
}
