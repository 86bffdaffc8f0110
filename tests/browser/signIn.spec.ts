import { expect, submitSignInForm, test } from '@tests/support/browser';

test('a user signs in and is still signed in after a reload', async ({ app, page, store }) => {
  const overviewTab = page.getByRole('tab', { name: 'Overview', selected: true });
  await app.open('/', { role: null });

  await submitSignInForm(page, store, 'staff');
  await expect(overviewTab).toBeVisible();
  await page.reload();

  await expect(overviewTab).toBeVisible();
});
