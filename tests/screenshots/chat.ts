import type { Page } from '@playwright/test';

import {
  addCustomer,
  addOrder,
  addProduct,
  createTestStore,
  expect,
  test,
} from '@tests/support/browser';
import { addCustomerMessage, generateCameraPhoto } from '@tests/support/chatFactories';

async function chooseFiles(
  page: Page,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Files/ }).click();
  await (await fileChooser).setFiles(files);
}

test('conversations', async ({ app }) => {
  await app.captureStates('chats', '/chats');
  await app.checkAccessibility();
  await app.open('/chats', { store: await createTestStore() });
  await app.capture('chats-empty');
});

test('thread and photo', async ({ app, page }) => {
  await app.open('/chats');
  await page.getByRole('button', { name: /^Ada Tools/ }).click();
  await page.waitForURL(/chats\/./);
  await app.captureStates('chat', new URL(page.url()).pathname);
  await app.checkAccessibility();

  await page.getByRole('button', { name: 'Photo Pallet.jpg' }).click();
  await app.capture('chat-photo');
  await app.checkAccessibility();
  await page.getByRole('img', { name: 'Pallet.jpg' }).dblclick();
  await app.capture('chat-photo-zoomed');
});

test('a sent quote', async ({ app, page }) => {
  await app.open('/chats');
  await page
    .getByRole('button', { name: /Quote Q-/ })
    .first()
    .click();
  await app.capture('chat-quote');
});

test('sending attachments', async ({ app, page }) => {
  const store = await createTestStore();
  const { customerId } = await addOrder(store);
  await app.open(`/chats/${customerId}`, { store });
  await app.capture('chat-empty');

  await page.getByRole('button', { name: 'Attach' }).click();
  await app.capture('chat-attach');
  await chooseFiles(page, [
    { name: 'Sample.jpg', mimeType: 'image/jpeg', buffer: await generateCameraPhoto(store) },
    { name: 'Blade data sheet.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(422_000) },
  ]);
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Here is the colour sample, and the data sheet that you asked for.');
  await app.capture('chat-draft');
  await app.checkAccessibility();

  await app.stallRequests(/\/media$/);
  await page.getByRole('button', { name: 'Send' }).click();
  await app.capture('chat-sending');

  await page.getByRole('button', { name: 'Stop sending' }).click();
  await app.failRequests(/\/media$/);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/server has a problem/)).toBeVisible();
  await app.capture('chat-failed');
  await app.checkAccessibility();
});

test('long names and a long history', async ({ app, page }) => {
  const store = await createTestStore();
  const name = 'Northwest Regional Timber and Marine Hardware Cooperative Ltd';
  const customer = await addCustomer(store, { name });
  const lines = [
    { productId: (await addProduct(store)).id, quantity: 1, unitPrice: 1_122_334_445 },
  ];
  await addOrder(store, { customerId: customer.id, lines });
  for (let number = 1; number <= 70; number++) {
    await addCustomerMessage(store, customer, `Please add ${number} more.`);
  }
  const link = 'https://www.northwest-timber.example/projects/2027/harbour-boardwalk/drawings';
  await addCustomerMessage(store, customer, `The drawings are at ${link}. Can you price them?`);

  await app.open('/chats', { store });
  await app.capture('chats-long');
  await page.getByRole('button', { name: /^Northwest/ }).click();
  await app.capture('chat-long');

  await page.getByText('Please add 69 more.').hover();
  await page.mouse.wheel(0, -900);
  await app.capture('chat-history');
});
