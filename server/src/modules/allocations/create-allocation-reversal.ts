import type { StoreContext } from '../../context.ts';
import { reverseAllocation } from '../ledger/allocations.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { lockInvoice } from '../ledger/locks.ts';
import { lockInvoiceAllocations } from '../ledger/open-allocations.ts';
import { getReversibleEntry } from '../ledger/open-entries.ts';
import { getPayment } from '../payments/get-payment.ts';
import type { PaymentDetail } from '../payments/schemas.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';

/** Reversing a reversed allocation changes nothing, so a retry after a lost response succeeds. */
export async function createAllocationReversal(
  context: StoreContext,
  allocationId: string,
): Promise<PaymentDetail> {
  const { invoiceId, paymentId } = await getReversibleEntry(context, 'allocation', allocationId);
  await changeStoreRecords(context, (transaction) =>
    changeLedger(transaction, async (draft) => {
      const allocations = await lockInvoiceAllocations(draft, await lockInvoice(draft, invoiceId));
      const allocation = allocations.find(({ id }) => id === allocationId);
      if (allocation) reverseAllocation(draft, allocation);
    }),
  );
  return getPayment(context, paymentId);
}
