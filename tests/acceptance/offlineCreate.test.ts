import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  addCustomer,
  addProduct,
  createTestStore,
  fillField,
  pressControl,
  renderApp,
} from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';
import { countStoreRecords, queryStoreDatabase } from '@tests/support/storeDatabase';
import { loadStoredQueue } from '@tests/support/storedQueue';
import { waitForCatalog } from '@tests/support/waitForCatalog';

const setItem = jest.mocked(AsyncStorage.setItem);
const writeItem = setItem.getMockImplementation()!;

afterEach(() => setItem.mockImplementation(writeItem));

function failWrites(keyPrefix: string) {
  setItem.mockImplementation((key, value) =>
    key.startsWith(keyPrefix) ? Promise.reject(new Error('disk is full')) : writeItem(key, value),
  );
}

/** Launches a store with one customer and one product, and waits until its catalog is stored. */
async function launchSyncedApp(path = '/more') {
  const store = await createTestStore();
  const customer = await addCustomer(store);
  await addProduct(store);
  const proxy = await startFaultProxy(store);
  const app = await renderApp({ store: proxy.store, path });
  await waitForCatalog();

  return {
    app,
    store,
    proxy,
    async fillOrderForm() {
      await app.navigateTo(`/orders/new?customerId=${customer.id}`);
      await pressControl(/^Claw hammer/);
    },
    async fillCustomerForm() {
      await app.navigateTo('/customers/new');
      await fillField('Name', 'Kestrel Roofing');
      await fillField('E-mail', 'orders@kestrel.example');
    },
    waitUntilQueueIsEmpty: () =>
      waitFor(async () => expect((await loadStoredQueue(store)).entries).toEqual([])),
  };
}

