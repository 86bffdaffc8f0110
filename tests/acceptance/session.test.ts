import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/api';
import { getCurrentUser, login, logout } from '@/api/generated';
import { endSession, updateSession } from '@/api/sessionStore';
import {
  createTestStore,
  fillField,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';
import { enqueueCustomer, loadStoredQueue } from '@tests/support/storedQueue';
import { countStoreRecords, queryStoreDatabase } from '@tests/support/storeDatabase';
import type { Role } from '@tests/support/testStore';
import { waitForCatalog } from '@tests/support/waitForCatalog';

async function submitSignInForm(store: TestStore, role: Role = 'owner', password = store.password) {
  await fillField('Store address', store.address);
  await fillField('E-mail', store.users[role].email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

function findOverviewTab() {
  return screen.findByRole('tab', { name: 'Overview', selected: true });
}

function expireAccessToken() {
  return updateSession(getSession()!.refreshToken, {
    accessToken: 'expired',
    accessTokenExpiresAt: 0,
  });
}

function revokeSession({ client }: TestStore) {
  return logout({ client, body: { refreshToken: getSession()!.refreshToken } });
}

describe('signing in', () => {
  test('opens Overview, and keeps the tokens out of AsyncStorage', async () => {
    const store = await createTestStore();
    await renderApp();

    await submitSignInForm({ ...store, address: ` ${store.address.toUpperCase()}/ ` });

    expect(await findOverviewTab()).toBeVisible();
    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(items)).not.toContain(getSession()!.refreshToken);
    expect(JSON.stringify(items)).not.toContain(getSession()!.accessToken);
  });

  test('reports a wrong password', async () => {
    const store = await createTestStore();
    await renderApp();

    await submitSignInForm(store, 'owner', 'wrong password');

    expect(await screen.findByText("That e-mail and password don't match.")).toBeVisible();
  });

  test('reports an account without admin access', async () => {
    const store = await createTestStore();
    await queryStoreDatabase(
      store,
      "update users set active = false where store_id = $1 and role = 'staff'",
    );
    await renderApp();

    await submitSignInForm(store, 'staff');

    expect(await screen.findByText(/doesn't have admin access/)).toBeVisible();
  });

  test('reports an unreachable server', async () => {
    const proxy = await startFaultProxy(await createTestStore());
    proxy.setFault('POST /auth/login', 'dropRequest');
    await renderApp();

    await submitSignInForm(proxy.store);

    expect(await screen.findByText(/You're offline/)).toBeVisible();
  });

  test('reports an address that serves something else', async () => {
    const proxy = await startFaultProxy(await createTestStore());
    proxy.setFault('POST /auth/login', 404);
    await renderApp();

    await submitSignInForm(proxy.store);

    expect(await screen.findByText(/no Tillside store at that address/)).toBeVisible();
  });

  test('reports how long a rate limit lasts', async () => {
    const store = await createTestStore();
    const body = {
      storeAddress: store.address,
      email: store.users.owner.email,
      password: 'wrong password',
    };
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await login({ client: store.client, body, throwOnError: false });
    }
    await renderApp();

    await submitSignInForm(store);

    expect(await screen.findByText(/Too many attempts. Try again in \d+ minutes/)).toBeVisible();
  });

  test('is required for a link to a signed-in screen', async () => {
    await renderApp({ path: '/unsent' });

    expect(await screen.findByLabelText('Store address')).toBeVisible();
  });
});

describe('refreshing the access token', () => {
  test('five parallel calls share one refresh, and a restart without network stays signed in', async () => {
    const proxy = await startFaultProxy(await createTestStore());
    const app = await renderApp({ store: proxy.store });
    await findOverviewTab();
    await expireAccessToken();

    const responses = await Promise.all(Array.from({ length: 5 }, () => getCurrentUser()));
    proxy.setFaultRule(() => 'dropRequest');
    await app.setConnected(false);
    await app.restart();

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(proxy.countRequests('POST /auth/refresh')).toBe(1);
    expect(await findOverviewTab()).toBeVisible();
  });

  test('a lost refresh response does not sign out', async () => {
    const proxy = await startFaultProxy(await createTestStore());
    await renderApp({ store: proxy.store });
    await findOverviewTab();
    proxy.setFault('POST /auth/refresh', 'dropResponse');
    await expireAccessToken();

    await expect(getCurrentUser()).rejects.toThrow();
    proxy.clearFaults();

    await waitFor(() => expect(getCurrentUser()).resolves.toMatchObject({ status: 200 }));
  });

  test('a revoked refresh token signs out', async () => {
    const store = await createTestStore();
    const app = await renderApp({ store });
    await findOverviewTab();
    await app.setConnected(false);
    await revokeSession(store);
    await expireAccessToken();

    await expect(getCurrentUser()).rejects.toThrow();

    expect(await screen.findByText(/You were signed out/)).toBeVisible();
  });
});

describe('a 401', () => {
  test('signs out, and clears the tokens, the cache and the cached files', async () => {
    const store = await createTestStore();
    const { services } = await renderApp({ store });
    await waitForCatalog();
    await revokeSession(store);

    await expect(getCurrentUser()).rejects.toThrow();

    expect(await screen.findByText(/You were signed out/)).toBeVisible();
    await waitFor(() => expect(services.fileCache.clearFiles).toHaveBeenCalledTimes(1));
    expect(await services.tokenStorage.getItem('session.tokens')).toBeNull();
    expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(/cache:|session/);
  });

  /** Launches with one entry waiting, and answers its request with a 401. */
  async function signOutDuringReplay() {
    const proxy = await startFaultProxy(await createTestStore());
    await enqueueCustomer(await loadStoredQueue(proxy.store));
    proxy.setFault('POST /api/customers', 'dropRequest');
    const app = await renderApp({ store: proxy.store });
    await waitFor(() => expect(proxy.routes).toContain('POST /api/customers'));
    await revokeSession(proxy.store);
    proxy.clearFaults();
    await screen.findByText(/You were signed out/);
    proxy.routes.length = 0;
    return { proxy, store: proxy.store, app };
  }

  test('keeps the waiting entries, which are sent when the same user signs in', async () => {
    const { store } = await signOutDuringReplay();

    await submitSignInForm(store);

    await waitFor(async () => expect((await loadStoredQueue(store)).entries).toEqual([]));
    expect(await countStoreRecords(store)).toMatchObject({ customers: 1 });
  });

  test('neither shows nor sends the waiting entries when another user signs in', async () => {
    const { proxy, store, app } = await signOutDuringReplay();

    await submitSignInForm(store, 'staff');
    // The catalog is requested after the replay of the queue.
    await waitFor(() => expect(proxy.routes).toContain('GET /api/offline-catalog'));
    await app.navigateTo('/unsent');

    expect(await screen.findByText('Nothing left to send')).toBeVisible();
    expect(await countStoreRecords(store)).toMatchObject({ customers: 0 });
    expect((await loadStoredQueue(store)).entries).toHaveLength(1);
  });
});

test('a sign-out during a send creates the record once after the next sign-in', async () => {
  const proxy = await startFaultProxy(await createTestStore());
  const { store } = proxy;
  await enqueueCustomer(await loadStoredQueue(store));
  proxy.setFault('POST /api/customers', 'holdResponse');
  await renderApp({ store });
  await waitFor(() => expect(proxy.routes).toContain('POST /api/customers'));

  await endSession('requested');
  proxy.clearFaults();
  await submitSignInForm(store);

  await waitFor(async () => expect((await loadStoredQueue(store)).entries).toEqual([]));
  expect(proxy.countRequests('POST /api/customers')).toBe(2);
  expect(await countStoreRecords(store)).toMatchObject({ customers: 1 });
});
