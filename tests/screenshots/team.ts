import { randomUUID } from 'node:crypto';

import { completeDeletionRequest, createUser, updateStoreSettings } from '@/api/generated';
import { createTestStore, test } from '@tests/support/browser';
import { addDeletionRequest } from '@tests/support/teamFactories';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz Junior';

test('more', async ({ app }) => {
  await app.captureStates('more', '/more');
  await app.capture('more-full', { height: 1060 });
  await app.checkAccessibility();
  await app.open('/more', { role: 'staff' });
  await app.capture('more-staff');
});

test('account', async ({ app }) => {
  await app.captureStates('account', '/account');
  await app.checkAccessibility();
});

test('deletion request', async ({ app, page }) => {
  const store = await createTestStore();
  await app.open('/account', { store, role: 'staff' });
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await app.capture('account-deletion-confirmation');
  await page.getByRole('button', { name: 'Send request' }).click();
  await app.capture('account-deletion-pending');
  await addDeletionRequest(store, 'owner');
  await app.open('/account', { store });
  await app.capture('account-deletion-last-owner');
  await app.checkAccessibility();
});

test('password change', async ({ app, page }) => {
  await app.open('/account/password');
  await app.capture('account-password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await app.capture('account-password-invalid');
  await app.checkAccessibility();
});

test('team list', async ({ app }) => {
  await app.captureStates('team', '/team');
  await app.checkAccessibility();
  await app.open('/team', { role: 'staff' });
  await app.capture('team-forbidden');

  const store = await createTestStore();
  for (const role of ['finance', 'staff'] as const) {
    const { data } = await addDeletionRequest(store, role);
    await completeDeletionRequest({ client: store.client, path: { id: data.id } });
  }
  await app.open('/team', { store });
  await app.capture('team-empty');
});

test('user', async ({ app, page, store }) => {
  await app.captureStates('user', `/team/${store.users.finance.id}`);
  await app.checkAccessibility();
  await page.getByRole('button', { name: 'Remove access' }).click();
  await app.capture('user-remove-access');
  await page.getByRole('button', { name: 'Keep access' }).click();
  await page.getByRole('button', { name: 'Reset password' }).click();
  await app.capture('user-reset-password');
});

test('users in other states', async ({ app, page }) => {
  const rowNames = { 'last-owner': /\(you\)/, deletion: /Requested data/, removed: /^Tomas/ };
  for (const [state, name] of Object.entries(rowNames)) {
    await app.open('/team');
    await page.getByRole('button', { name }).click();
    await app.capture(`user-${state}`);
  }
});

test('new user', async ({ app, page }) => {
  await app.open('/team/new');
  await app.capture('user-new');
  await page.getByRole('button', { name: 'Save user' }).click();
  await app.capture('user-new-invalid');
  await app.checkAccessibility();
});

test('store settings', async ({ app, page }) => {
  await app.open('/store-settings');
  await app.capture('store-settings', { height: 900 });
  await app.checkAccessibility();
  await page.getByLabel('Tax rate').fill('120');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await app.setOffline();
  await app.capture('store-settings-invalid-offline');
});

test('long names', async ({ app }) => {
  const store = await createTestStore();
  const { client, password } = store;
  const id = randomUUID();
  const email = 'maximiliana.featherstonehaugh@accounts.harborsupply.example';
  await createUser({ client, body: { id, name: LONG_NAME, email, role: 'finance', password } });
  await updateStoreSettings({ client, body: { name: LONG_NAME } });
  await addDeletionRequest(store, 'owner');

  const routes = { more: '/more', account: '/account', team: '/team', user: `/team/${id}` };
  for (const [name, route] of Object.entries(routes)) {
    await app.open(route, { store });
    await app.capture(`${name}-long`, { height: 1000 });
  }
});
