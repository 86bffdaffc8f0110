import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestStore, pressControl, renderApp } from '@tests/support';
import { addIntegration, sendStorefrontOrder } from '@tests/support/storefrontFactories';

async function findShownKey() {
  return String((await screen.findByText(/^tsk_/)).props.children);
}

async function readDeviceStorage() {
  const keys = await AsyncStorage.getAllKeys();
  return (await Promise.all(keys.map((key) => AsyncStorage.getItem(key)))).join();
}

async function addOnlineStoreInApp() {
  const store = await createTestStore();
  const app = await renderApp({ store, path: '/integrations' });
  await pressControl('Add online store');
  await pressControl('Add integration');
  return { store, app, key: await findShownKey() };
}

test('adding the online store gives a key that can be copied and sends orders', async () => {
  const { store, app, key } = await addOnlineStoreInApp();

  await pressControl('Copy key');

  expect(app.services.sharing.copyText).toHaveBeenCalledWith(key);
  expect(await screen.findByText('Needs setup')).toBeVisible();
  expect(await sendStorefrontOrder(store, key)).toBe(200);
});

test('the key is neither written to the device nor shown a second time', async () => {
  const { key } = await addOnlineStoreInApp();
  await pressControl('Copy key');
  await pressControl('Close');

  await pressControl(/^Online store, /);

  expect(await screen.findByText(`••••••••${key.slice(-4)}`)).toBeVisible();
  expect(screen.queryByText(key)).toBeNull();
  await waitFor(async () => expect(await readDeviceStorage()).toContain('storefront_api'));
  expect(await readDeviceStorage()).not.toContain(key);
});

test('leaving before the key is copied asks first', async () => {
  const { key } = await addOnlineStoreInApp();

  await pressControl('Close');
  await pressControl('Stay');

  expect(await screen.findByText(key)).toBeVisible();
});

test('replacing the key shows the new one and revokes the old one', async () => {
  const store = await createTestStore();
  const integration = await addIntegration(store);
  await renderApp({ store, path: `/integrations/${integration.id}` });

  await pressControl('Replace key');
  await pressControl('Replace');

  expect(await sendStorefrontOrder(store, await findShownKey())).toBe(200);
  expect(await sendStorefrontOrder(store, integration.key)).toBe(401);
});

test('the switch in the list turns an integration off and on', async () => {
  const store = await createTestStore();
  const { key } = await addIntegration(store);
  await renderApp({ store, path: '/integrations' });

  await pressControl('Online store');
  await pressControl('Turn off');
  expect(await screen.findByText('Off')).toBeVisible();
  expect(await sendStorefrontOrder(store, key)).toBe(403);

  await pressControl('Online store');
  expect(await screen.findByText('Needs setup')).toBeVisible();
  expect(await sendStorefrontOrder(store, key)).toBe(200);
});

test('a refused order shows as an error, with its cause in the detail', async () => {
  const store = await createTestStore();
  const { key } = await addIntegration(store);
  await sendStorefrontOrder(store, key);
  await sendStorefrontOrder(store, key, { currency: 'EUR' });
  await renderApp({ store, path: '/integrations' });

  expect(await screen.findByText('Error')).toBeVisible();
  expect(screen.getByText(/^Last sync /)).toBeVisible();
  await pressControl(/^Online store, /);

  expect(await screen.findByText("It used a different currency than your store's.")).toBeVisible();
  expect(screen.getByText(/currency=EUR/)).toBeVisible();
});

test("sharing the setup of site analytics includes the site's script tag", async () => {
  const store = await createTestStore();
  const { id, key } = await addIntegration(store, 'site_analytics');
  const app = await renderApp({ store, path: `/integrations/${id}` });

  await pressControl('Share setup');

  expect(app.services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`data-site-key="${key}"`),
  );
});

test('offline, the switches are disabled with a reason', async () => {
  const app = await renderApp({ store: await createTestStore(), path: '/integrations' });
  await screen.findByText('Active');

  await app.setConnected(false);

  expect(await screen.findByText(/Reconnect to make changes/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Customer portal' })).toBeDisabled();
});

test.each(['/integrations', '/integrations/new?kind=storefront_api'])(
  'staff cannot open %s',
  async (path) => {
    await renderApp({ store: await createTestStore(), role: 'staff', path });

    expect(await screen.findByText("Your role can't do this")).toBeVisible();
  },
);
