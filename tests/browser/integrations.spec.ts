import { expect, test } from '@tests/support/browser';
import { sendStorefrontOrder } from '@tests/support/storefrontFactories';

test('an order from the connected online store appears in the open app', async ({
  app,
  page,
  store,
}) => {
  await app.open('/integrations');
  await page.getByRole('button', { name: 'Add online store' }).click();
  await page.getByRole('button', { name: 'Add integration' }).click();
  const key = await page.getByText(/^tsk_/).innerText();
  await app.open('/orders');
  await expect(page.getByText('No orders yet')).toBeVisible();

  await sendStorefrontOrder(store, key);

  await expect(
    page.getByRole('button', { name: /^Quay Workshop, #5001.*Paid, \$378\.00/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications' })).toContainText('1');
});
