import { describe, expect, test } from 'vitest';
import {
  changeOrderStatus,
  createOrder,
  createPayment,
  getMetrics,
  getOrder,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import {
  getPaymentTotals,
  requestVoid,
  requestWriteOff,
} from '../../../tests/support/ledger-factories.ts';
import {
  createStorefront,
  listItems,
  listPaymentAmounts,
} from '../../../tests/support/storefront-factories.ts';

describe("an order's paidAmount", () => {
  test('creates one applied payment, and no second one on an update', async () => {
    const { store, syncOrder } = await createStorefront();
    const paid = { paidAmount: 10_000, paidAt: '2026-10-20T15:30:00.000Z', paymentMethod: 'Card' };
    await syncOrder(paid);

    const order = await syncOrder({ ...paid, status: 'completed' });

    expect(order.paymentStatus).toBe('paid');
    expect(await listItems(store, 'payments')).toMatchObject([
      { amount: 10_000, assignment: 'full', method: 'Card', receivedAt: paid.paidAt },
    ]);
  });

  test.each([
    [10_000, [10_000]],
    [3000, [3000, 7000]],
  ])(
    'adds only what finance has not recorded, after %i in the app',
    async (amount, expectedAmounts) => {
      const { store, syncOrder } = await createStorefront();
      await payOrder(store, await syncOrder(), amount);

      await syncOrder({ paidAmount: 10_000 });

      expect(await listPaymentAmounts(store)).toEqual(expectedAmounts);
    },
  );

  test('adds nothing to an order that was paid and then cancelled in the app', async () => {
    const { store, syncOrder } = await createStorefront();
    const order = await syncOrder();
    await payOrder(store, order);
    await changeOrderStatus(store, order, 'cancelled');

    await syncOrder({ paidAmount: 10_000 });

    expect(await listPaymentAmounts(store)).toEqual([10_000]);
  });

  test('does not restore a payment that finance voided', async () => {
    const { store, syncOrder } = await createStorefront();
    await syncOrder({ paidAmount: 10_000 });
    await requestVoid(store, (await listItems(store, 'payments'))[0], 'Bounced');

    const order = await syncOrder({ paidAmount: 10_000, status: 'completed' });

    expect(order).toMatchObject({ paymentStatus: 'failed', amountDue: 10_000 });
  });

  test('reverses a write-off as far as the buyer pays after all', async () => {
    const { store, syncOrder } = await createStorefront();
    await requestWriteOff(store, await syncOrder(), 10_000);

    expect(await syncOrder({ paidAmount: 6000 })).toMatchObject({
      appliedTotal: 6000,
      writtenOffTotal: 4000,
    });
  });
});

describe('a changed total', () => {
  test('that is lower reverses the excess allocation', async () => {
    const { store, syncOrder } = await createStorefront();
    await syncOrder({ paidAmount: 10_000 });

    await syncOrder({ total: 8000, paidAmount: 10_000 });

    expect(await getMetrics(store)).toMatchObject({ totalSales: 8000, paid: 8000, outstanding: 0 });
    expect((await getPaymentTotals(store)).unapplied).toBe(2000);
  });

  test('that is lower reduces a write-off before an allocation', async () => {
    const { store, syncOrder } = await createStorefront();
    await requestWriteOff(store, await syncOrder({ paidAmount: 7000 }), 3000);

    expect(await syncOrder({ total: 8000, paidAmount: 7000 })).toMatchObject({
      appliedTotal: 7000,
      writtenOffTotal: 1000,
    });
  });

  test('that is higher uses the surplus first, then adds a payment for the rest', async () => {
    const { store, syncOrder } = await createStorefront();
    await syncOrder({ total: 8000, paidAmount: 10_000 });

    const order = await syncOrder({ total: 12_000, paidAmount: 12_000 });

    expect(order.amountDue).toBe(0);
    expect(await listPaymentAmounts(store)).toEqual([2000, 10_000]);
  });
});

describe('a payment record', () => {
  test('pays its order once, and an overpayment stays unapplied', async () => {
    const { store, syncOrder, putPayment } = await createStorefront();
    await syncOrder();

    const first = await readBody(putPayment({ amount: 12_000 }));
    const repeated = await readBody(putPayment({ amount: 12_000 }));

    expect([first, repeated]).toEqual([
      { outcome: 'created', id: first.id },
      { outcome: 'unchanged', id: first.id },
    ]);
    expect(await listItems(store, 'payments')).toMatchObject([
      { appliedTotal: 10_000, unapplied: 2000 },
    ]);
  });

  test('after the paid order only completes the details of its payment', async () => {
    const { store, syncOrder, putPayment } = await createStorefront();
    await syncOrder({ paidAmount: 10_000 });
    const details = { method: 'Card', reference: 'ch_1', receivedAt: '2026-10-21T14:00:00.000Z' };

    expect((await putPayment(details)).body.outcome).toBe('updated');
    expect(await listItems(store, 'payments')).toMatchObject([{ amount: 10_000, ...details }]);
  });

  test('in parallel with the paid order counts the money once', async () => {
    const { store, syncOrder, putPayment } = await createStorefront();
    await syncOrder();

    await Promise.all([
      readBody(putPayment()),
      syncOrder({ paidAmount: 10_000 }),
      readBody(putPayment()),
    ]);

    expect(await listPaymentAmounts(store)).toEqual([10_000]);
  });

  test('counts only beyond the installments that make up a paid order', async () => {
    const { store, syncOrder, putPayment } = await createStorefront();
    await syncOrder({ paidAmount: 10_000 });

    for (const amount of [6000, 4000, 500])
      await readBody(putPayment({ externalId: amount, amount }));

    expect(await listPaymentAmounts(store)).toEqual([500, 10_000]);
  });

  test.each([
    ['repeats a full payment', 10_000, 10_000, [10_000]],
    ['complements a deposit', 5000, 5000, [5000, 5000]],
  ])(
    'that %s from the app leaves the order paid once',
    async (_case, appAmount, amount, expectedAmounts) => {
      const { store, syncOrder, putPayment } = await createStorefront();
      await payOrder(store, await syncOrder(), appAmount);

      await readBody(putPayment({ amount }));

      expect(await listPaymentAmounts(store)).toEqual(expectedAmounts);
    },
  );

  test("can name one of the app's orders by its number", async () => {
    const { store, putPayment } = await createStorefront();
    const order = await createOrder(store);

    await putPayment({ orderExternalId: null, orderNumber: order.number, amount: order.total });

    expect((await getOrder(store, order)).paymentStatus).toBe('paid');
  });

  test.each([
    ['the same date', {}, [10_000]],
    ['the same reference', { reference: 'ch_1', receivedAt: '2026-10-21T14:00:00Z' }, [10_000]],
    ['neither', { receivedAt: '2026-10-21T14:00:00Z' }, [10_000, 10_000]],
  ])(
    "without an order is compared with the payer's paid order, sharing %s",
    async (_case, fields, expectedAmounts) => {
      const { store, syncOrder, putPayment } = await createStorefront();
      await syncOrder({ paidAmount: 10_000, paymentReference: 'ch_1' });

      await readBody(
        putPayment({ orderExternalId: null, customer: { email: 'ada@example.com' }, ...fields }),
      );

      expect(await listPaymentAmounts(store)).toEqual(expectedAmounts);
    },
  );

  test.each([
    ['another amount', { amount: 9000 }, 'id_conflict'],
    ['another order', { orderExternalId: '2' }, 'id_conflict'],
    ['an unknown order', { externalId: '2', orderExternalId: '3' }, 'not_found'],
    [
      'an ambiguous order number',
      { externalId: '2', orderExternalId: null, orderNumber: '#5001' },
      'invalid_input',
    ],
    ['neither order nor payer', { externalId: '2', orderExternalId: null }, 'invalid_input'],
    ['another currency', { externalId: '2', currency: 'EUR' }, 'currency_mismatch'],
  ])('with %s is rejected', async (_case, fields, code) => {
    const { store, syncOrder, putPayment } = await createStorefront();
    await syncOrder();
    await syncOrder({ externalId: '2' });
    await putPayment();

    expect((await putPayment(fields)).body.code).toBe(code);
    expect(await listPaymentAmounts(store)).toEqual([10_000]);
  });
});

describe('a payment record for the amount of a deposit from the app', () => {
  const receivedAt = '2026-10-21T14:00:00Z';

  async function createStorefrontWithDeposit(reference?: string) {
    const storefront = await createStorefront();
    const { customerId, invoiceId } = await storefront.syncOrder();
    const deposit = { customerId, invoiceId, amount: 3000, reference, receivedAt };
    await createPayment(storefront.store, deposit);
    return storefront;
  }

  test.each([
    ['is that deposit if it has the same reference', 'ch_1', { reference: 'ch_1' }, [3000]],
    [
      'is that deposit if it has the same date',
      undefined,
      { reference: 'ch_1', receivedAt },
      [3000],
    ],
    [
      'is new money if the references differ',
      'ch_1',
      { reference: 'ch_2', receivedAt },
      [3000, 3000],
    ],
  ])('%s', async (_case, reference, fields, expectedAmounts) => {
    const { store, putPayment } = await createStorefrontWithDeposit(reference);

    await readBody(putPayment({ amount: 3000, ...fields }));

    expect(await listPaymentAmounts(store)).toEqual(expectedAmounts);
  });

  test('is new money once another record has matched the deposit', async () => {
    const { store, putPayment } = await createStorefrontWithDeposit();

    await readBody(putPayment({ externalId: '1', amount: 3000, receivedAt }));
    await readBody(putPayment({ externalId: '2', amount: 3000, receivedAt }));

    expect(await listPaymentAmounts(store)).toEqual([3000, 3000]);
  });
});
