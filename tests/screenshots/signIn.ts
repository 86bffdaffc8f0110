import { submitSignInForm, test } from '@tests/support/browser';

test('sign-in', async ({ app, page, store }) => {
  await app.open('/sign-in', { role: null });
  await app.capture('sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await app.capture('sign-in-invalid');

  await submitSignInForm(page, { ...store, password: 'wrong password' }, 'owner');
  await app.capture('sign-in-wrong-password');
  await app.checkAccessibility();
});

test('unknown link', async ({ app }) => {
  await app.open('/no-such-screen');
  await app.capture('not-found');
});
