import { expect, test } from '@tests/support/browser';

test("a user whom the owner adds signs in, and sees only their role's sections", async ({
  app,
  page,
  store,
}) => {
  await app.open('/more');
  await page.getByRole('button', { name: 'Team' }).click();
  await page.getByRole('button', { name: 'Add user' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Noor Haddad');
  await page.getByLabel('E-mail', { exact: true }).fill('noor@example.com');
  await page.getByLabel('Password', { exact: true }).fill('first password');
  await page.getByRole('button', { name: 'Save user' }).click();
  await expect(page.getByRole('heading', { name: 'Noor Haddad' })).toBeVisible();

  await app.open('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Store address', { exact: true }).fill(store.address);
  await page.getByLabel('E-mail', { exact: true }).fill('noor@example.com');
  await page.getByLabel('Password', { exact: true }).fill('first password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByRole('button', { name: /^Account, Staff/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Team' })).toBeHidden();
});
