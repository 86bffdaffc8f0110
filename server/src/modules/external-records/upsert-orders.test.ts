import { describe, expect, test } from 'vitest';
import { createStockedProduct, getProduct } from '../../../tests/support/directory-factories.ts';
import {
  changeOrderStatus,
  createProduct,
  getMetrics,
  getOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { getPaymentTotals } from '../../../tests/support/ledger-factories.ts';
import {
  createStorefront,
  listItems,
  listOwnerNotifications,
  listPaymentAmounts,
} from '../../../tests/support/storefront-factories.ts';

const EARLIER = '2026-10-20T16:00:00Z';
const LATER = '2026-10-20T17:00:00Z';

describe('a new order', () => {
  test('keeps its number, date and tax-inclusive totals, and gets an invoice', async () => {
    const { store, syncOrder } = await createStorefront();

    const order = await syncOrder({
      discountAmount: 1000,
      shippingAmount: 500,
      tax: 1517,
      total: 9500,
    });

    expect(order).toMatchObject({
      number: '#5001',
      createdAt: '2026-10-20T15:00:00.000Z',
      source: 'storefront',
      status: 'processing',
      itemCount: 2,
      subtotal: 10_000,
      tax: 1517,
      total: 9500,
      invoiceNumber: 'INV-1001',
      dueDate: '2026-11-19',
      isEditable: false,
    });
    expect(await getMetrics(store)).toMatchObject({
      grossSales: 10_500,
      totalSales: 9500,
      outstanding: 9500,
    });
  });

  test('links a known SKU in any letter case, and moves no stock', async () => {
    const { store, syncOrder } = await createStorefront();
    const product = await createStockedProduct(store, 20, { sku: 'drl-18v' });

    await changeOrderStatus(store, await syncOrder(), 'completed');

    expect(await getProduct(store, product)).toMatchObject({ available: 20, unitsSold: 2 });
  });

  test('accepts lines without a SKU or a known product, above the quantity limit of the editor', async () => {
    const { syncOrder } = await createStorefront();

    const order = await syncOrder({
      lines: [
        { name: 'Gift card', quantity: 1, unitPrice: 0 },
        { sku: 'SCR-1', name: 'Screw', quantity: 10_000, unitPrice: 1 },
      ],
    });

    expect(order.lines).toMatchObject([
      { productId: null, productName: 'Gift card', sku: '' },
      { productId: null, sku: 'SCR-1', lineTotal: 10_000 },
    ]);
  });

  test('notifies once, however often it changes', async () => {
    const { store, syncOrder } = await createStorefront();

    const order = await syncOrder();
    await syncOrder({ status: 'completed' });

    expect(await listOwnerNotifications(store)).toEqual([
      {
        type: 'new_order',
        orderId: order.id,
        orderNumber: '#5001',
        customerName: 'Ada Tools',
        total: 10_000,
      },
    ]);
  });

  test('may have an external id that another store uses, with URL characters in it', async () => {
    const storefronts = [await createStorefront(), await createStorefront()];
    const externalId = 'gid://shop/Order/1';

    const orders = await Promise.all(storefronts.map(({ syncOrder }) => syncOrder({ externalId })));

    expect(orders).toMatchObject([{ externalId }, { externalId }]);
    expect(orders[0].id).not.toBe(orders[1].id);
  });

  test.each([
    ['another currency', { currency: 'EUR' }, 'currency'],
    ['a fractional amount', { total: 99.95 }, 'total'],
    ['an unknown field', { paid: true }, 'body'],
    ['no updatedAt', { updatedAt: undefined }, 'updatedAt'],
    ['an updatedAt in the future', { updatedAt: '2027-01-01T00:00:00Z' }, 'updatedAt'],
    ['a refund of unpaid money', { paidAmount: 100, refundedAmount: 101 }, 'refundedAmount'],
    [
      'lines above the amount limit',
      { lines: [{ name: 'Ship', quantity: 2, unitPrice: 10 ** 12 }] },
      'lines',
    ],
  ])('with %s is rejected and stores nothing', async (_case, fields, field) => {
    const { store, putOrder } = await createStorefront();

    const response = await putOrder(fields);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
    expect(await listItems(store, 'orders')).toEqual([]);
    expect(await listItems(store, 'customers')).toEqual([]);
  });
});

describe('deliveries', () => {
  test('parallel copies create one order, one payment and one notification', async () => {
    const { store, putOrder } = await createStorefront();

    const results = await Promise.all(
      Array.from({ length: 5 }, () => readBody(putOrder({ updatedAt: LATER, paidAmount: 10_000 }))),
    );

    expect(results.map((result) => result.outcome).sort()).toEqual([
      'created',
      ...Array(4).fill('unchanged'),
    ]);
    expect(new Set(results.map((result) => result.id)).size).toBe(1);
    expect(await listPaymentAmounts(store)).toEqual([10_000]);
    expect(await listOwnerNotifications(store)).toHaveLength(1);
  });

  test('an older one changes nothing', async () => {
    const { syncOrder } = await createStorefront();
    const order = await syncOrder({ updatedAt: LATER });

    expect(await syncOrder({ updatedAt: EARLIER, total: 1, status: 'cancelled' })).toEqual(order);
  });

  test('a newer one with the same content changes nothing, and outdates those before it', async () => {
    const { syncOrder, putOrder } = await createStorefront();
    const order = await syncOrder();

    expect((await putOrder({ updatedAt: LATER })).body.outcome).toBe('unchanged');
    expect(await syncOrder({ updatedAt: EARLIER, total: 1 })).toEqual(order);
  });

  test('a second change within one updatedAt applies, and a repeat of the first does not', async () => {
    const { syncOrder } = await createStorefront();
    await syncOrder({ updatedAt: LATER, status: 'pending' });
    await syncOrder({ updatedAt: LATER, status: 'processing' });

    expect((await syncOrder({ updatedAt: LATER, status: 'pending' })).status).toBe('processing');
  });
});

describe('an update', () => {
  test('replaces the lines and their product sales', async () => {
    const { store, syncOrder } = await createStorefront();
    const drill = await createProduct(store, { sku: 'DRL-18V' });
    const saw = await createProduct(store, { sku: 'SAW-184' });
    await syncOrder();

    const order = await syncOrder({
      lines: [{ sku: 'SAW-184', name: 'Saw', quantity: 1, unitPrice: 7000 }],
      total: 7000,
    });

    expect(order).toMatchObject({
      lines: [{ productId: saw.id }],
      amountDue: 7000,
      history: [{ type: 'edited' }, { type: 'created' }],
    });
    expect((await getProduct(store, drill)).unitsSold).toBe(0);
    expect((await getProduct(store, saw)).revenue).toBe(7000);
  });

  test('of the date moves the sale and the due date', async () => {
    const { store, syncOrder } = await createStorefront();
    await createProduct(store, { sku: 'DRL-18V' });
    await syncOrder();

    const order = await syncOrder({ createdAt: '2026-10-01T01:50:00Z' });

    expect(order.dueDate).toBe('2026-10-30');
    expect((await getMetrics(store, { period: 'month' })).totalSales).toBe(0);
    expect(
      (await getMetrics(store, { period: 'day', referenceDate: '2026-09-30' })).totalSales,
    ).toBe(10_000);
  });

  test('keeps a status that was set in the app until the storefront reports another', async () => {
    const { store, syncOrder } = await createStorefront();
    await changeOrderStatus(store, await syncOrder(), 'on_hold');

    expect((await syncOrder({ notes: 'Side gate' })).status).toBe('on_hold');
    expect((await syncOrder({ status: 'completed' })).status).toBe('completed');
  });
});

describe('cancellation', () => {
  test('of a completed order removes the sale and leaves its money unapplied', async () => {
    const { store, syncOrder } = await createStorefront();
    await createProduct(store, { sku: 'DRL-18V' });
    await syncOrder({ status: 'completed', paidAmount: 10_000 });

    const order = await syncOrder({ status: 'cancelled', paidAmount: 10_000 });

    expect(order).toMatchObject({ status: 'cancelled', displayedPaymentStatus: 'cancelled' });
    expect(await getMetrics(store)).toMatchObject({ totalSales: 0, paid: 0 });
    expect((await getPaymentTotals(store)).unapplied).toBe(10_000);
  });

  test('before the first delivery counts no sale and notifies nobody', async () => {
    const { store, syncOrder } = await createStorefront();

    const order = await syncOrder({
      status: 'cancelled',
      paidAmount: 10_000,
      refundedAmount: 10_000,
    });

    expect(order).toMatchObject({ status: 'cancelled', lines: [{ quantity: 2 }] });
    expect((await getMetrics(store)).grossSales).toBe(0);
    expect(await listItems(store, 'payments')).toMatchObject([
      { refundedTotal: 10_000, unapplied: 0 },
    ]);
    expect(await listOwnerNotifications(store)).toEqual([]);
  });

  test('is final, and a later payment stays unapplied', async () => {
    const { store, syncOrder } = await createStorefront();
    await createProduct(store, { sku: 'DRL-18V' });
    const order = await changeOrderStatus(store, await syncOrder(), 'cancelled');

    await syncOrder({ status: 'completed', total: 12_000, paidAmount: 12_000 });

    expect((await getOrder(store, order)).status).toBe('cancelled');
    expect((await getMetrics(store)).totalSales).toBe(0);
    expect((await getPaymentTotals(store)).unapplied).toBe(12_000);
  });
});
