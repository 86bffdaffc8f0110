import { listInvoices, listPayments, listReceivables } from '@/api/generated';
import { createTestStore, payOrder, test, type TestStore } from '@tests/support/browser';
import { createTestAccount } from '@tests/support/financeFactories';

async function findPaymentId({ client }: TestStore, reference: string) {
  const { data } = await listPayments({ client });
  return data.items.find((payment) => payment.reference === reference)!.id;
}

test('payment list and assignment', async ({ app, page }) => {
  await app.captureStates('payments', '/payments');
  await app.checkAccessibility();

  await page.getByRole('button', { name: /^Ada Tools.*Unassigned/ }).click();
  await app.capture('payment-assign');
  await app.checkAccessibility();
  await page
    .getByLabel(/^Amount for/)
    .first()
    .fill('9000');
  await app.capture('payment-assign-invalid');
});

test('recording a payment', async ({ app, page }) => {
  await app.open('/payments/new');
  await app.capture('payment-new');
  await page.getByRole('button', { name: 'Save payment' }).click();
  await app.capture('payment-new-invalid');
  await app.checkAccessibility();
});

test('payment detail and corrections', async ({ app, page, store }) => {
  await app.captureStates('payment-detail', `/payments/${await findPaymentId(store, '2291')}`);
  await app.checkAccessibility();

  await page.getByRole('button', { name: 'More actions' }).click();
  await app.capture('payment-menu');
  await page.getByRole('button', { name: /^Void payment/ }).click();
  await app.capture('payment-void');
  await app.checkAccessibility();

  await app.open(`/payments/${await findPaymentId(store, '1048')}`);
  await app.capture('payment-voided');
});

test('invoice list', async ({ app }) => {
  await app.captureStates('invoices', '/payments?view=invoices');
  await app.checkAccessibility();
  await app.open('/payments?view=invoices&filter=overdue');
  await app.capture('invoices-overdue');
});

test('invoice detail and corrections', async ({ app, page, store }) => {
  const { data } = await listInvoices({ client: store.client, query: { filter: 'overdue' } });
  const invoice = data.items.find(({ amountDue, total }) => amountDue < total)!;
  await app.open(`/invoices/${invoice.id}`);
  await app.capture('invoice-detail', { height: 1100 });
  await app.checkAccessibility();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /^Write off/ }).click();
  await app.capture('invoice-write-off');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Send reminder' }).click();
  await app.capture('invoice-reminder');

  await app.open(`/payments/new?invoiceId=${invoice.id}`);
  await app.capture('invoice-payment');
  await app.open(`/invoices/${invoice.id}`, { role: 'staff' });
  await app.capture('invoice-staff');
});

test('receivables', async ({ app, store }) => {
  await app.captureStates('receivables', '/receivables');
  await app.checkAccessibility();

  const { data } = await listReceivables({ client: store.client });
  const { customer } = data.items.find((item) => item.customer.name === 'Ada Tools')!;
  await app.open(`/receivables/${customer.id}`);
  await app.capture('receivable-detail', { height: 1100 });
  await app.checkAccessibility();
});

test('empty payment, invoice and receivable lists', async ({ app }) => {
  const store = await createTestStore();
  const routes = {
    payments: '/payments',
    invoices: '/payments?view=invoices',
    receivables: '/receivables',
  };
  for (const [name, route] of Object.entries(routes)) {
    await app.open(route, { store });
    await app.capture(`${name}-empty`);
  }
});

test('long names and large amounts', async ({ app }) => {
  const { store, customerId, addOrder } = await createTestAccount({
    name: 'Northwestern Consolidated Shipbuilding and Dry Dock Holdings',
    phone: '(503) 555-0110',
  });
  const payment = await payOrder(store, await addOrder(234_567_890), 1_234_567_890);
  const overdueOrder = await addOrder(1_234_567_890, { dueInDays: -120 });
  await addOrder(4500);

  const routes = {
    payments: '/payments',
    assign: `/payments/${payment.id}/assign`,
    payment: `/payments/${payment.id}`,
    invoices: '/payments?view=invoices',
    invoice: `/invoices/${overdueOrder.invoiceId}`,
    receivables: '/receivables',
    receivable: `/receivables/${customerId}`,
  };
  for (const [name, route] of Object.entries(routes)) {
    await app.open(route, { store });
    await app.capture(`large-${name}`, { height: 1000 });
  }
});
