import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { addOrder, createTestStore, pressControl, renderApp } from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';

const ORDER_ROW = /SO-1001/;
const OFFLINE_BANNER = /^Offline · showing data from /;

async function createStoreWithOrder() {
  const store = await createTestStore();
  const order = await addOrder(store);
  const proxy = await startFaultProxy(store);
  return { store: proxy.store, order, proxy };
}

function waitUntilCached(operationId: string) {
  return waitFor(async () => {
    expect((await AsyncStorage.getAllKeys()).join()).toContain(`"${operationId}"`);
  });
}

describe('without a network', () => {
  test('a cold start shows the cached list and detail under the banner', async () => {
    const { store, proxy } = await createStoreWithOrder();
    const app = await renderApp({ store, path: '/orders' });
    await pressControl(ORDER_ROW);
    await waitUntilCached('getOrder');

    proxy.setFaultRule(() => 'dropRequest');
    await app.setConnected(false);
    await app.restart('/orders');
    await pressControl(ORDER_ROW);

    expect(await screen.findByText('Claw hammer')).toBeVisible();
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Change status' })).toBeDisabled();
    expect(screen.getAllByText(/^You're offline/)[0]).toBeVisible();
  });

  test('the Orders tab lists orders although it was never opened', async () => {
    const { store } = await createStoreWithOrder();
    const app = await renderApp({ store });
    await waitUntilCached('listOrders');
    await app.setConnected(false);

    await app.restart('/orders');

    expect(await screen.findByText(ORDER_ROW)).toBeVisible();
  });

  test('a screen that was never cached says so, and loads on reconnect', async () => {
    const { store } = await createStoreWithOrder();
    const app = await renderApp({ store, path: '/unsent' });
    await app.setConnected(false);

    await app.restart('/orders?status=unpaid');
    expect(await screen.findByText('Not available offline')).toBeVisible();

    await app.setConnected(true);
    expect(await screen.findByText(ORDER_ROW)).toBeVisible();
  });
});

test('an unreachable server counts as offline until it answers again', async () => {
  const { store, proxy } = await createStoreWithOrder();
  const app = await renderApp({ store, path: '/orders' });
  await waitUntilCached('listOrders');

  proxy.setFaultRule(() => 'dropRequest');
  await app.restart('/orders');
  expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
  expect(screen.getByText(ORDER_ROW)).toBeVisible();

  await addOrder(store);
  proxy.clearFaults();
  expect(await screen.findByText(/SO-1002/)).toBeVisible();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

describe('a signed-in launch', () => {
  test('draws Overview from the cache before any response', async () => {
    const { store, proxy } = await createStoreWithOrder();
    const app = await renderApp({ store });
    await waitUntilCached('getOverview');

    proxy.setFaultRule(() => 'holdRequest');
    await app.restart();

    expect(await screen.findByRole('button', { name: /^Total sales.*\$11\.00/ })).toBeVisible();
  });

  test('makes at most 3 requests before the background work starts', async () => {
    const { store, proxy } = await createStoreWithOrder();

    await renderApp({ store });
    await screen.findByRole('button', { name: /^Total sales.*\$11\.00/ });
    await waitFor(() => expect(proxy.routes).toContain('GET /api/offline-catalog'));

    const apiRoutes = proxy.routes.filter((route) => route.includes('/api/'));
    const firstBackgroundIndex = apiRoutes.findIndex((route) =>
      /\/(me|offline-catalog|widget)$/.test(route),
    );
    expect(firstBackgroundIndex).toBeLessThanOrEqual(3);
  });
});

describe('a failed read', () => {
  test('offers Retry after the 15 s timeout', async () => {
    const { store, proxy } = await createStoreWithOrder();
    proxy.setFault('GET /api/orders', 'holdRequest');
    await renderApp({ store, path: '/orders' });

    await screen.findByText(/took too long to answer/, {}, { timeout: 30_000 });
    proxy.clearFaults();
    await pressControl('Retry');

    expect(await screen.findByText(ORDER_ROW)).toBeVisible();
  });

  test('keeps the cached data visible beside the error', async () => {
    const { store, proxy } = await createStoreWithOrder();
    const app = await renderApp({ store, path: '/orders' });
    await waitUntilCached('listOrders');

    proxy.setFault('GET /api/orders', 500);
    await app.restart('/orders');

    expect(await screen.findByText(/server has a problem/)).toBeVisible();
    expect(screen.getByText(ORDER_ROW)).toBeVisible();
  });

  test("keeps a cached record visible after a reverse proxy's 404", async () => {
    const { store, order, proxy } = await createStoreWithOrder();
    const app = await renderApp({ store, path: `/orders/${order.id}` });
    await waitUntilCached('getOrder');

    proxy.setFaultRule(() => 404);
    await app.restart(`/orders/${order.id}`);

    expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByText('Claw hammer')).toBeVisible();
  });

  test('describes a 403 as a limit of the role', async () => {
    const { store, proxy } = await createStoreWithOrder();
    proxy.setFault('GET /api/orders', 403);

    await renderApp({ store, path: '/orders' });

    expect(await screen.findByText("Your role can't do this")).toBeVisible();
  });

  test('names the missing record of a link, with a way back to Overview', async () => {
    const app = await renderApp({
      store: await createTestStore(),
      path: `/orders/${randomUUID()}`,
    });

    await screen.findByText('This order no longer exists');
    await pressControl('Go back');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });
});

test('an unknown link leads back to Overview', async () => {
  await renderApp({ store: await createTestStore(), path: '/no-such-screen' });

  await pressControl('Go to Overview');

  expect(await screen.findByRole('tab', { name: 'Overview', selected: true })).toBeVisible();
});
