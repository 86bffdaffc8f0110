import { addCustomer, addOrder, createTestStore, test } from '@tests/support/browser';
import { addCustomerMessage } from '@tests/support/chatFactories';
import { addStockedProduct } from '@tests/support/directoryFactories';

test('notification list', async ({ app, page }) => {
  await app.captureStates('notifications', '/notifications');
  await app.checkAccessibility();
  await page.getByRole('button', { name: 'Allow alerts' }).click();
  await app.capture('notifications-allowed', { height: 1700 });
});

test('empty notification list, then long names', async ({ app, page }) => {
  const store = await createTestStore();
  await app.open('/notifications', { store, role: 'staff' });
  await app.capture('notifications-empty');

  const name = 'Northwestern Shipwrights and Marine Engineering Cooperative';
  const customer = await addCustomer(store, { name });
  const product = await addStockedProduct(store, 9, {
    name: 'Brushless cordless rotary hammer drill with two batteries',
  });
  const lines = [{ productId: product.id, quantity: 6, unitPrice: 1_234_567_800 }];
  await addOrder(store, { customerId: customer.id, lines });
  await addCustomerMessage(store, customer, 'Could you deliver before noon? '.repeat(6));
  await page.getByRole('button', { name: 'Allow alerts' }).click();
  await page.getByText('3 unread').waitFor();
  await app.capture('notifications-long');

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await app.capture('notifications-read');
});

test('notification settings', async ({ app, page }) => {
  await app.captureStates('notification-settings', '/notification-settings');
  await page.evaluate('services.pushGateway.denyPrompt()');
  await page.getByRole('button', { name: 'Allow alerts' }).click();
  await app.capture('notification-settings-denied');
  await app.checkAccessibility();

  await app.open('/notification-settings', { store: await createTestStore() });
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await app.capture('notification-settings-off');
});
