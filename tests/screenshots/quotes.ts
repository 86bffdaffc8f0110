import { listQuotes, type QuoteStatus } from '@/api/generated';
import { createTestStore, test } from '@tests/support/browser';
import type { TestStore } from '@tests/support/testStore';

async function getQuoteRoute({ client }: TestStore, status: QuoteStatus) {
  const { data } = await listQuotes({ client, query: { status } });
  return `/quotes/${data.items[0]!.id}`;
}

test('quote lists', async ({ app, page }) => {
  await app.captureStates('quotes', '/quotes');
  await page.getByRole('button', { name: /^Expired/ }).click();
  await app.capture('quotes-full', { height: 1150 });
  await app.checkAccessibility();
  await app.captureStates('quotes-expiring', '/quotes/expiring');

  const store = await createTestStore();
  await app.open('/quotes', { store });
  await app.capture('quotes-empty');
  await app.open('/quotes/expiring', { store });
  await app.capture('quotes-expiring-empty');
});

test('quote detail', async ({ app, page, store }) => {
  for (const status of ['in_progress', 'accepted', 'converted', 'expired', 'cancelled'] as const) {
    await app.open(await getQuoteRoute(store, status));
    await app.capture(`quote-${status}`);
  }
  const route = await getQuoteRoute(store, 'sent');
  await app.captureStates('quote', route);
  await app.checkAccessibility();
  await page.getByRole('button', { name: 'More actions' }).click();
  await app.capture('quote-menu');

  await app.open(route);
  await page.getByRole('button', { name: 'Convert to order' }).click();
  await app.capture('quote-convert');
});

test('quote editor', async ({ app, page, store }) => {
  await app.open(`${await getQuoteRoute(store, 'in_progress')}/edit`);
  await app.capture('quote-editor');

  await page.getByRole('button', { name: /^Expires/ }).click();
  await page.getByLabel('Date picker').fill('2020-03-10');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save quote' }).click();
  await app.capture('quote-editor-invalid');
});
