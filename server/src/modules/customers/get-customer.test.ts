import { expect, it } from 'vitest';
import {
  changeOrderStatus,
  createCustomer,
  createOrder,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createQuote } from '../../../tests/support/quote-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

it('sums what the customer spent and owes, without cancelled orders', async () => {
  const store = await createTestStore({ taxPercent: 10 });
  const { id: customerId } = await createCustomer(store);
  await payOrder(store, await createOrder(store, { customerId, subtotal: 1000 }), 400);
  await createOrder(store, { customerId, subtotal: 2000 });
  await changeOrderStatus(store, await createOrder(store, { customerId }), 'cancelled');
  await createOrder(store);

  const customer = await readBody(store.staff.get(`/api/customers/${customerId}`));

  expect(customer).toMatchObject({ orderCount: 2, totalSpent: 3300, balance: 2900 });
});

it('includes the last five quotes and orders, newest first', async () => {
  const store = await createTestStore();
  const { id: customerId } = await createCustomer(store);
  for (let day = 1; day <= 6; day++) {
    store.setNow(`2026-10-0${day}T15:00:00Z`);
    await Promise.all([createQuote(store, { customerId }), createOrder(store, { customerId })]);
  }

  const customer = await readBody(store.staff.get(`/api/customers/${customerId}`));

  const expectedDigits = [1006, 1005, 1004, 1003, 1002];
  expect(customer).toMatchObject({
    recentQuotes: expectedDigits.map((digits) => ({ number: `Q-${digits}` })),
    recentOrders: expectedDigits.map((digits) => ({ number: `SO-${digits}` })),
  });
});

it("answers 404 for another store's customer", async () => {
  const { owner } = await createTestStore();
  const customer = await createCustomer(await createTestStore());

  expect((await owner.get(`/api/customers/${customer.id}`)).status).toBe(404);
});
