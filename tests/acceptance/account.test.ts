import { screen, waitFor } from '@testing-library/react-native';

import { changeUserRole, getCurrentUser, updateStoreSettings } from '@/api/generated';
import { addOrder, createTestStore, fillField, pressControl, renderApp } from '@tests/support';
import { addDeletionRequest, authenticateUser } from '@tests/support/teamFactories';

const OWNER_SECTIONS = /^(Integrations|Import|Team|Store settings)/;

async function submitPasswordForm(currentPassword: string, repeatedPassword = 'new password') {
  await fillField('Current password', currentPassword);
  await fillField('New password', 'new password');
  await fillField('Repeat new password', repeatedPassword);
  await pressControl('Save password');
}

describe('More', () => {
  test("shows each section's current figure", async () => {
    const store = await createTestStore();
    await addOrder(store);
    await addDeletionRequest(store, 'staff');

    await renderApp({ store, path: '/more' });

    expect(await screen.findByText('$11.00 outstanding')).toBeVisible();
    expect(screen.getByRole('button', { name: /Team.*1 request/ })).toBeVisible();
  });

  test("hides the owner's sections until the user becomes an owner", async () => {
    const store = await createTestStore();
    await renderApp({ store, role: 'finance', path: '/more' });
    await screen.findByRole('button', { name: 'Locations' });
    expect(screen.queryAllByRole('button', { name: OWNER_SECTIONS })).toEqual([]);

    const roleChange = { path: { id: store.users.finance.id }, body: { role: 'owner' } } as const;
    // Repeated, because the socket that reports the change may still be connecting.
    await waitFor(async () => {
      await changeUserRole({ client: store.client, ...roleChange });
      expect(screen.getAllByRole('button', { name: OWNER_SECTIONS })).toHaveLength(4);
    });
  });

  test('links to Unsent once a record is queued', async () => {
    const app = await renderApp({ store: await createTestStore(), path: '/more' });
    await screen.findByRole('button', { name: 'Locations' });
    expect(screen.queryByRole('button', { name: /^Unsent/ })).toBeNull();
    await app.setConnected(false);

    await app.navigateTo('/customers/new');
    await fillField('Name', 'Ada Tools');
    await fillField('E-mail', 'ada@example.com');
    await pressControl('Save customer');
    await waitFor(() => expect(app.getPathname()).toMatch(/^\/unsent\//));
    await app.navigateBack();
    await pressControl('Unsent, 1 record waiting to be sent');

    expect(app.getPathname()).toBe('/unsent');
  });
});

describe('Account', () => {
  test('shows the user, and signs out', async () => {
    const store = await createTestStore();
    await renderApp({ store, role: 'staff', path: '/more' });

    await pressControl(/^Account, Staff/);
    expect(await screen.findByText(store.users.staff.email)).toBeVisible();
    await pressControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('changes the password, and stays signed in', async () => {
    const store = await createTestStore();
    await renderApp({ store, role: 'staff', path: '/account' });

    await pressControl('Change password');
    await submitPasswordForm(store.password);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
    const user = await authenticateUser(store, store.users.staff.email, 'new password');
    expect(user.id).toBe(store.users.staff.id);
  });

  test('a wrong current password is an error under its field', async () => {
    await renderApp({ store: await createTestStore(), path: '/account/password' });

    await submitPasswordForm('wrong password');

    expect(await screen.findByText("That isn't your current password.")).toBeVisible();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('new password');
  });

  test('a new password must be repeated exactly', async () => {
    const store = await createTestStore();
    await renderApp({ store, path: '/account/password' });

    await submitPasswordForm(store.password, 'new passwort');

    expect(await screen.findByText('Enter the same password again')).toBeVisible();
  });

  test('a confirmed deletion request is pending', async () => {
    await renderApp({ store: await createTestStore(), role: 'staff', path: '/account' });

    await pressControl('Request data deletion');
    await pressControl('Send request');

    expect(await screen.findByText('Pending')).toBeVisible();
    expect(screen.getByText(/^Your account will be erased on/)).toBeVisible();
  });

  test('a pending deletion request can be withdrawn', async () => {
    const store = await createTestStore();
    await addDeletionRequest(store, 'staff');
    await renderApp({ store, role: 'staff', path: '/account' });

    await pressControl('Withdraw request');

    expect(await screen.findByRole('button', { name: 'Request data deletion' })).toBeVisible();
  });

  test("the last owner's deletion request says why it stays pending", async () => {
    const store = await createTestStore();
    await addDeletionRequest(store, 'owner');

    await renderApp({ store, path: '/account' });

    expect(await screen.findByText(/^You're the only owner/)).toBeVisible();
  });
});

describe('Store settings', () => {
  test("saves an exact tax rate, and keeps another owner's concurrent change", async () => {
    const store = await createTestStore();
    await renderApp({ store, path: '/store-settings' });
    await fillField('Tax rate', '8.875');
    await updateStoreSettings({ client: store.client, body: { paymentTermsDays: 14 } });

    await pressControl('Save settings');

    await screen.findByText('Settings saved');
    const { data } = await getCurrentUser({ client: store.client });
    expect(data.store).toMatchObject({ taxRatePpm: 88_750, paymentTermsDays: 14 });
  });

  test("another owner's change appears in the open form, which keeps its edits", async () => {
    const store = await createTestStore();
    await renderApp({ store, path: '/store-settings' });
    await fillField('Tax rate', '8.875');

    // Repeated, because the socket that reports the change may still be connecting.
    await waitFor(async () => {
      await updateStoreSettings({ client: store.client, body: { paymentTermsDays: 14 } });
      expect(screen.getByLabelText('Payment terms')).toHaveDisplayValue('14');
    });

    expect(screen.getByLabelText('Tax rate')).toHaveDisplayValue('8.875');
  });

  test('a new store name appears on More', async () => {
    await renderApp({ store: await createTestStore(), path: '/more' });

    await pressControl('Store settings');
    await fillField('Store name', 'Quay Supply');
    await pressControl('Save settings');

    expect(await screen.findByRole('button', { name: /^Account.*Quay Supply/ })).toBeVisible();
  });

  test('cannot be saved offline', async () => {
    const app = await renderApp({ store: await createTestStore(), path: '/store-settings' });

    await app.setConnected(false);

    expect(
      await screen.findByRole('button', { name: 'Save settings', disabled: true }),
    ).toBeVisible();
  });
});
