import { screen, waitFor } from '@testing-library/react-native';

import { getInvoice, updateStoreSettings } from '@/api/generated';
import { fillField, payOrder, pressControl, renderApp } from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';
import { createTestAccount } from '@tests/support/financeFactories';

async function chooseMenuAction(name: RegExp) {
  await pressControl('More actions');
  await pressControl(name);
}

test('searching for an invoice number leads to the invoice', async () => {
  const { store, addOrder } = await createTestAccount();
  const order = await addOrder(6000);
  const app = await renderApp({ store, path: '/search' });

  await fillField('Search your store', 'inv 1001');
  await pressControl(/INV-1001/);

  await waitFor(() => expect(app.getPathname()).toBe(`/invoices/${order.invoiceId}`));
});

describe('corrections', () => {
  test('unassigning makes the invoice open again', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    await payOrder(store, order);
    await renderApp({ store, path: `/invoices/${order.invoiceId}` });

    await pressControl('Unassign $60.00 from INV-1001');
    await pressControl('Unassign payment');

    expect(await screen.findByText('Open')).toBeVisible();
    expect(screen.getByText('$60.00 unapplied')).toBeOnTheScreen();
  });

  test('voiding a payment as bounced marks its invoice as failed', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    const payment = await payOrder(store, order);
    const app = await renderApp({ store, path: `/payments/${payment.id}` });

    await chooseMenuAction(/^Void payment/);
    await pressControl(/^Bounced/);
    await pressControl('Void $60.00');

    expect(await screen.findByText('Voided')).toBeVisible();
    await app.navigateTo(`/invoices/${order.invoiceId}`);
    expect(await screen.findByText('Failed payment')).toBeVisible();
  });

  test('a payment without an open invoice can be refunded from its details', async () => {
    const { store, addPayment } = await createTestAccount();
    await addPayment(4000);
    await renderApp({ store, path: '/payments' });

    await pressControl(/^Ada Tools/);
    await pressControl('Payment details');
    await chooseMenuAction(/^Refund payment/);
    await pressControl('Refund $40.00');

    expect(await screen.findByText('$40.00 refunded')).toBeVisible();
  });

  test('money that no invoice can take is refunded from the assignment screen', async () => {
    const { store, addPayment } = await createTestAccount();
    const payment = await addPayment(4000);
    await renderApp({ store, path: `/payments/${payment.id}/assign` });

    await pressControl('Refund payment');
    await pressControl('Refund $40.00');

    expect(await screen.findByText('Refunded')).toBeVisible();
  });

  test('an order refund is limited to what was paid', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    await payOrder(store, order, 2000);
    await renderApp({ store, path: `/invoices/${order.invoiceId}` });

    await chooseMenuAction(/^Refund order/);
    await fillField('Amount', '20.01');
    await pressControl('Refund $20.01');

    expect(await screen.findByText('Enter $20.00 or less')).toBeVisible();
  });

  test('a refund that is repeated after a lost response counts once', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    await payOrder(store, order);
    const proxy = await startFaultProxy(store);
    await renderApp({ store: proxy.store, path: `/invoices/${order.invoiceId}` });
    await chooseMenuAction(/^Refund order/);
    await fillField('Amount', '25');
    proxy.setFault(`POST /api/orders/${order.id}/refunds`, 'dropResponse');
    await pressControl('Refund $25.00');
    await screen.findByText(/^Can't reach your store/);
    proxy.clearFaults();

    await pressControl('Refund $25.00');

    expect(await screen.findByText('Refund recorded')).toBeOnTheScreen();
    const { data } = await getInvoice({ client: store.client, path: { id: order.invoiceId } });
    expect(data.refundedTotal).toBe(2500);
  });

  test('a write-off keeps its reason and can be reversed', async () => {
    const { store, addOrder } = await createTestAccount();
    const order = await addOrder(6000);
    await renderApp({ store, path: `/invoices/${order.invoiceId}` });

    await chooseMenuAction(/^Write off/);
    await fillField('Reason (optional)', 'Out of business');
    await pressControl('Write off $60.00');
    await pressControl('Reverse the write-off of $60.00');
    await pressControl('Reverse write-off');

    expect(await screen.findByText('$60.00 write-off reversed')).toBeVisible();
    expect(screen.getByText('Out of business')).toBeVisible();
    expect(screen.getByText('Open')).toBeVisible();
  });

  test('staff see an invoice without any money action', async () => {
    const { store, addOrder, addPayment } = await createTestAccount();
    const order = await addOrder(6000);
    await payOrder(store, order, 1000);
    await addPayment(500);
    await renderApp({ store, role: 'staff', path: `/invoices/${order.invoiceId}` });

    expect(await screen.findByText('$5.00 unapplied')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Assign|Unassign|Record payment|More actions)/ }),
    ).toBeNull();
  });
});

describe('a reminder for an overdue invoice', () => {
  async function openReminder() {
    const { store, customerId, addOrder } = await createTestAccount();
    const order = await addOrder(6000, { dueInDays: -12 });
    await payOrder(store, order, 1000);
    const app = await renderApp({ store, path: `/invoices/${order.invoiceId}` });
    await pressControl('Send reminder');
    return { app, customerId };
  }

  test('opens the chat with a draft', async () => {
    const { app, customerId } = await openReminder();

    await pressControl(/^Write in chat/);

    await waitFor(() => expect(app.getPathname()).toBe(`/chats/${customerId}`));
    expect(await screen.findByDisplayValue(/INV-1001.*\$50\.00 is still unpaid/)).toBeVisible();
  });

  test('can go through the share sheet', async () => {
    const { app } = await openReminder();

    await pressControl(/^Share message/);

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/INV-1001.*\$50\.00 is still unpaid/),
    );
  });
});

describe('receivables', () => {
  test("a customer's row opens their aging and open invoices", async () => {
    const { store, addOrder } = await createTestAccount();
    await addOrder(6000, { dueInDays: -45 });
    await addOrder(1500);
    await renderApp({ store, path: '/receivables' });

    await pressControl('Ada Tools, owes $75.00, Up to 45 days late');

    expect(await screen.findByRole('button', { name: /INV-1001.*45 days late/ })).toBeVisible();
    expect(screen.getByText(/2 open invoices · \$60\.00.overdue/)).toBeVisible();
  });

  test("one reminder covers all of a customer's overdue invoices", async () => {
    const { store, customerId, addOrder } = await createTestAccount();
    await addOrder(6000, { dueInDays: -45 });
    await addOrder(2000, { dueInDays: -5 });
    await addOrder(1500);
    await updateStoreSettings({ client: store.client, body: { name: 'Harbor Supply Co.' } });
    const app = await renderApp({ store, path: `/receivables/${customerId}` });

    await pressControl('Send reminder');
    await pressControl(/^Share message/);

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('from Harbor Supply Co. $80.00 is overdue on 2 invoices.'),
    );
  });

  test('one tap starts a payment for a customer', async () => {
    const { store, addOrder } = await createTestAccount();
    await addOrder(6000);
    await renderApp({ store, path: '/receivables' });

    await pressControl('Record payment from Ada Tools');

    expect(await screen.findByRole('button', { name: 'Customer, Ada Tools' })).toBeVisible();
  });

  test('staff can call a customer but not record a payment', async () => {
    const { store, addOrder } = await createTestAccount({ phone: '(503) 555-0110' });
    await addOrder(6000);
    await renderApp({ store, role: 'staff', path: '/receivables' });

    expect(await screen.findByRole('button', { name: 'Call Ada Tools' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Record payment/ })).toBeNull();
  });
});
