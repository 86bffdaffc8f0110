import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getMetrics, getOrder, payOrder, readBody } from '../../../tests/support/factories.ts';
import { getPaymentTotals, requestOrderRefund } from '../../../tests/support/ledger-factories.ts';
import { createStorefront, listItems } from '../../../tests/support/storefront-factories.ts';

test('a refund record credits the order once, and dates the money by refundedAt', async () => {
  const { store, syncOrder, putRefund } = await createStorefront();
  await syncOrder({ createdAt: '2026-09-10T15:00:00Z', paidAmount: 10_000 });

  const results = [
    await readBody(putRefund({ amount: 3000 })),
    await readBody(putRefund({ amount: 3000 })),
  ];

  expect(results).toMatchObject([{ outcome: 'created' }, { outcome: 'unchanged' }]);
  expect(await getMetrics(store)).toMatchObject({ totalSales: 7000, paid: 7000, outstanding: 0 });
  const report = await readBody(
    store.owner.get('/api/reports/sales?period=day&referenceDate=2026-10-20'),
  );
  expect(report.moneyRefunded).toBe(3000);
});

test('an order that arrives fully refunded shows Refunded', async () => {
  const { syncOrder } = await createStorefront();

  const order = await syncOrder({ paidAmount: 10_000, refundedAmount: 10_000 });

  expect(order.displayedPaymentStatus).toBe('refunded');
});

test('a refund that finance recorded in the app is not repeated', async () => {
  const { store, syncOrder, putRefund } = await createStorefront();
  await readBody(requestOrderRefund(store, await syncOrder({ paidAmount: 10_000 }), 3000));

  await readBody(putRefund({ amount: 3000 }));

  expect((await syncOrder({ paidAmount: 10_000, refundedAmount: 3000 })).refundedTotal).toBe(3000);
});

test.each([
  ['a lower total', { total: 8000 }, 2000, 8000],
  ['a cancellation', { status: 'cancelled' }, 10_000, 0],
])(
  'a refund of the money that %s released does not lower sales again',
  async (_case, change, amount, totalSales) => {
    const { store, syncOrder, putRefund } = await createStorefront();
    await payOrder(store, await syncOrder({ paidAmount: 4000 }), 6000);
    await syncOrder(change);

    await readBody(putRefund({ amount }));

    expect(await getMetrics(store)).toMatchObject({ totalSales, outstanding: 0 });
    expect((await getPaymentTotals(store)).unapplied).toBe(0);
  },
);

test("a refund leaves the rest of a customer's larger payment alone", async () => {
  const { store, syncOrder, putRefund } = await createStorefront();
  await payOrder(store, await syncOrder(), 25_000);

  await readBody(putRefund({ amount: 3000 }));

  expect(await listItems(store, 'payments')).toMatchObject([
    { appliedTotal: 7000, unapplied: 15_000 },
  ]);
});

test('a refund that arrives before its payment is rejected, and succeeds on a retry', async () => {
  const { syncOrder, putPayment, putRefund } = await createStorefront();
  await syncOrder();

  expect(await putRefund()).toMatchObject({ status: 409, body: { code: 'exceeds_applied' } });
  await putPayment();
  expect((await putRefund()).body.outcome).toBe('created');
});

test('a total below the refunded amount is rejected', async () => {
  const { syncOrder, putOrder } = await createStorefront();
  await syncOrder({ paidAmount: 10_000, refundedAmount: 6000 });

  const response = await putOrder({ total: 4000, paidAmount: 10_000, refundedAmount: 6000 });

  expect(response.body.fieldErrors).toEqual({
    total: 'total=4000 is less than refundedTotal=6000',
  });
});

test('running totals and records give the same balance in every delivery order', async () => {
  const { store, syncOrder, putOrder, putPayment, putRefund } = await createStorefront();
  let orderCount = 0;

  async function checkDeliveryOrder(indexes: number[]) {
    const externalId = String(++orderCount);
    const buildRecord = (amount: number) => ({
      externalId: `${externalId}-${amount}`,
      orderExternalId: externalId,
      amount,
    });
    const buildVersion = (hour: number, paidAmount: number, refundedAmount: number) => ({
      externalId,
      updatedAt: `2026-10-20T${hour}:00:00Z`,
      paidAmount,
      refundedAmount,
    });
    const deliveries = [
      () => putOrder(buildVersion(16, 6000, 0)),
      () => putOrder(buildVersion(17, 10_000, 1000)),
      () => putOrder(buildVersion(18, 10_000, 7500)),
      () => putPayment(buildRecord(6000)),
      () => putPayment(buildRecord(4000)),
      () => putRefund(buildRecord(1000)),
      () => putRefund(buildRecord(6500)),
    ];
    const order = await syncOrder({ externalId });

    for (const index of [...indexes, ...indexes]) await deliveries[index]?.();

    expect(await getOrder(store, order)).toMatchObject({ appliedTotal: 2500, refundedTotal: 7500 });
    expect((await getPaymentTotals(store)).unapplied).toBe(0);
  }

  const permutations = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 });
  await fc.assert(fc.property(permutations, checkDeliveryOrder), { seed: 8, numRuns: 12 });
});
