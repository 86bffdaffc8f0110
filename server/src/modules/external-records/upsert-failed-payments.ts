import { createLedgerDraft, type LedgerDraft } from '../ledger/ledger-draft.ts';
import { recordPaymentFailure } from '../orders/record-payment-failure.ts';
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

  const results = await applyDeliveries(sync, deliveries, async (delivery) => {
    const { reason, failedAt } = delivery.record;
    const account = getReferencedAccount(accounts, delivery.record);
    const { id } = account.order;
    const isFirstDelivery = claimFirstDelivery(delivery, { orderId: id, amount: null });
    if (!isFirstDelivery || isSuperseded(draft, account, failedAt))
      return { outcome: 'unchanged', id };

    await recordPaymentFailure(sync.transaction, account.invoice, reason || null, failedAt);
    return { outcome: 'created', id };
  });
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
