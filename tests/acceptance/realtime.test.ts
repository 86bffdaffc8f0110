import { screen, waitFor } from '@testing-library/react-native';

import { getSession } from '@/api';
import { logout } from '@/api/generated';
import { client } from '@/api/generated/client.gen';
import {
  addCustomer,
  addOrder,
  createTestServices,
  createTestStore,
  renderApp,
} from '@tests/support';

/** Opens the Orders tab, and waits until its socket is connected. */
async function openOrders() {
  const store = await createTestStore();
  const services = createTestServices();
  const openSocket = jest.fn(services.socketService.openSocket);
  const app = await renderApp({
    store,
    path: '/orders',
    services: { ...services, socketService: { openSocket } },
  });
  await waitFor(() => expect(openSocket.mock.results[0]?.value.connected).toBe(true));
  return { store, app };
}

test("a colleague's order appears in the open list", async () => {
  const { store } = await openOrders();

  await addOrder(store);

  expect(await screen.findByText(/SO-1001/)).toBeVisible();
});

test('a burst of 100 changes causes a few refetches', async () => {
  const { store } = await openOrders();
  let refetchCount = 0;
  const interceptorId = client.instance.interceptors.request.use((config) => {
    if (config.url === '/api/orders') refetchCount++;
    return config;
  });

  await Promise.all(Array.from({ length: 100 }, () => addCustomer(store)));
  await addOrder(store);
  await screen.findByText(/SO-1001/);

  client.instance.interceptors.request.eject(interceptorId);
  expect(refetchCount).toBeGreaterThan(0);
  expect(refetchCount).toBeLessThan(15);
});

test('changes that were missed while disconnected appear after reconnecting', async () => {
  const { store, app } = await openOrders();
  await app.setConnected(false);
  await addOrder(store);

  await app.setConnected(true);

  expect(await screen.findByText(/SO-1001/)).toBeVisible();
});

test("a change between the launch's fetch and the first connection appears", async () => {
  const store = await createTestStore();
  const services = createTestServices();
  const openSocket = jest.fn((baseUrl: string, accessToken: string) =>
    services.socketService.openSocket(baseUrl, accessToken).disconnect(),
  );
  await renderApp({
    store,
    path: '/orders',
    services: { ...services, socketService: { openSocket } },
  });
  await screen.findByText('No orders yet');
  await waitFor(() => expect(openSocket).toHaveBeenCalled());
  await addOrder(store);

  openSocket.mock.results[0]?.value.connect();

  expect(await screen.findByText(/SO-1001/)).toBeVisible();
});

test('an idle app returns to sign-in when its session is revoked', async () => {
  const { store } = await openOrders();

  await logout({ client: store.client, body: { refreshToken: getSession()!.refreshToken } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