describe('offline', () => {
  test('a new customer appears as pending, and syncs on reconnect', async () => {
    const { app, store, fillCustomerForm } = await launchSyncedApp('/customers');
    await app.setConnected(false);
    await fillCustomerForm();
    await pressControl('Save customer');
    await screen.findByText('Unsent customer');
    await app.navigateBack();
    expect(
      await screen.findByRole('button', { name: /^Kestrel Roofing.*Pending sync/ }),
    ).toBeVisible();

    await app.setConnected(true);

    await waitFor(() =>
      expect(screen.queryByText(/^(Pending sync|Synced)$/)).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Kestrel Roofing')).toBeVisible();
    expect(await countStoreRecords(store)).toMatchObject({ customers: 2 });
  });

  test('a customer with a quote and an order survives a restart and reaches the server once', async () => {
    const { app, store, fillCustomerForm, waitUntilQueueIsEmpty } = await launchSyncedApp();
    await app.setConnected(false);
    await app.restart();
    await screen.findByText(/^Offline/);
    await fillCustomerForm();
    await pressControl('Save customer');
    for (const kind of ['quote', 'order']) {
      await pressControl(`New ${kind}`);
      await pressControl(/^Claw hammer/);
      await pressControl(`Save ${kind}`);
      await screen.findByText(`Unsent ${kind}`);
      await app.navigateBack();
    }
    await app.restart();
    await screen.findByText('3 unsent');

    await app.setConnected(true);

    await waitUntilQueueIsEmpty();
    expect(await countStoreRecords(store)).toEqual({
      customers: 2,
      quotes: 1,
      orders: 1,
      invoices: 1,
    });
  });

  test('an entry is not sent while it is being edited', async () => {
    const { app, store, proxy, fillCustomerForm, waitUntilQueueIsEmpty } = await launchSyncedApp();
    await app.setConnected(false);
    await app.restart('/more');
    await screen.findByText(/^Offline/);
    await fillCustomerForm();
    await pressControl('Save customer');
    await pressControl('Edit');
    await fillField('Name', 'Kestrel Roofing Ltd');

    await app.setConnected(true);
    // The catalog is requested after the replay of the queue.
    await waitFor(() => expect(proxy.countRequests('GET /api/offline-catalog')).toBe(2));
    await pressControl('Save customer');

    await waitUntilQueueIsEmpty();
    const rows = await queryStoreDatabase(
      store,
      'select name from customers where store_id = $1 order by name',
    );
    expect(rows).toEqual([{ name: 'Ada Tools' }, { name: 'Kestrel Roofing Ltd' }]);
  });

  test('search finds a customer that no screen has loaded', async () => {
    const { app } = await launchSyncedApp();
    await app.setConnected(false);
    await app.restart('/search');

    await fillField(/^Search /, 'ada');

    expect(await screen.findByRole('button', { name: /^Ada Tools/ })).toBeVisible();
  });
});

describe('after a lost response', () => {
  async function saveOrderAndLoseResponse() {
    const launch = await launchSyncedApp();
    await launch.fillOrderForm();
    launch.proxy.setFault('POST /api/orders', 'dropResponse');
    await pressControl('Save order');
    await screen.findByText(/hasn't confirmed it yet/);
    return launch;
  }

  test('two more attempts leave one order and one invoice', async () => {
    const { store, proxy } = await saveOrderAndLoseResponse();

    await pressControl('Retry');
    await pressControl('Retry');
    await waitFor(() => expect(proxy.countRequests('POST /api/orders')).toBeGreaterThanOrEqual(3));
    proxy.clearFaults();

    expect(await screen.findByText('Order SO-1001', {}, { timeout: 30_000 })).toBeVisible();
    expect(await countStoreRecords(store)).toMatchObject({ orders: 1, invoices: 1 });
  });

  test('the entry offers neither Edit nor Discard', async () => {
    await saveOrderAndLoseResponse();

    expect(screen.queryByRole('button', { name: /^(Edit|Discard)$/ })).not.toBeOnTheScreen();
  });

  test('the list shows the order once', async () => {
    const { app } = await saveOrderAndLoseResponse();

    await app.restart('/orders');

    await screen.findByText(/SO-1001/);
    expect(screen.getAllByText('Ada Tools')).toHaveLength(1);
  });
});

describe('online', () => {
  test('a rejection keeps the form open and leaves nothing in the queue', async () => {
    const { store, fillOrderForm } = await launchSyncedApp();
    await fillOrderForm();
    await queryStoreDatabase(store, 'update products set active = false where store_id = $1');

    await pressControl('Save order');

    expect(await screen.findByText(/^SKU-\w+ is no longer sold\.$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save order' })).toBeVisible();
    expect((await loadStoredQueue(store)).entries).toEqual([]);
  });

  test('a changed tax rate asks for the new total before saving', async () => {
    const { store, fillOrderForm } = await launchSyncedApp();
    await fillOrderForm();
    await queryStoreDatabase(store, 'update stores set tax_rate_ppm = 200000 where id = $1');

    await pressControl('Save order');
    await pressControl('Confirm $12.00');

    expect(await screen.findByText('Order SO-1001')).toBeVisible();
  });

  test('closing the editor during a save does not offer to discard the queued order', async () => {
    const { app, proxy, fillOrderForm } = await launchSyncedApp();
    await fillOrderForm();
    proxy.setFault('POST /api/orders', 'holdResponse');
    await pressControl('Save order');
    await waitFor(() => expect(proxy.routes).toContain('POST /api/orders'));

    await pressControl('Close');

    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
    expect(app.getPathname()).toBe('/more');
  });

  test('a sent order stays in a list that could not reload', async () => {
    const { app, proxy, fillOrderForm } = await launchSyncedApp('/orders');
    await fillOrderForm();
    proxy.setFault('GET /api/orders', 'holdRequest');
    await pressControl('Save order');
    await screen.findByText('Order SO-1001');

    await app.setConnected(false);
    await app.restart('/orders');

    expect(await screen.findByRole('button', { name: /^Ada Tools.*Synced/ })).toBeVisible();
  });
});

describe('with full storage', () => {
  test('a failed queue write leaves the form open and sends nothing', async () => {
    const { proxy, fillCustomerForm } = await launchSyncedApp();
    await fillCustomerForm();
    failWrites('queue:');

    await pressControl('Save customer');

    expect(await screen.findByText(/Couldn't save that on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kestrel Roofing');
    expect(proxy.routes).not.toContain('POST /api/customers');
  });

  test('a failed cache write loses no entry', async () => {
    const { app, store, fillCustomerForm, waitUntilQueueIsEmpty } = await launchSyncedApp();
    const warn = jest.spyOn(console, 'warn').mockReturnValue();
    failWrites('cache:');
    await app.setConnected(false);
    await fillCustomerForm();
    await pressControl('Save customer');
    await screen.findByText('Unsent customer');

    await app.restart();
    await app.setConnected(true);

    await waitUntilQueueIsEmpty();
    expect(await countStoreRecords(store)).toMatchObject({ customers: 2 });
    expect(warn).toHaveBeenCalledWith('Storage operation failed', expect.any(Error));
  });
});
