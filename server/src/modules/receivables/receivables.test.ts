import { describe, expect, it } from 'vitest';
import { listPages } from '../../../tests/support/directory-factories.ts';
import {
  changeOrderStatus,
  createOrder,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createTestAccount } from '../../../tests/support/ledger-factories.ts';
import { addCalendarDays } from '../../calendar/dates.ts';

describe('receivables', () => {
  it('age invoices on both sides of every bucket boundary, for the store and the customer', async () => {
    const { store, customerId, addOrder } = await createTestAccount();
    // Powers of two make each bucket's sum identify its invoices.
    for (const [index, daysOverdue] of [0, 1, 30, 31, 60, 61, 90, 91].entries()) {
      store.setNow(`${addCalendarDays('2026-10-21', -30 - daysOverdue)}T15:00:00Z`);
      await addOrder(2 ** index);
    }
    store.setNow('2026-10-21T15:00:00Z');
    const expected = {
      amountDue: 255,
      openCount: 8,
      overdueAmount: 254,
      overdueCount: 7,
      daysOverdue: 91,
      aging: {
        notDue: 1,
        days1To30: 2 + 4,
        days31To60: 8 + 16,
        days61To90: 32 + 64,
        over90Days: 128,
      },
    };

    expect(await readBody(store.staff.get('/api/receivables/totals'))).toEqual(expected);
    expect(await readBody(store.staff.get(`/api/receivables/${customerId}`))).toMatchObject(
      expected,
    );
    expect(await listPages(store, '/api/receivables')).toMatchObject([[expected]]);
  });

  it('leave out paid and cancelled orders', async () => {
    const { store, addOrder } = await createTestAccount({ now: '2026-01-05T15:00:00Z' });
    await payOrder(store, await addOrder(1000));
    await changeOrderStatus(store, await addOrder(1000), 'cancelled');
    store.setNow('2026-10-21T15:00:00Z');

    expect(await listPages(store, '/api/receivables')).toEqual([[]]);
    expect(await readBody(store.staff.get('/api/receivables/totals'))).toMatchObject({
      amountDue: 0,
      openCount: 0,
      daysOverdue: 0,
    });
  });

  it('page through customers by amount due, largest first', async () => {
    const { store } = await createTestAccount();
    const amounts = Array.from({ length: 33 }, (_, index) => Math.max(100, 2000 - index * 100));
    await Promise.all(amounts.map((subtotal) => createOrder(store, { subtotal })));

    const pages = await listPages(store, '/api/receivables');

    expect(pages).toHaveLength(2);
    expect(pages.flat().map((item) => item.amountDue)).toEqual(amounts);
    expect(new Set(pages.flat().map((item) => item.customer.id)).size).toBe(33);
  });

  it("show a customer's unapplied payments without subtracting them", async () => {
    const { store, customerId, addOrder, addPayment } = await createTestAccount();
    await addOrder(1000);
    await addPayment(300);

    expect(await readBody(store.staff.get(`/api/receivables/${customerId}`))).toMatchObject({
      amountDue: 1000,
      unappliedPayments: [{ unapplied: 300 }],
    });
  });
});
