import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { changeOrderStatus, getNotificationPreferences, listNotifications } from '@/api/generated';
import { runBackgroundSync } from '@/background/runBackgroundSync';
import {
  addCustomer,
  addOrder,
  createTestServices,
  createTestStore,
  pressControl,
  renderApp,
  type TestStore,
} from '@tests/support';
import { addCustomerMessage } from '@tests/support/chatFactories';
import { startFaultProxy } from '@tests/support/faultProxy';
import { createPushServices, waitForInstallation } from '@tests/support/pushServices';

const BELL_NAME = /^Notifications/;

function waitForBellCount(expected: number) {
  return waitFor(() => {
    const badge = within(screen.getByRole('button', { name: BELL_NAME })).queryByText(/^\d+$/);
    expect(badge?.props.children ?? 0).toBe(expected);
  });
}

async function launchWithPush(store: TestStore, path = '/') {
  const services = createPushServices();
  const showAlert = jest.spyOn(services.notificationTray, 'showAlert');
  const app = await renderApp({ store, role: 'staff', path, services });
  await waitForInstallation(store);
  return { app, services, showAlert };
}

describe('the list', () => {
  test('opens the record of a notification, which becomes read', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    const app = await renderApp({ store, role: 'staff' });
    await pressControl(BELL_NAME);

    await pressControl(/^New order SO-1001.*Unread$/);

    expect(app.getPathname()).toBe(`/orders/${order.id}`);
    await app.navigateBack();
    expect(await screen.findByRole('button', { name: /^New order SO-1001.*Read$/ })).toBeVisible();
  });

  test('"Mark all read" clears the bell', async () => {
    const store = await createTestStore();
    await Promise.all([addOrder(store), addOrder(store)]);
    const app = await renderApp({ store, role: 'staff' });
    await waitForBellCount(2);
    await pressControl(BELL_NAME);

    await pressControl('Mark all read');

    await screen.findByText("You're all caught up");
    await app.navigateBack();
    await waitForBellCount(0);
  });
});

describe('alerts', () => {
  test('an order that is created and completed alerts once, and nothing follows sign-out', async () => {
    const store = await createTestStore();
    const { services, showAlert } = await launchWithPush(store, '/account');
    const { id } = await addOrder(store);
    await changeOrderStatus({ client: store.client, path: { id }, body: { status: 'completed' } });
    await waitFor(() => expect(showAlert).toHaveBeenCalled());
    await services.pushGateway.poll();

    await pressControl('Sign out');
    await screen.findByLabelText('Store address');
    expect(services.notificationTray.getAlerts()).toEqual([]);
    await addOrder(store);
    await runBackgroundSync(services);

    expect(showAlert).toHaveBeenCalledTimes(1);
  });

  test('a tap opens the record in the running app', async () => {
    const store = await createTestStore();
    const { app, services, showAlert } = await launchWithPush(store);
    const order = await addOrder(store);
    await waitFor(() => expect(showAlert).toHaveBeenCalled());

    await act(() => services.notificationTray.tapAlert());

    expect(app.getPathname()).toBe(`/orders/${order.id}`);
  });

  test('a tap opens the record from a cold start, above Overview, and marks it read', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    const { data } = await listNotifications({ client: store.getClient('staff') });
    const services = createTestServices();
    const target = { pathname: `/orders/${order.id}`, notificationId: data.items[0]!.id };
    await services.notificationTray.showAlert({ title: 'New order', body: 'Ada Tools', target });
    services.notificationTray.tapAlert();

    const app = await renderApp({ store, role: 'staff', services });

    expect(await screen.findByText('Order SO-1001')).toBeVisible();
    await app.navigateBack();
    expect(app.getPathname()).toBe('/');
    await waitForBellCount(0);
  });

  test('an open chat suppresses only its own alerts', async () => {
    const store = await createTestStore();
    const customer = await addCustomer(store);
    const otherCustomer = await addCustomer(store, { name: 'Birch Works' });
    const { services, showAlert } = await launchWithPush(store, `/chats/${customer.id}`);

    await addCustomerMessage(store, customer, 'Is it in stock?');
    await addCustomerMessage(store, otherCustomer, 'When do you ship?');

    await waitFor(() => expect(showAlert).toHaveBeenCalled());
    expect(services.notificationTray.getAlerts()).toMatchObject([{ title: 'Birch Works' }]);
  });

  test('with permission denied, the bell counts a notification that shows no alert', async () => {
    const store = await createTestStore();
    const { services, showAlert } = await launchWithPush(store);
    services.pushGateway.setPermission('denied');

    await addOrder(store);
    await services.pushGateway.poll();

    await waitForBellCount(1);
    expect(showAlert).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test('is requested from the list, not at launch', async () => {
    const { services } = await renderApp({ store: await createTestStore() });
    await waitFor(() => expect(services.pushGateway.isRegistered()).toBe(true));
    expect(await services.pushGateway.getPermission()).toBe('undetermined');

    await pressControl(BELL_NAME);
    await pressControl('Allow alerts');

    expect(await services.pushGateway.getPermission()).toBe('granted');
    await waitFor(() => expect(screen.queryByText('Get alerts on this phone')).toBeNull());
  });

  test("a denial links to the system's settings until it is lifted there", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    const store = await createTestStore();
    const { services } = await renderApp({ store, path: '/notification-settings' });
    services.pushGateway.denyPrompt();
    await pressControl('Allow alerts');

    await pressControl('Open settings');
    await act(() => focusManager.setFocused(false));
    services.pushGateway.setPermission('granted');
    await act(() => focusManager.setFocused(true));

    expect(openSettings).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(screen.queryByText(/^Alerts are blocked/)).toBeNull());
  });
});

