import { screen, waitFor } from '@testing-library/react-native';

import { changeUserRole, removeUserAccess } from '@/api/generated';
import { createTestStore, fillField, pressControl, renderApp } from '@tests/support';
import { addDeletionRequest, authenticateUser } from '@tests/support/teamFactories';

async function submitUserForm(email: string) {
  await fillField('Name', 'Noor Haddad');
  await fillField('E-mail', email);
  await fillField('Password', 'first password');
  await pressControl(/^Finance, Everything/);
  await pressControl('Save user');
}

test('an added user is listed, and signs in with the chosen role', async () => {
  const store = await createTestStore();
  const app = await renderApp({ store, path: '/team' });

  await pressControl('Add user');
  await submitUserForm('noor@example.com');
  expect(await screen.findByText(store.address)).toBeVisible();
  await app.navigateBack();

  expect(await screen.findByRole('button', { name: /^Noor Haddad.*Finance/ })).toBeVisible();
  const user = await authenticateUser(store, 'noor@example.com', 'first password');
  expect(user.role).toBe('finance');
});

test("the owner shares a user's store address and e-mail", async () => {
  const store = await createTestStore();
  const app = await renderApp({ store, path: `/team/${store.users.staff.id}` });

  await pressControl('Share sign-in details');

  expect(app.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`Store address: ${store.address}\nE-mail: ${store.users.staff.email}`),
  );
});

test("another user's e-mail address is an error under its field", async () => {
  const store = await createTestStore();
  await renderApp({ store, path: '/team/new' });

  await submitUserForm(store.users.staff.email);

  expect(await screen.findByText(/^Someone on your team has this e-mail/)).toBeVisible();
});

test('a role changes after a confirmation', async () => {
  const store = await createTestStore();
  await renderApp({ store, path: `/team/${store.users.staff.id}` });

  await pressControl(/^Finance/);
  await pressControl('Change role');

  expect(await screen.findByRole('radio', { name: /^Finance/, checked: true })).toBeVisible();
});

test("the last owner's role cannot be changed", async () => {
  const store = await createTestStore();

  await renderApp({ store, path: `/team/${store.users.owner.id}` });

  expect(await screen.findByRole('radio', { name: /^Staff/ })).toBeDisabled();
  expect(screen.getByText(/^A store needs an owner/)).toBeVisible();
});

test('an owner who changes their own role returns to More', async () => {
  const store = await createTestStore();
  const path = { id: store.users.finance.id };
  await changeUserRole({ client: store.client, path, body: { role: 'owner' } });
  await renderApp({ store, path: '/more' });

  await pressControl('Team');
  await pressControl(/\(you\)/);
  await pressControl(/^Staff/);
  await pressControl('Change role');

  expect(await screen.findByRole('button', { name: /^Account, Staff/ })).toBeVisible();
});

test("an owner resets a user's password", async () => {
  const store = await createTestStore();
  const { id, email } = store.users.staff;
  await renderApp({ store, path: `/team/${id}` });

  await pressControl('Reset password');
  await fillField('New password', 'new password');
  await pressControl('Save password');

  await screen.findByText('Password reset');
  expect(await authenticateUser(store, email, 'new password')).toMatchObject({ id });
});

test("an owner removes and restores a user's access", async () => {
  const store = await createTestStore();
  const { id, email } = store.users.staff;
  await renderApp({ store, path: `/team/${id}` });

  await pressControl('Remove access');
  await pressControl('Remove');
  await screen.findByRole('button', { name: 'Restore access' });
  await expect(authenticateUser(store, email, store.password)).rejects.toThrow('access_removed');

  await pressControl('Restore access');
  await screen.findByRole('button', { name: 'Remove access' });
  expect(await authenticateUser(store, email, store.password)).toMatchObject({ id });
});

test("a removed user's open app returns to sign-in", async () => {
  const store = await createTestStore();
  await renderApp({ store, role: 'staff', path: '/account' });
  await screen.findByRole('button', { name: 'Request data deletion' });

  await removeUserAccess({ client: store.client, path: { id: store.users.staff.id } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a completed deletion request removes the user from the team', async () => {
  const store = await createTestStore();
  await addDeletionRequest(store, 'staff');
  await renderApp({ store, path: '/team' });

  await pressControl(/Sana Reyes.*Requested data deletion/);
  await pressControl('Complete deletion now');
  await pressControl('Delete data');

  await screen.findByRole('button', { name: 'Add user' });
  await waitFor(() => expect(screen.queryByText('Sana Reyes')).toBeNull());
});

test.each(['/team', '/team/new', '/store-settings'])('%s is forbidden to finance', async (path) => {
  await renderApp({ store: await createTestStore(), role: 'finance', path });

  expect(await screen.findByText("Your role can't do this")).toBeVisible();
});
