import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ApiError } from '@/api';
import { getCurrentUser } from '@/api/generated';
import type { QueueEntry } from '@/features/offline';
import { test, type TestStore } from '@tests/support/browser';
import { buildCustomerDraft, buildOrderDraft, buildQuoteDraft } from '@tests/support/queueDrafts';

const PRODUCT = { id: randomUUID(), name: 'Carbide blade 165 mm', sku: 'BLD-165' };
const NEW_CUSTOMER = { id: randomUUID(), name: 'Kestrel Roofing' };
const CUSTOMER = { id: randomUUID(), name: 'Fenwick Build' };
const LONG_NAME = 'Northgate Architectural Joinery and Restoration Cooperative';

function buildRejection(code: ApiError['code'], details: ApiError['details']) {
  const error: ApiError = { kind: 'response', status: 409, code, details, fieldErrors: {} };
  return { status: 'rejected', error } as const;
}

function buildEntries(): QueueEntry[] {
  const largeQuote = buildQuoteDraft({ ...CUSTOMER, name: LONG_NAME }, PRODUCT, 1_122_334_445);
  return [
    { ...buildOrderDraft(CUSTOMER, PRODUCT, 8400), ...buildRejection('product_inactive', PRODUCT) },
    {
      ...largeQuote,
      ...buildRejection('total_mismatch', { total: 1_346_801_334, tax: 224_466_889 }),
    },
    { ...buildCustomerDraft(NEW_CUSTOMER.name), id: NEW_CUSTOMER.id },
    buildOrderDraft(NEW_CUSTOMER, PRODUCT, 37_800),
  ].map((fields, sequence) => ({
    formatVersion: 1,
    id: randomUUID(),
    sequence,
    createdAt: Date.now() + sequence,
    status: 'unattempted',
    error: null,
    ...fields,
  }));
}

async function restartOfflineWithQueue(page: Page, { client }: TestStore) {
  const { user } = (await getCurrentUser({ client })).data;
  for (const entry of buildEntries()) {
    const item = {
      key: `queue:${user.storeId}:${user.id}:${entry.id}`,
      value: JSON.stringify(entry),
    };
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
  }
  await page.route(/\/api\/|\/health$/, (route) => route.abort());
  await page.reload();
}

test('offline lists and unsent records', async ({ app, page, store }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await app.open('/orders');
  await restartOfflineWithQueue(page, store);
  await page.getByText('4 unsent').waitFor();
  await app.capture('offline-orders');

  await page.getByRole('tab', { name: 'Payments' }).click();
  await app.capture('offline-not-cached');

  await pressButton('4 unsent');
  await app.capture('unsent');
  await app.checkAccessibility();

  for (const [name, rowName] of [
    ['unsent-order-rejected', /^Fenwick Build.*Order/],
    ['unsent-quote-changed-total', /^Northgate.*.*Quote/],
    ['unsent-order', /^Kestrel Roofing.*Order/],
  ] as const) {
    await pressButton(rowName);
    await app.capture(name);
    await pressButton('Back');
  }

  await pressButton(/^Kestrel Roofing.*Customer/);
  await app.capture('unsent-customer');
  await app.checkAccessibility();
  await pressButton('Discard');
  await app.capture('unsent-customer-discard');
});

test('cached list with a failed refresh', async ({ app, page }) => {
  await app.open('/orders');
  await app.failRequests();
  await page.reload();
  await app.capture('orders-cached-with-error');
});
