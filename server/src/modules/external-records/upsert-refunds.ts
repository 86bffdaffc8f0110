import { createLedgerDraft } from '../ledger/ledger-draft.ts';
import {
  applyDeliveries,
  claimFirstDelivery,
  lockDeliveries,
  type UpsertResult,
} from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { backdateDraft, saveOrderAccounts } from './order-accounts.ts';
import { getReferencedAccount, lockReferencedOrders } from './order-references.ts';
import { applyItemizedRefund } from './order-refunds.ts';
import type { ExternalRefund } from './schemas.ts';

/** A refund is recorded once and never updated. A result's id is the order's. */
export async function upsertRefunds(
  sync: ExternalSync,
  records: ExternalRefund[],
): Promise<UpsertResult[]> {
  const draft = createLedgerDraft(sync.transaction);
  const deliveries = await lockDeliveries(sync, 'refund', records, (record) => record.externalId);
  const accounts = await lockReferencedOrders(draft, records);

  const results = await applyDeliveries(sync, deliveries, async (delivery) => {
    const { amount, reason, refundedAt } = delivery.record;
    const account = getReferencedAccount(accounts, delivery.record);
    const { id } = account.order;
    if (!claimFirstDelivery(delivery, { orderId: id, amount })) return { outcome: 'unchanged', id };

    const newAmount = await applyItemizedRefund(
      backdateDraft(draft, refundedAt),
      account,
      amount,
      reason ?? undefined,
    );
    return { outcome: newAmount > 0 ? 'created' : 'unchanged', id };
  });
  await saveOrderAccounts(sync, draft, accounts);
  return results;
}
