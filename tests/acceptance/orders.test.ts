import { screen, waitFor, within } from '@testing-library/react-native';

import { getOrder } from '@/api/generated';
import {
  addCustomer,
  addOrder,
  createTestStore,
  fillField,
  payOrder,
  pressControl,
  renderApp,
} from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';

function findOrderRow({ number }: { number: string }) {
  return screen.findByRole('button', { name: new RegExp(number) });
}

describe('order lists', () => {
  test('the Unpaid filter lists only the unpaid order, with its badge', async () => {
    const store = await createTestStore();
    const unpaidOrder = await addOrder(store);
    const paidOrder = await addOrder(store);
    await payOrder(store, paidOrder);
    await renderApp({ store, path: '/orders' });
    await findOrderRow(paidOrder);

    await pressControl(/^Unpaid/);

    await waitFor(() => expect(screen.getAllByRole('button', { name: /SO-/ })).toHaveLength(1));
    expect(within(await findOrderRow(unpaidOrder)).getByText('Unpaid')).toBeVisible();
  });

  test("the list behind Outstanding shows each order's amount due and their sum", async () => {
    const store = await createTestStore();
    const unpaidOrder = await addOrder(store);
    const partlyPaidOrder = await addOrder(store);
    await payOrder(store, partlyPaidOrder, 400);

    await renderApp({ store, path: '/sales?metric=outstanding&period=all' });

    expect(within(await findOrderRow(unpaidOrder)).getByText('$11.00')).toBeVisible();
    expect(within(await findOrderRow(partlyPaidOrder)).getByText('$7.00')).toBeVisible();
    expect(await screen.findByLabelText(/^All time, \$18\.00/)).toBeVisible();
  });

  test("a customer's list holds only that customer's orders", async () => {
    const store = await createTestStore();
    const customer = await addCustomer(store, { name: 'Birch & Stone' });
    const order = await addOrder(store, { customerId: customer.id });
    await addOrder(store);

    await renderApp({ store, path: `/sales?customerId=${customer.id}` });

    await findOrderRow(order);
    expect(screen.getAllByRole('button', { name: /SO-/ })).toHaveLength(1);
  });
});

describe('order detail', () => {
  test('a status change moves the stepper and joins the history', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    await renderApp({ store, role: 'staff', path: `/orders/${order.id}` });

    await pressControl('Change status');
    await pressControl(/^Processing/);

    expect(await screen.findByText('Moved to Processing')).toBeVisible();
    expect(screen.getByLabelText(/^Status: Processing/)).toBeVisible();
  });

  test('staff process and complete an order with one press each', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    await renderApp({ store, role: 'staff', path: `/orders/${order.id}` });

    await pressControl('Process order');
    await pressControl('Complete order');

    expect(await screen.findByLabelText(/^Status: Completed/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Reorder' })).toBeVisible();
  });

  test('cancelling a paid order first names the payment that it releases', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    await payOrder(store, order, 400);
    await renderApp({ store, path: `/orders/${order.id}` });

    await pressControl('Change status');
    await pressControl(/^Cancelled/);
    expect(await screen.findByText(/The \$4\.00 already paid becomes unapplied/)).toBeOnTheScreen();
    await pressControl('Cancel order');

    expect(await screen.findByLabelText(/^Status: Cancelled/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Change status' })).toBeNull();
  });

  test('a note joins the history', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    await renderApp({ store, path: `/orders/${order.id}` });

    await pressControl('Add note');
    await fillField('Note', 'Leave at the side gate');
    await pressControl('Save note');

    expect(await screen.findByText('Leave at the side gate')).toBeVisible();
  });

  test('staff are offered neither a payment nor a refund', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    await payOrder(store, order, 400);
    await renderApp({ store, role: 'staff', path: `/orders/${order.id}` });

    await screen.findByRole('button', { name: 'Change status' });
    expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();

    await pressControl('More actions');
    await screen.findByRole('button', { name: 'View invoice' });
    expect(screen.queryByRole('button', { name: 'Refund order' })).toBeNull();
  });

  test('a paid order says why it cannot be edited', async () => {
    const store = await createTestStore();
    const order = await addOrder(store);
    await payOrder(store, order);
    await renderApp({ store, path: `/orders/${order.id}` });

    await pressControl('More actions');

    expect(
      await screen.findByRole('button', { name: /^Edit order, It already has a payment/ }),
    ).toBeDisabled();
  });
});

test('an edit retried after a lost response names the earlier save, and keeps later changes', async () => {
  const store = await createTestStore();
  const { id } = await addOrder(store);
  const proxy = await startFaultProxy(store);
  await renderApp({ store: proxy.store, path: `/orders/${id}/edit` });
  await fillField('Quantity of Claw hammer', '3');
  proxy.setFault(`PUT /api/orders/${id}`, 'dropResponse');
  await pressControl('Save order');
  await screen.findByText(/^Can't reach your store/);
  proxy.clearFaults();

  await fillField('Quantity of Claw hammer', '4');
  await pressControl('Save order');
  expect(await screen.findByText(/your last save went through/)).toBeVisible();
  await pressControl('Save again');

  await screen.findByText('Order saved');
  const { data } = await getOrder({ client: store.client, path: { id } });
  expect(data).toMatchObject({ itemCount: 4, version: 3 });
});