describe('settings', () => {
  test('each switch saves its own type', async () => {
    const store = await createTestStore();
    await renderApp({ store, path: '/notification-settings' });

    await pressControl('New orders');
    await pressControl('Low stock');

    await waitFor(async () => {
      const { data } = await getNotificationPreferences({ client: store.client });
      const disabledItems = data.items.filter(({ enabled }) => !enabled);
      expect(disabledItems).toMatchObject([{ type: 'new_order' }, { type: 'low_stock' }]);
    });
  });

  test('the main switch stops alerts and resumes them', async () => {
    const store = await createTestStore();
    const { services, showAlert } = await launchWithPush(store, '/notification-settings');

    await pressControl('Push notifications');
    await screen.findByText(/^You won't get alerts/);
    await addOrder(store);
    await pressControl('Push notifications');
    await screen.findByText(/^Alerts arrive right away/);
    await addOrder(store);

    await waitFor(() => expect(showAlert).toHaveBeenCalled());
    expect(services.notificationTray.getAlerts()).toMatchObject([{ title: 'New order SO-1002' }]);
  });

  test('a switch returns to its saved value when saving fails', async () => {
    const proxy = await startFaultProxy(await createTestStore());
    proxy.setFault('PATCH /api/notification-preferences', 500);
    await renderApp({ store: proxy.store, path: '/notification-settings' });

    await pressControl('Low stock');

    await screen.findByText(/try again/i);
    await waitFor(() => {
      // `toBeChecked` reads only iOS's switch.
      const { props } = screen.getByRole('switch', { name: 'Low stock' });
      expect(props.value ?? props.on).toBe(true);
    });
  });
});

describe('the widget', () => {
  async function launchWithOrder() {
    const store = await createTestStore();
    await addOrder(store);
    // The proxy forwards no socket, so only the trigger under test can refresh the widget.
    const proxy = await startFaultProxy(store);
    proxy.setFault('GET /socket.io/', 'holdRequest');
    const { services } = await renderApp({ store: proxy.store, path: '/account' });
    await waitFor(() => expect(services.homeWidget.getContent()?.headline).toBe('$11.00'));
    return { store, ...services };
  }

  test('refreshes on a push', async () => {
    const { store, homeWidget, pushGateway } = await launchWithOrder();
    const { id: orderId, number: orderNumber, total } = await addOrder(store);

    const order = { orderId, orderNumber, customerName: 'Ada Tools', total };
    await pushGateway.deliverNotification({ type: 'new_order', ...order });

    await waitFor(() => expect(homeWidget.getContent()?.headline).toBe('$22.00'));
    expect(homeWidget.getContent()?.detail).toBe('2 unpaid orders');
  });

  test('refreshes when the app returns to the foreground', async () => {
    const { store, homeWidget } = await launchWithOrder();
    await act(() => focusManager.setFocused(false));
    await addOrder(store);

    await act(() => focusManager.setFocused(true));

    await waitFor(() => expect(homeWidget.getContent()?.headline).toBe('$22.00'));
  });

  test('is cleared at once on sign-out', async () => {
    const { homeWidget } = await launchWithOrder();

    await pressControl('Sign out');
    await screen.findByLabelText('Store address');

    expect(homeWidget.getContent()?.headline).toBe('Signed out');
    expect(homeWidget.getContent(Infinity)?.headline).toBe('Signed out');
  });
});
