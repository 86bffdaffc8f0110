import { addOrder, expect, test } from '@tests/support/browser';

test("a staff member hears of a colleague's order, opens it and turns such notifications off", async ({
  app,
  page,
  store,
}) => {
  await app.open('/', { role: 'staff' });
  await addOrder(store);

  await page
    .getByRole('button', { name: /^Notifications/ })
    .filter({ hasText: '1' })
    .click();
  await page.getByRole('button', { name: /^New order SO-1001.*Unread$/ }).click();
  await expect(page.getByText('Order SO-1001', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: "You're all caught up" })).toBeVisible();

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'New orders' }).click();
  await app.waitUntilIdle();
  await app.open('/notification-settings', { role: 'staff' });
  await expect(page.getByRole('switch', { name: 'New orders' })).not.toBeChecked();
});
