import { randomUUID } from 'node:crypto';

import {
  createIntegration,
  upsertStorefrontOrder,
  type IntegrationKind,
  type StorefrontOrder,
} from '@/api/generated';
import { createClient } from '@/api/generated/client';

import type { TestStore } from './testStore';

export async function addIntegration(
  { client }: TestStore,
  kind: IntegrationKind = 'storefront_api',
) {
  const { data } = await createIntegration({ client, body: { id: randomUUID(), kind } });
  return { ...data, key: data.key ?? '' };
}

/** Sends a paid order as the online store does, and returns the HTTP status. */
export async function sendStorefrontOrder(
  store: TestStore,
  key: string,
  overrides: Partial<StorefrontOrder> = {},
) {
  const now = new Date().toISOString();
  const { status } = await upsertStorefrontOrder({
    client: createClient({ baseURL: store.serverUrl, auth: key }),
    throwOnError: false,
    path: { externalId: randomUUID() },
    body: {
      number: '#5001',
      createdAt: now,
      updatedAt: now,
      customer: { name: 'Quay Workshop', email: 'orders@quay.example' },
      lines: [{ name: 'Cordless drill', quantity: 2, unitPrice: 18_900 }],
      currency: 'USD',
      total: 37_800,
      paidAmount: 37_800,
      ...overrides,
    },
  });
  return status;
}
