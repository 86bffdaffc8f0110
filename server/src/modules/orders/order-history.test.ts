import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  changeOrderStatus,
  createOrder,
  getOrder,
  payOrder,
} from '../../../tests/support/factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

describe("an order's history", () => {
  it('lists status changes and payments, newest first', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const order = await createOrder(store);
    store.setNow('2026-10-21T16:00:00Z');
    await payOrder(store, order, 300);
    store.setNow('2026-10-21T17:00:00Z');

    const { history } = await changeOrderStatus(store, order, 'processing');

    expect(history).toMatchObject([
      { type: 'status_changed', status: 'processing' },
      { type: 'allocation', amount: 300 },
      { type: 'created' },
    ]);
  });

  it('holds a note that was sent twice once, with its author', async () => {
    const store = await createTestStore();
    const order = await createOrder(store);
    const note = { id: randomUUID(), text: 'Call before delivery' };

    await store.staff.post(`/api/orders/${order.id}/notes`).send(note);
    await store.staff.post(`/api/orders/${order.id}/notes`).send(note);

    expect((await getOrder(store, order)).history).toMatchObject([
      { type: 'note', text: 'Call before delivery', authorName: store.staff.user.name },
      { type: 'created' },
    ]);
  });
});
