import { randomUUID } from 'node:crypto';

import { getSession, initializeApi } from '@/api';
import {
  logout,
  updateNotificationPreferences,
  voidPayment,
  type NotificationType,
} from '@/api/generated';
import { createSession } from '@/api/sessionStorage';
import { startSession } from '@/api/sessionStore';
import { runBackgroundSync } from '@/background/runBackgroundSync';
import { addCustomer, addOrder, createTestStore, payOrder, type TestStore } from '@tests/support';
import { addCustomerMessage } from '@tests/support/chatFactories';
import { addStockedProduct } from '@tests/support/directoryFactories';
import { startFaultProxy } from '@tests/support/faultProxy';
import { createPushServices } from '@tests/support/pushServices';
import { runExpiryJob } from '@tests/support/runExpiryJob';
import { addSentQuote, getStoreDate } from '@tests/support/salesFactories';
import { queryStoreDatabase } from '@tests/support/storeDatabase';

// The factories act as the owner, so the device belongs to a staff member.
const CAUSES: Record<NotificationType, (store: TestStore) => Promise<unknown>> = {
  new_order: (store) => addOrder(store),
  async failed_payment(store) {
    const { id } = await payOrder(store, await addOrder(store));
    await voidPayment({ client: store.client, path: { id }, body: { reason: 'Bounced' } });
  },
  async quote_expiring(store) {
    await addSentQuote(store, { expiresAt: getStoreDate(8) });
    // Two days later the first reminder is due at any hour.
    await queryStoreDatabase(
      store,
      `update quotes set expires_at = expires_at - 2, next_reminder_date = next_reminder_date - 2
       where store_id = $1`,
    );
    await runExpiryJob(store);
  },
  new_chat_message: async (store) => addCustomerMessage(store, await addCustomer(store), 'Hello'),
  async low_stock(store) {
    const { id } = await addStockedProduct(store, 6);
    await addOrder(store, { lines: [{ productId: id, quantity: 2, unitPrice: 1000 }] });
  },
};

/** Signs in and registers a device without mounting the app. */
async function registerDevice(store: TestStore) {
  const services = createPushServices();
  const response = await services.signInService.signIn(store.serverUrl, {
    storeAddress: store.address,
    email: store.users.staff.email,
    password: store.password,
  });
  await initializeApi(services.tokenStorage);
  await startSession(createSession(store.serverUrl, response));
  await services.pushGateway.register(randomUUID());
  return services;
}

/** Runs the cause of `type`, polls twice, and counts that type's notifications in `onReceive`. */
async function countReceived(store: TestStore, type: NotificationType) {
  const { pushGateway } = await registerDevice(store);
  const receivedTypes: NotificationType[] = [];
  pushGateway.onReceive(({ items }) =>
    receivedTypes.push(...items.map(({ content }) => content.type)),
  );
  await CAUSES[type](store);
  await pushGateway.poll();
  await pushGateway.poll();
  return receivedTypes.filter((receivedType) => receivedType === type).length;
}

describe.each(Object.keys(CAUSES) as NotificationType[])('%s', (type) => {
  test('reaches onReceive once', async () => {
    expect(await countReceived(await createTestStore(), type)).toBe(1);
  });

  test('does not reach onReceive when switched off', async () => {
    const store = await createTestStore();
    const body = { preference: { type, enabled: false } };
    await updateNotificationPreferences({ client: store.getClient('staff'), body });

    expect(await countReceived(store, type)).toBe(0);
  });
});

describe('the background task', () => {
  test('shows an alert and refreshes the widget in a new process', async () => {
    const store = await createTestStore();
    const { tokenStorage } = await registerDevice(store);
    const services = { ...createPushServices(), tokenStorage: { ...tokenStorage } };
    await addOrder(store);

    expect(await runBackgroundSync(services)).toBe(true);

    expect(services.notificationTray.getAlerts()).toMatchObject([
      { title: 'New order SO-1001', body: '$11.00 · Ada Tools' },
    ]);
    expect(services.homeWidget.getContent()?.headline).toBe('$11.00');
  });

  test('shows one summary after a long absence', async () => {
    const store = await createTestStore();
    const services = await registerDevice(store);
    await Promise.all(Array.from({ length: 35 }, () => addOrder(store)));
    await CAUSES.new_chat_message(store);

    await runBackgroundSync(services);

    expect(services.notificationTray.getAlerts()).toEqual([
      {
        title: '36 new notifications',
        body: '35 new orders, 1 chat message',
        target: { pathname: '/notifications' },
      },
    ]);
  });

  test('shows an alert once after a lost response', async () => {
    const store = await createTestStore();
    const proxy = await startFaultProxy(store);
    const services = await registerDevice(proxy.store);
    const showAlert = jest.spyOn(services.notificationTray, 'showAlert');
    await addOrder(store);
    proxy.setFaultRule(() => 'dropResponse');
    expect(await runBackgroundSync(services)).toBe(false);
    proxy.clearFaults();

    await Promise.all([runBackgroundSync(services), runBackgroundSync(services)]);
    await runBackgroundSync(services);

    expect(showAlert).toHaveBeenCalledTimes(1);
  });

  test('repeats a registration that the server does not have', async () => {
    const store = await createTestStore();
    const services = await registerDevice(store);
    await queryStoreDatabase(store, 'delete from installations where store_id = $1');

    await runBackgroundSync(services);
    await addOrder(store);
    await runBackgroundSync(services);

    expect(services.notificationTray.getAlerts()).toHaveLength(1);
  });

  test('clears the alerts and the widget, and cancels itself, once the session is revoked', async () => {
    const store = await createTestStore();
    const services = await registerDevice(store);
    await addOrder(store);
    await runBackgroundSync(services);
    await logout({ client: store.client, body: { refreshToken: getSession()!.refreshToken } });

    await runBackgroundSync(services);

    expect(services.notificationTray.getAlerts()).toEqual([]);
    expect(services.homeWidget.getContent()?.headline).toBe('Signed out');
    expect(services.pushPlatform.cancelBackgroundTask).toHaveBeenCalled();
  });
});
