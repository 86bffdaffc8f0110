import { expect, test } from 'vitest';
import { createCompany } from '../../../tests/support/directory-factories.ts';
import { createCustomer, payOrder } from '../../../tests/support/factories.ts';
import { getPayment } from '../../../tests/support/ledger-factories.ts';
import { createStorefront, listItems } from '../../../tests/support/storefront-factories.ts';

test("a buyer is matched by e-mail in any letter case, and keeps the app's name and terms", async () => {
  const { store, syncOrder } = await createStorefront();
  const company = await createCompany(store, { paymentTermsDays: 10 });
  const customer = await createCustomer(store, { email: 'ada@example.com', companyId: company.id });

  const order = await syncOrder({ customer: { name: 'ada', email: 'ADA@Example.com' } });

  expect(order).toMatchObject({
    customerId: customer.id,
    customerName: 'Ada Tools',
    dueDate: '2026-10-30',
  });
});

test('the external id takes precedence over the e-mail address', async () => {
  const { store, syncOrder } = await createStorefront();
  const customer = await createCustomer(store, { email: 'ada@example.com' });
  await createCustomer(store, { email: 'birch@example.com' });
  await syncOrder({ customer: { externalId: 'c1', email: 'ada@example.com' } });

  const order = await syncOrder({
    externalId: '2',
    customer: { externalId: 'c1', email: 'birch@example.com' },
  });

  expect(order.customerId).toBe(customer.id);
});

test('parallel orders and the customer record of a new buyer create one customer', async () => {
  const { store, putOrder, putCustomer } = await createStorefront();

  await Promise.all([
    putCustomer(),
    ...['1', '2', '3', '4'].map((externalId) => putOrder({ externalId })),
  ]);

  expect(await listItems(store, 'customers')).toMatchObject([{ balance: 40_000 }]);
});

test('each order without an identified buyer gets its own hidden guest', async () => {
  const { store, syncOrder } = await createStorefront();

  const first = await syncOrder({ customer: null });
  const second = await syncOrder({ externalId: '2', customer: { name: 'Walk-in', email: '' } });

  expect([first.customer, second.customer]).toMatchObject([
    { name: 'Guest', isGuest: true },
    { name: 'Walk-in', isGuest: true },
  ]);
  expect(await listItems(store, 'customers')).toEqual([]);
});

test('an updated guest order keeps its guest', async () => {
  const { syncOrder } = await createStorefront();
  const { customerId } = await syncOrder({ customer: null });

  expect(await syncOrder({ customer: null, total: 9000 })).toMatchObject({
    customerId,
    total: 9000,
  });
});

test('a changed buyer takes over the order with its payments', async () => {
  const { store, syncOrder } = await createStorefront();
  await payOrder(store, await syncOrder({ customer: null, paidAmount: 6000 }), 4000);

  const { customerId, ...order } = await syncOrder({ paidAmount: 6000 });

  expect(order).toMatchObject({ customerName: 'Ada Tools', paymentStatus: 'paid' });
  expect(await listItems(store, 'payments')).toMatchObject([{ customerId }, { customerId }]);
});

test('a payment that is larger than the order stays with the previous buyer, unassigned', async () => {
  const { store, syncOrder } = await createStorefront();
  const payment = await payOrder(store, await syncOrder(), 25_000);

  const order = await syncOrder({ customer: { email: 'birch@example.com' } });

  expect(order.amountDue).toBe(10_000);
  expect(await getPayment(store, payment)).toMatchObject({
    customerName: 'Ada Tools',
    unapplied: 25_000,
  });
});
