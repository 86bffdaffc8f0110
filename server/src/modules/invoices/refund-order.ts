import type { StoreContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { refundInvoice } from '../ledger/corrections.ts';
import { lockOrderInvoices } from '../ledger/locks.ts';
import type { NewCorrection } from '../ledger/schemas.ts';
import { getOrder } from '../orders/get-order.ts';
import type { OrderDetail } from '../orders/schemas.ts';

export async function refundOrder(
  context: StoreContext,
  orderId: string,
  input: NewCorrection,
): Promise<OrderDetail> {
  await createOnce(context, 'order_refund', { ...input, orderId }, (transaction) =>
    changeLedger(transaction, async (draft) => {
      const [invoice] = await lockOrderInvoices(draft, [orderId]);
      if (!invoice) throw createNotFoundError('order', orderId);
      await refundInvoice(draft, invoice, input);
    }),
  );
  return getOrder(context, orderId);
}
