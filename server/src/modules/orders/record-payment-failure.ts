import { matchRecord } from '../../db/expressions.ts';
import { getOnlyRow } from '../../db/rows.ts';
import type { StoreContext } from '../../context.ts';
import { customers } from '../customers/tables.ts';
import type { Invoice } from '../invoices/tables.ts';
import { changeInvoice } from '../ledger/ledger-draft.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { recordOrderEvent } from './order-history.ts';
import { orders } from './tables.ts';

/** Records a failed payment attempt on a locked invoice. With nothing due, it has no effect. */
export async function recordPaymentFailure(
  transaction: StoreContext,
  invoice: Invoice,
  reason: string | null,
  failedAt = transaction.now,
): Promise<void> {
  const { storeId, orderId, amountDue } = invoice;
  if (amountDue === 0) return;

  const names = await transaction.database
    .select({ orderNumber: orders.number, customerName: customers.name })
    .from(orders)
    .innerJoin(customers, matchRecord(customers, orders.storeId, orders.customerId))
    .where(matchRecord(orders, storeId, orderId))
    .then(getOnlyRow);
  changeInvoice(invoice, { paymentFailed: true });
  await recordOrderEvent(
    { ...transaction, now: failedAt },
    { orderId, type: 'payment_failed', text: reason },
  );
  await notifyUsers(transaction, { type: 'failed_payment', orderId, ...names, amountDue });
}
