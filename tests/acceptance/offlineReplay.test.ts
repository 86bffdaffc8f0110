import { screen, waitFor } from '@testing-library/react-native';

import { initializeApi } from '@/api';
import { createSession } from '@/api/sessionStorage';
import { startSession } from '@/api/sessionStore';
import { QueueSender } from '@/features/offline/queue/QueueSender';
import { sendEntry } from '@/features/offline/queue/sendEntry';
import {
  addCustomer,
  addProduct,
  createTestServices,
  createTestStore,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';
import { buildOrderDraft, buildQuoteDraft } from '@tests/support/queueDrafts';
import { enqueueCustomer, enqueueDraft, loadStoredQueue } from '@tests/support/storedQueue';
import { countStoreRecords, queryStoreDatabase } from '@tests/support/storeDatabase';

function findEmptyQueueMessage() {
  return screen.findByText('Nothing left to send');
}

/** A linear congruential generator with values in [0, 1). */
function createSeededRandom(seed: number) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

async function signInWithoutApp({ serverUrl, address, users, password }: TestStore) {
  const { tokenStorage, signInService } = createTestServices();
  await initializeApi(tokenStorage);
  const credentials = { storeAddress: address, email: users.owner.email, password };
  await startSession(createSession(serverUrl, await signInService.signIn(serverUrl, credentials)));
}

test('a restart in the middle of a replay creates each record once', async () => {
  const store = await createTestStore();
  const proxy = await startFaultProxy(store);
  const product = await addProduct(store);
  const queue = await loadStoredQueue(store);
  const customer = await enqueueCustomer(queue);
  await enqueueDraft(queue, buildOrderDraft(customer, product));
  await enqueueDraft(queue, buildQuoteDraft(customer, product));
  proxy.setFault('POST /api/orders', 'holdResponse');
  const app = await renderApp({ store: proxy.store, path: '/unsent' });
  await waitFor(async () =>
    expect(await countStoreRecords(store)).toMatchObject({ orders: 1, quotes: 0 }),
  );

  proxy.clearFaults();
  await app.restart('/unsent');

  await findEmptyQueueMessage();
  expect(proxy.countRequests('POST /api/orders')).toBe(2);
  expect(await countStoreRecords(store)).toEqual({
    customers: 1,
    quotes: 1,
    orders: 1,
    invoices: 1,
  });
});

test('a rejected entry stays with its reason while the valid ones are sent', async () => {
  const store = await createTestStore();
  const customer = await addCustomer(store);
  const product = await addProduct(store);
  const inactiveProduct = await addProduct(store, { sku: 'BLD-165', active: false });
  const queue = await loadStoredQueue(store);
  for (const lineProduct of [product, inactiveProduct, product]) {
    await enqueueDraft(queue, buildOrderDraft(customer, lineProduct));
  }

  await renderApp({ store });
  await screen.findByText("1 record couldn't be sent");
  await pressControl('Review');

  expect(await screen.findByText('BLD-165 is no longer sold.')).toBeVisible();
  await waitFor(async () => expect((await loadStoredQueue(store)).entries).toHaveLength(1));
  expect(await countStoreRecords(store)).toMatchObject({ orders: 2 });
});

describe('a rejected order', () => {
  async function openRejectedOrder() {
    const store = await createTestStore();
    const draft = buildOrderDraft(
      await addCustomer(store),
      await addProduct(store, { active: false }),
    );
    await enqueueDraft(await loadStoredQueue(store), draft);
    await renderApp({ store, path: '/unsent' });
    await screen.findByText(/is no longer sold/);
    return store;
  }

  test('is sent by Retry once the cause is gone', async () => {
    const store = await openRejectedOrder();
    await queryStoreDatabase(store, 'update products set active = true where store_id = $1');

    await pressControl('Retry');

    await findEmptyQueueMessage();
    expect(await countStoreRecords(store)).toMatchObject({ orders: 1 });
  });

  test('is removed by Discard after a confirmation', async () => {
    const store = await openRejectedOrder();

    await pressControl('Discard');
    await pressControl('Discard order');

    await findEmptyQueueMessage();
    expect((await loadStoredQueue(store)).entries).toEqual([]);
    expect(await countStoreRecords(store)).toMatchObject({ orders: 0 });
  });
});

test('an order whose tax rate changed is created only with the confirmed total', async () => {
  const store = await createTestStore({ taxPercent: 20 });
  const draft = buildOrderDraft(await addCustomer(store), await addProduct(store));
  await enqueueDraft(await loadStoredQueue(store), draft);
  await renderApp({ store, path: '/unsent' });

  await screen.findByText('The tax changed, so the total is now $12.00.');
  expect(await countStoreRecords(store)).toMatchObject({ orders: 0 });
  await pressControl('Confirm $12.00');

  await findEmptyQueueMessage();
  const orders = await queryStoreDatabase(
    store,
    'select total::int from orders where store_id = $1',
  );
  expect(orders).toEqual([{ total: 1200 }]);
});

test('200 mixed entries end as 200 records when 30% of requests and of responses are dropped', async () => {
  const store = await createTestStore();
  const proxy = await startFaultProxy(store);
  const product = await addProduct(store);
  const queue = await loadStoredQueue(store);
  for (let index = 0; index < 50; index += 1) {
    const customer = await enqueueCustomer(queue, `Customer ${index}`);
    for (const buildDraft of [buildOrderDraft, buildQuoteDraft, buildOrderDraft]) {
      await enqueueDraft(queue, buildDraft(customer, product));
    }
  }
  const queuedOrders = queue.entries
    .filter(({ kind }) => kind === 'order')
    .map(({ id }) => ({ id }));
  await signInWithoutApp(proxy.store);
  const getRandomValue = createSeededRandom(5);
  proxy.setFaultRule(() => {
    if (getRandomValue() < 0.3) return 'dropRequest';
    return getRandomValue() < 0.3 ? 'dropResponse' : undefined;
  });
  const sender = new QueueSender({
    queue,
    sendEntry,
    canSend: () => true,
    getRetryDelayMs: () => 0,
    onEntrySent: jest.fn(),
    onRecordsCreated: jest.fn(),
  });

  sender.start();
  await sender.replayEntries();
  await waitFor(() => expect(queue.entries.length).toBe(0), { timeout: 100_000 });

  expect(proxy.routes.length).toBeGreaterThan(350);
  expect(await countStoreRecords(store)).toEqual({
    customers: 50,
    quotes: 50,
    orders: 100,
    invoices: 100,
  });
  const orders = await queryStoreDatabase(
    store,
    'select id from orders where store_id = $1 order by number',
  );
  expect(orders).toEqual(queuedOrders);
});
