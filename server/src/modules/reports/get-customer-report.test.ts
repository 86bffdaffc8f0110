import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  changeOrderStatus,
  createCustomer,
  createOrder,
  payOrder,
} from '../../../tests/support/factories.ts';
import { createOrderAt, getReport } from '../../../tests/support/report-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { getPeriodRange, PERIODS } from '../../calendar/periods.ts';

async function getCounts(store: TestStore, period: string, referenceDate?: string) {
  const report = await getReport(store, 'customers', period, referenceDate);
  return { new: report.newCustomerCount, returning: report.returningCustomerCount };
}

test('customers are ranked by total sales', async () => {
  const store = await createTestStore();
  const ada = await createCustomer(store, { name: 'Ada Tools' });
  const birch = await createCustomer(store, { name: 'Birch & Stone' });
  await createOrder(store, { customerId: ada.id, subtotal: 1500 });
  await createOrder(store, { customerId: birch.id });
  await payOrder(store, await createOrder(store, { customerId: birch.id }));

  expect((await getReport(store, 'customers', 'month')).items).toEqual([
    { id: birch.id, name: 'Birch & Stone', orderCount: 2, totalSales: 2200, outstanding: 1100 },
    { id: ada.id, name: 'Ada Tools', orderCount: 1, totalSales: 1650, outstanding: 1650 },
  ]);
});

test('a customer is new in the period of their first order, and returning in later ones', async () => {
  const store = await createTestStore();
  const { customerId } = await createOrderAt(store, '2026-09-10T15:00Z');
  await createOrder(store, { customerId });

  expect(await getCounts(store, 'month', '2026-09-01')).toEqual({ new: 1, returning: 0 });
  expect(await getCounts(store, 'month')).toEqual({ new: 0, returning: 1 });
  expect(await getCounts(store, 'year')).toEqual({ new: 1, returning: 0 });
});

test('cancelling the first order makes the next one the first', async () => {
  const store = await createTestStore();
  const firstOrder = await createOrderAt(store, '2026-09-10T15:00Z');
  await createOrder(store, { customerId: firstOrder.customerId });

  await changeOrderStatus(store, firstOrder, 'cancelled');

  expect(await getCounts(store, 'month')).toEqual({ new: 1, returning: 0 });
  expect(await getReport(store, 'customers', 'month', '2026-09-01')).toMatchObject({
    customerCount: 0,
    items: [],
  });
});

test("simultaneous cancellations of a customer's orders remove the customer once", async () => {
  const store = await createTestStore();
  const { id: customerId } = await createCustomer(store);
  const orders = [];
  for (const day of [11, 12, 13, 14, 15]) {
    orders.push(await createOrderAt(store, `2026-10-${day}T15:00Z`, { customerId }));
  }

  await Promise.all(orders.map((order) => changeOrderStatus(store, order, 'cancelled')));

  expect(await getCounts(store, 'month')).toEqual({ new: 0, returning: 0 });
});

test('the counts match a recount after orders and cancellations in any date order', async () => {
  const dates = ['2025-12-31', '2026-01-01', '2026-01-05', '2026-02-01', '2026-04-01'];
  const sale = fc.record({
    customerIndex: fc.nat(2),
    date: fc.constantFrom(...dates),
    isCancelled: fc.boolean(),
  });

  const property = fc.property(fc.array(sale, { minLength: 8, maxLength: 12 }), async (sales) => {
    const store = await createTestStore();
    const customers = await Promise.all([0, 1, 2].map(() => createCustomer(store)));
    const ordersToCancel = [];
    for (const { customerIndex, date, isCancelled } of sales) {
      const customerId = customers[customerIndex].id;
      const order = await createOrderAt(store, `${date}T15:00Z`, { customerId });
      if (isCancelled) ordersToCancel.push(order);
    }
    for (const order of ordersToCancel) await changeOrderStatus(store, order, 'cancelled');

    const findBuyers = (matchesDate: (date: string) => boolean) =>
      new Set(
        sales
          .filter(({ date, isCancelled }) => !isCancelled && matchesDate(date))
          .map(({ customerIndex }) => customerIndex),
      );
    for (const period of PERIODS) {
      for (const referenceDate of dates) {
        const { from, to } = getPeriodRange(period, referenceDate);
        const buyers = findBuyers((date) => from <= date && date <= to);
        const earlierBuyers = findBuyers((date) => date < from);
        expect(await getCounts(store, period, referenceDate)).toEqual({
          new: buyers.difference(earlierBuyers).size,
          returning: buyers.intersection(earlierBuyers).size,
        });
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 4 });
});
