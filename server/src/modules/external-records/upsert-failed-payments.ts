import { insertRows } from '../../db/bulk-writes.ts';
import { resolveCustomer } from '../customers/resolve-customer.ts';
import { changeInvoice, createLedgerDraft, type LedgerDraft } from '../ledger/ledger-draft.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { orderEvents } from '../orders/tables.ts';
import {
  applyDeliveries,
  claimFirstDelivery,
  lockDeliveries,
  type UpsertResult,
} from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { listExternalPayments, type OrderAccount, saveOrderAccounts } from './order-accounts.ts';
import { getReferencedAccount, lockReferencedOrders } from './order-references.ts';
import type { ExternalFailedPayment } from './schemas.ts';

/** A failed payment is recorded once and never updated. A result's id is the order's. */
export async function upsertFailedPayments(
  sync: ExternalSync,
  records: ExternalFailedPayment[],
): Promise<UpsertResult[]> {
  const draft = createLedgerDraft(sync.transaction);
  const deliveries = await lockDeliveries(
    sync,
    'failed_payment',
    records,
    (record) => record.externalId,
  );
  const accounts = await lockReferencedOrders(draft, records);
  const events: (typeof orderEvents.$inferInsert)[] = [];

  const results = await applyDeliveries(sync, deliveries, async (delivery) => {
    const { reason, failedAt } = delivery.record;
    const account = getReferencedAccount(accounts, delivery.record);
    const { storeId, id } = account.order;
    const isFirstDelivery = claimFirstDelivery(delivery, { orderId: id, amount: null });
    if (!isFirstDelivery || isSuperseded(draft, account, failedAt))
      return { outcome: 'unchanged', id };

    changeInvoice(account.invoice, { paymentFailed: true });
    events.push({
      storeId,
      orderId: id,
      type: 'payment_failed',
      text: reason || null,
      createdAt: failedAt,
    });
    if (sync.shouldNotify) await notifyOfFailure(sync, account);
    return { outcome: 'created', id };
  });
  await insertRows(sync.transaction.database, orderEvents, events);
  await saveOrderAccounts(sync, draft, accounts);
  return results;
}

/** Deliveries arrive in any order, so the attempt may precede a payment that is already recorded. */
function isSuperseded(draft: LedgerDraft, account: OrderAccount, failedAt: Date): boolean {
  return (
    account.invoice.amountDue === 0 ||
    listExternalPayments(draft, account).some(
      ({ voidedAt, receivedAt }) => !voidedAt && receivedAt > failedAt,
    )
  );
}

async function notifyOfFailure(
  { transaction }: ExternalSync,
  { order, invoice }: OrderAccount,
): Promise<void> {
  const customer = await resolveCustomer(transaction, order.customerId);
  await notifyUsers(transaction, {
    type: 'failed_payment',
    orderId: order.id,
    orderNumber: order.number,
    customerName: customer.name,
    amountDue: invoice.amountDue,
  });
}
