import { screen, waitFor } from '@testing-library/react-native';

import { getInvoice, listPayments } from '@/api/generated';
import { fillField, payOrder, pickDate, pressControl, renderApp } from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';
import { createTestAccount } from '@tests/support/financeFactories';

function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}

describe('acceptance checks', () => {
  test('7. assigning 60.00 of 100.00 leaves the payment partially assigned and the invoice paid', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await addOrder(6000);
    await addPayment(10_000);
    await renderApp({ store, role: 'finance', path: '/payments' });

    await pressControl(/^Ada Tools.*Unassigned/);
    await fillField('Amount for INV-1001', '60.00');
    await pressControl('Assign $60.00');

    expect(await findRow(/Partially assigned, \$100\.00, \$40\.00 unapplied/)).toBeVisible();
    await pressControl('Invoices');
    expect(await findRow(/INV-1001.*, Paid, \$60\.00/)).toBeVisible();
  });

  test('8. assigning 50.00 is rejected when only 40.00 is unapplied', async () => {
    const { store, addOrder } = await createTestAccount();
    await payOrder(store, await addOrder(6000), 10_000);
    await addOrder(8000);
    await renderApp({ store, role: 'finance', path: '/payments' });

    await pressControl(/^Ada Tools.*Partially assigned/);
    await fillField('Amount for INV-1002', '50.00');

    expect(await screen.findByText('Only $40.00 of this payment is unapplied.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Assign $50.00' })).toBeDisabled();
  });

  test('9. the Invoices segment shows the invoices without leaving the tab', async () => {
    const { store, addOrder } = await createTestAccount();
    await payOrder(store, await addOrder(6000), 2000);
    const app = await renderApp({ store, path: '/payments' });

    await pressControl('Invoices');

    expect(await findRow(/^Ada Tools, INV-1001 · due .*\$60\.00, \$40\.00 due/)).toBeVisible();
    expect(app.getPathname()).toBe('/payments');
  });
});

describe('the Payments tab', () => {
  test('shows the totals, and filters to the payments left to assign', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await payOrder(store, await addOrder(6000));
    await addPayment(2500);
    await renderApp({ store, path: '/payments?filter=unassigned' });

    expect(await findRow(/^Unapplied, \$25\.00, 1 payment to assign/)).toBeVisible();
    expect(screen.getByLabelText(/^Applied, \$60\.00/)).toBeVisible();
    expect(await findRow(/Unassigned/)).toBeVisible();
    expect(screen.queryByText('Fully assigned')).toBeNull();
  });

  test('filters to overdue invoices', async () => {
    const { store, addOrder } = await createTestAccount();
    await addOrder(6000, { dueInDays: -12 });
    await addOrder(7000);
    await renderApp({ store, path: '/payments?view=invoices' });

    await pressControl('Overdue 1');

    expect(await findRow(/INV-1001.*12 days late/)).toBeVisible();
    expect(screen.queryByText(/INV-1002/)).toBeNull();
  });

  test('shows staff a payment without any action', async () => {
    const { store, addOrder } = await createTestAccount();
    await payOrder(store, await addOrder(6000), 10_000);
    await renderApp({ store, role: 'staff', path: '/payments' });
    await findRow(/Partially assigned/);
    expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();

    await pressControl(/Partially assigned/);

    expect(await screen.findByText('Assigned to')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Assign|Unassign|More actions)/ })).toBeNull();
  });
});

describe('assigning', () => {
  test('two taps from the list accept the proposal, oldest invoice first', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const newerOrder = await addOrder(90_000);
    await addOrder(42_000, { dueInDays: -12 });
    await addPayment(100_000);
    await renderApp({ store, path: '/payments' });

    await pressControl(/^Ada Tools/);
    await pressControl('Assign $1,000.00');

    expect(await findRow(/Fully assigned/)).toBeVisible();
    const { data } = await getInvoice({ client: store.client, path: { id: newerOrder.invoiceId } });
    expect(data.amountDue).toBe(32_000);
  });

  test('checking an invoice after clearing gives it what is left', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await addOrder(7000);
    await addOrder(9000);
    const payment = await addPayment(10_000);
    await renderApp({ store, path: `/payments/${payment.id}/assign` });

    await pressControl('Clear');
    await fillField('Amount for INV-1001', '25');
    await pressControl(/^INV-1002/);

    expect(screen.getByLabelText('Amount for INV-1002')).toHaveDisplayValue('75.00');
    expect(screen.getByText('$15.00 will remain due')).toBeVisible();
  });

  test("an amount above an invoice's balance is marked in its row", async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await addOrder(6000);
    const payment = await addPayment(10_000);
    await renderApp({ store, path: `/payments/${payment.id}/assign` });

    await fillField('Amount for INV-1001', '60.01');

    expect(await screen.findByText('Only $60.00 is due')).toBeVisible();
  });

  test('a cached proposal is replaced by the current one', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const order = await addOrder(6000);
    const payment = await addPayment(10_000);
    const app = await renderApp({ store, path: `/payments/${payment.id}/assign` });
    await findRow(/^Assign \$60\.00/);
    await app.navigateBack();
    await addOrder(1500);
    await app.navigateTo(`/payments/new?invoiceId=${order.invoiceId}`);
    await fillField('Amount', '50');
    await pressControl('Save payment');
    await screen.findByText('Payment recorded');

    await app.navigateTo(`/payments/${payment.id}/assign`);

    expect(await findRow(/^Assign \$25\.00/)).toBeEnabled();
  });

  test('a refetched proposal adds nothing to amounts that the user has edited', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await addOrder(6000);
    const payment = await addPayment(10_000);
    await renderApp({ store, path: `/payments/${payment.id}/assign` });
    await fillField('Amount for INV-1001', '25');

    await addOrder(1500);

    expect(await screen.findByLabelText('Amount for INV-1002')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Assign $25.00' })).toBeEnabled();
  });

  test('is disabled offline', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    await addOrder(6000);
    const payment = await addPayment(6000);
    const app = await renderApp({ store, path: `/payments/${payment.id}/assign` });
    await findRow(/^Assign \$60\.00/);

    await app.setConnected(false);

    expect(await screen.findByText("You're offline. Reconnect to assign payments.")).toBeVisible();
    expect(await findRow(/^Assign \$60\.00/)).toBeDisabled();
  });

  test("an invoice offers its customer's unapplied money", async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const order = await addOrder(6000);
    await addPayment(10_000);
    await renderApp({ store, path: `/invoices/${order.invoiceId}` });

    await pressControl('Assign $60.00 to INV-1001');

    expect(await screen.findByText('Paid')).toBeVisible();
  });
});

