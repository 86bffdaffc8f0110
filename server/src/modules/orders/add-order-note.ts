import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { getOrder } from './get-order.ts';
import { recordOrderEvent } from './order-history.ts';
import type { NewNote, OrderDetail } from './schemas.ts';
import { orders } from './tables.ts';

export async function addOrderNote(
  context: StoreContext,
  orderId: string,
  note: NewNote,
): Promise<OrderDetail> {
  await createOnce(context, 'order_note', { ...note, orderId }, async (transaction) => {
    const orderCount = await transaction.database.$count(
      orders,
      matchRecord(orders, context.store.id, orderId),
    );
    if (orderCount === 0) throw createNotFoundError('order', orderId);
    await recordOrderEvent(transaction, { ...note, orderId, type: 'note' });
  });
  return getOrder(context, orderId);
}
