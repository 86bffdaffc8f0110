import type { Page } from '@playwright/test';

import { listCustomers, revokePortalLinks } from '@/api/generated';
import {
  addCustomer,
  addOrder,
  addPayment,
  addProduct,
  createTestStore,
  expect,
  payOrder,
  test,
  type TestStore,
} from '@tests/support/browser';
import { openPortal } from '@tests/support/browser/openPortal';
import { addPortalLink, disablePortal } from '@tests/support/portalFactories';
import { addQuote, addSentQuote } from '@tests/support/salesFactories';

async function openDemoPortal(page: Page, store: TestStore, customerName: string) {
  const { data } = await listCustomers({ client: store.client, query: { query: customerName } });
  await openPortal(page, await addPortalLink(store, data.items[0]!.id));
}

async function followLink(page: Page, name: string | RegExp) {
  await page.getByRole('link', { name, exact: true }).first().click();
  await page.waitForLoadState();
}

test('portal pages', async ({ app, page, store }) => {
  await openDemoPortal(page, store, 'Birch & Stone');
  await app.capture('portal-home');
  await followLink(page, 'Invoices');
  await app.capture('portal-invoices');
  await followLink(page, /^INV-/);
  await app.capture('portal-invoice', { height: 1000 });
  await followLink(page, 'Back');
  await followLink(page, 'Statement');
  await app.capture('portal-statement', { height: 1100 });
  await followLink(page, 'Back');
  await followLink(page, 'Quotes');
  await app.capture('portal-quotes');
  await followLink(page, /^Q-.*Open/);
  await app.capture('portal-quote');
  await page.getByRole('button', { name: 'Accept quote' }).click();
  await app.capture('portal-quote-confirmation');
  await page.getByRole('button', { name: 'Not now' }).click();
  await followLink(page, 'Message us');
  await expect(page.getByText('Loading messages')).toBeHidden();
  await app.capture('portal-chat');

  await openDemoPortal(page, store, 'Ironwood Fencing');
  await followLink(page, 'Quotes');
  await followLink(page, /^Q-.*Expired/);
  await app.capture('portal-quote-expired');
});

test('portal chat states', async ({ app, page, store }) => {
  await openDemoPortal(page, store, 'Ada Tools');
  await followLink(page, 'Chat');
  await page.getByRole('button', { name: /^Photo/ }).click();
  await app.capture('portal-photo');
  await page.getByRole('button', { name: 'Close' }).click();

  const file = { name: 'Order list.csv', mimeType: 'text/csv', buffer: Buffer.alloc(48_000, 'a') };
  const emptyFile = { ...file, name: 'Notes.txt', buffer: Buffer.alloc(0) };
  await page.locator('#file-input').setInputFiles([file, emptyFile]);
  await page.getByRole('textbox').fill('Here is the list for next month. Can you quote it?');
  await app.capture('portal-chat-composing');
  await app.failRequests(/\/media$/);
  await page.getByRole('button', { name: 'Send' }).click();
  await app.capture('portal-chat-failed');
  await app.checkAccessibility();
  await app.stallRequests(/\/media$/);
  await page.getByRole('button', { name: 'Retry' }).click();
  await app.capture('portal-chat-uploading');
  await app.setOffline();
  await app.capture('portal-chat-offline');
});

test('empty, disabled and revoked portal', async ({ app, page }) => {
  const store = await createTestStore();
  const { id, customerId } = await addQuote(store);
  const homeUrl = (await openPortal(page, await addPortalLink(store, customerId))).url();
  await app.capture('portal-home-empty');
  for (const name of ['quotes', 'invoices', 'chat']) {
    await page.goto(`${homeUrl}/${name}`);
    await expect(page.getByText(/^No \w+ yet$/)).toBeVisible();
    await app.capture(`portal-${name}-empty`);
  }
  await page.goto(`${homeUrl}/quotes/${id}`);
  await app.capture('portal-quote-unavailable');
  await disablePortal(store);
  await page.goto(homeUrl);
  await app.capture('portal-disabled');
  await revokePortalLinks({ client: store.client, path: { id: customerId } });
  await page.reload();
  await app.capture('portal-revoked');
});

test('portal with long names and large amounts', async ({ app, page }) => {
  const store = await createTestStore();
  const { id: customerId } = await addCustomer(store, {
    name: 'Northwest Intercontinental Marine Engineering and Dockside Repair Cooperative',
    billingAddress: '1400 Northwest Industrial Waterfront Boulevard\nPortland, OR 97209',
    shippingAddress: 'Dock 14, Swan Island\nPortland, OR 97217',
  });
  const product = await addProduct(store, { name: 'Galvanized heavy-duty gantry crane, 40 ton' });
  const lines = [{ productId: product.id, quantity: 120, unitPrice: 98_765_432 }];
  const fields = { customerId, lines, discountAmount: 500_000, shippingAmount: 125_000 };
  await addSentQuote(store, fields);
  await payOrder(store, await addOrder(store, fields), 1_000_000_000);
  await addPayment(store, { customerId });

  await openPortal(page, await addPortalLink(store, customerId));
  await app.capture('portal-home-long');
  await followLink(page, /^Statement/);
  await app.capture('portal-statement-long', { height: 1100 });
  await followLink(page, 'Back');
  await followLink(page, /^Q-/);
  await page.goto(`${page.url()}?changed`);
  await app.capture('portal-quote-changed', { height: 1100 });
  await page.getByRole('button', { name: 'Accept quote' }).click();
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await expect(page.getByText('Quote accepted')).toBeVisible();
  await app.capture('portal-quote-accepted');
});

test('portal links in the app', async ({ app, page }) => {
  const store = await createTestStore();
  const { id, customerId } = await addSentQuote(store);
  await app.open(`/quotes/${id}`, { store });
  await app.capture('portal-app-quote');
  await app.open(`/chats/${customerId}`, { store });
  await app.capture('portal-app-chat');
  await addPortalLink(store, customerId);
  await app.open(`/customers/${customerId}`, { store });
  await app.capture('portal-app-customer');
  await page.getByRole('button', { name: 'Revoke all links' }).click();
  await app.capture('portal-app-revoke');
});