describe('recording a payment', () => {
  test('from the tab leads to its assignment', async () => {
    const { store, addOrder } = await createTestAccount();
    await addOrder(6000);
    await renderApp({ store, path: '/payments?view=invoices' });

    await pressControl('Record payment');
    await pressControl(/^Customer, /);
    await pressControl(/^Ada Tools/);
    await screen.findByText('Owes $60.00 on 1 invoice');
    await fillField('Amount', '45.50');
    await pickDate(/^Date received/, '2025-03-10');
    await pressControl('Check');
    await fillField('Reference (optional)', '2291');
    await pressControl('Save payment');

    expect(await findRow(/^Assign \$45\.50/)).toBeVisible();
    expect((await listPayments({ client: store.client })).data.items).toMatchObject([
      { amount: 4550, method: 'Check', reference: '2291', receivedAt: '2025-03-10T17:00:00.000Z' },
    ]);
  });

  test('from an invoice pays it and keeps the excess unapplied', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    await renderApp({ store, path: `/invoices/${order.invoiceId}` });

    await pressControl('Record payment');
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('60.00');
    await fillField('Amount', '100');
    await pressControl('Save payment');

    expect(await screen.findByText('Payment recorded, with $40.00 unapplied')).toBeOnTheScreen();
    expect(await screen.findByText('Paid')).toBeVisible();
  });

  test('needs a customer, an amount and a date that is not in the future', async () => {
    const { store } = await createTestAccount();
    await renderApp({ store, path: '/payments/new' });

    await pickDate(/^Date received/, '2999-01-01');
    await pressControl('Save payment');

    expect(await screen.findByRole('alert', { name: 'Choose a customer' })).toBeVisible();
    expect(screen.getByText('Enter an amount')).toBeVisible();
    expect(screen.getByText('Choose today or an earlier date')).toBeVisible();
  });

  test('saved again after a lost response creates one payment', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    const proxy = await startFaultProxy(store);
    const app = await renderApp({ store: proxy.store, path: `/invoices/${order.invoiceId}` });
    await pressControl('Record payment');
    proxy.setFault('POST /api/payments', 'dropResponse');
    await pressControl('Save payment');
    await screen.findByText(/\$0\.00.due/);
    proxy.clearFaults();

    await pressControl('Save payment');

    await waitFor(() => expect(app.getPathname()).toBe(`/invoices/${order.invoiceId}`));
    expect((await listPayments({ client: store.client })).data.items).toHaveLength(1);
  });

  test('closed after a lost response warns that it may be recorded', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    const proxy = await startFaultProxy(store);
    await renderApp({ store: proxy.store, path: `/invoices/${order.invoiceId}` });
    await pressControl('Record payment');
    await fillField('Amount', '20');
    proxy.setFault('POST /api/payments', 'dropResponse');
    await pressControl('Save payment');
    await screen.findByText(/^Can't reach your store/);

    await pressControl('Close');

    expect(screen.getByText(/^It may already be recorded/)).toBeOnTheScreen();
  });

  test('closed after a rejection says that it was not saved', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    await renderApp({ store, role: 'finance', path: `/invoices/${order.invoiceId}` });
    await pressControl('Record payment');
    await fillField('Reference (optional)', 'NUL \0');
    await pressControl('Save payment');
    await screen.findByRole('alert');

    await pressControl('Close');

    expect(screen.getByText("What you entered hasn't been saved.")).toBeOnTheScreen();
  });

  test('is not open to staff', async () => {
    const { store } = await createTestAccount();
    await renderApp({ store, role: 'staff', path: '/payments/new' });

    expect(await screen.findByText("Your role can't do this")).toBeVisible();
  });
});
