import type { Page } from '@playwright/test';

import { revokePortalLinks } from '@/api/generated';
import { addCustomer, addOrder, expect, payOrder, test } from '@tests/support/browser';
import { openPortal } from '@tests/support/browser/openPortal';
import {
  addCustomerMessage,
  generateCameraPhoto,
  getStoredMessages,
} from '@tests/support/chatFactories';
import { addPortalLink } from '@tests/support/portalFactories';
import { addSentQuote } from '@tests/support/salesFactories';

async function openPortalChat(page: Page, url: string) {
  await openPortal(page, url);
  await page.getByRole('link', { name: 'Chat' }).click();
  await page.locator('#thread-loading[hidden]').waitFor({ state: 'attached' });
  return page;
}

function buildFile(name: string, byteCount = 10) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.alloc(byteCount, 'a') };
}

test('a quote accepted in the portal shows Accepted in the open app', async ({
  app,
  page,
  context,
  store,
}) => {
  const quote = await addSentQuote(store);
  await app.open(`/quotes/${quote.id}`);
  await expect(page.getByRole('button', { name: 'Mark accepted' })).toBeVisible();
  const url = await addPortalLink(store, quote.customerId, quote.id);
  const portal = await openPortal(await context.newPage(), url);

  await portal.getByRole('button', { name: 'Accept quote' }).click();
  await portal.getByRole('button', { name: 'Accept', exact: true }).click();

  await expect(portal.getByText('Quote accepted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark accepted' })).toBeHidden();
  await expect(page.getByText('Accepted', { exact: true }).first()).toBeVisible();
});

test('a 3 MB photo sent from the app shows in the open portal', async ({
  app,
  page,
  context,
  store,
}) => {
  const { id } = await addCustomer(store);
  const buffer = await generateCameraPhoto(store);
  const portal = await openPortalChat(await context.newPage(), await addPortalLink(store, id));
  await app.open(`/chats/${id}`);

  await page.getByRole('button', { name: 'Attach' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Photos/ }).click();
  await (await fileChooser).setFiles({ name: 'Pallet.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const thumbnail = portal.getByRole('img', { name: 'Photo Pallet.jpg' });
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 720);
  await thumbnail.click();
  await expect(portal.getByRole('dialog').getByRole('img')).toHaveJSProperty('naturalHeight', 2048);
});

test("a link's token is in no request's URL or referrer, and leaves the address", async ({
  page,
  store,
}) => {
  const url = await addPortalLink(store, (await addCustomer(store)).id);
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url(), request.headers().referer ?? ''));
  page.on('websocket', (socket) => addresses.push(socket.url()));

  await openPortalChat(page, url);
  await page.goBack();

  expect([...addresses, page.url()].join()).not.toContain(new URL(url).hash.slice(1));
});

test('a failed upload is sent once after Retry', async ({ app, page, store }) => {
  const customer = await addCustomer(store);
  await openPortalChat(page, await addPortalLink(store, customer.id));
  await app.failRequests(/\/media$/);
  await page.locator('#file-input').setInputFiles(buildFile('Order list.csv'));
  await page.getByRole('textbox').fill('<b>As attached</b>');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Not sent.')).toBeVisible();

  await app.restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(page.getByText('<b>As attached</b>')).toHaveCount(1);
  expect(await getStoredMessages(store, customer)).toMatchObject([
    { attachments: [{ name: 'Order list.csv' }] },
  ]);
});

test('the chat rejects a file over 20 MB and a sixth file', async ({ page, store }) => {
  await openPortalChat(page, await addPortalLink(store, (await addCustomer(store)).id));
  const smallFiles = [1, 2, 3, 4, 5, 6].map((number) => buildFile(`Page ${number}.txt`));

  await page
    .locator('#file-input')
    .setInputFiles([buildFile('Video.mov', 20 * 1024 * 1024 + 1), ...smallFiles]);

  await expect(page.getByRole('alert')).toHaveText(
    'Video.mov is over the 20 MB limit. A message can have up to 5 attachments.',
  );
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(5);
});

test('the chat shows earlier and missed messages once and in order', async ({
  app,
  page,
  store,
}) => {
  const customer = await addCustomer(store);
  const texts = Array.from({ length: 70 }, (_, index) => `Question ${index + 1}`);
  for (const text of texts.slice(0, 35)) await addCustomerMessage(store, customer, text);
  await openPortalChat(page, await addPortalLink(store, customer.id));

  await app.setOffline();
  await expect(page.getByText('No connection')).toBeVisible();
  for (const text of texts.slice(35)) await addCustomerMessage(store, customer, text);
  await app.setOffline(false);
  await expect(page.getByText('Question 70')).toBeInViewport();
  await page.getByRole('button', { name: 'Show earlier messages' }).click();

  await expect(page.getByText(/^Question/)).toHaveText(texts);
});

test('revoking closes an open chat, and a new link restores its draft', async ({ page, store }) => {
  const { id } = await addCustomer(store);
  await openPortalChat(page, await addPortalLink(store, id));
  await page.getByRole('textbox').fill('Half a question');

  await revokePortalLinks({ client: store.client, path: { id } });
  await expect(page.getByText('This link no longer works')).toBeVisible();

  await openPortalChat(page, await addPortalLink(store, id));
  await expect(page.getByRole('textbox')).toHaveValue('Half a question');
});

test('every page of the portal passes the accessibility check', async ({ app, page, store }) => {
  const { id, customerId } = await addSentQuote(store);
  const order = await addOrder(store, { customerId });
  await payOrder(store, order, 500);
  const homeUrl = (await openPortal(page, await addPortalLink(store, customerId))).url();
  const documentPaths = [`/quotes/${id}`, `/invoices/${order.invoiceId}`, '/statement'];

  for (const path of ['', '/quotes', '/invoices', ...documentPaths, '/chat', '/unknown']) {
    await page.goto(homeUrl + path);
    await app.checkAccessibility();
  }
});
