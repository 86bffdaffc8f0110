import { expect, test } from 'vitest';
import { getOrder } from '../../../tests/support/factories.ts';
import {
  createStorefront,
  listOwnerNotifications,
} from '../../../tests/support/storefront-factories.ts';

test('a failed payment marks the order and notifies once', async () => {
  const { store, syncOrder, putFailedPayment } = await createStorefront();
  const order = await syncOrder();

  await putFailedPayment({ reason: 'Card declined' });
  await putFailedPayment({ reason: 'Card declined' });

  expect(await getOrder(store, order)).toMatchObject({
    paymentStatus: 'failed',
    history: [{ type: 'payment_failed', text: 'Card declined' }, { type: 'created' }],
  });
  const notifications = await listOwnerNotifications(store);
  expect(notifications.filter(({ type }) => type === 'failed_payment')).toMatchObject([
    { orderNumber: '#5001', customerName: 'Ada Tools', amountDue: 10_000 },
  ]);
});

test('a later payment clears the failure', async () => {
  const { store, syncOrder, putFailedPayment, putPayment } = await createStorefront();
  const order = await syncOrder();
  await putFailedPayment();

  await putPayment({ amount: 4000 });

  expect((await getOrder(store, order)).paymentStatus).toBe('partially_paid');
});

test.each([
  [10_000, 'paid'],
  [4000, 'partially_paid'],
])(
  'a failure that is delivered after a later payment of %i leaves the order %s',
  async (amount, paymentStatus) => {
    const { store, syncOrder, putFailedPayment, putPayment } = await createStorefront();
    const order = await syncOrder();
    await putPayment({ amount, receivedAt: '2026-10-20T15:05:00Z' });

    expect((await putFailedPayment()).body.outcome).toBe('unchanged');
    expect((await getOrder(store, order)).paymentStatus).toBe(paymentStatus);
  },
);
