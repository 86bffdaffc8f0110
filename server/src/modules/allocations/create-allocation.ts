import { sumBy } from 'es-toolkit/math';
import type { StoreContext } from '../../context.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { allocatePayment, assertSameAccount } from '../ledger/allocations.ts';
import { assertWithinUnapplied } from '../ledger/balance-assertions.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { getLockedInvoice, getLockedPayment, lockInvoices, lockPayments } from '../ledger/locks.ts';
import { getPayment } from '../payments/get-payment.ts';
import type { PaymentDetail } from '../payments/schemas.ts';
import type { NewAllocation } from './schemas.ts';

export async function createAllocation(
  context: StoreContext,
  input: NewAllocation,
): Promise<PaymentDetail> {
  await createOnce(context, 'allocation', input, (transaction) =>
    changeLedger(transaction, (draft) => applyAllocations(draft, input)),
  );
  return getPayment(context, input.paymentId);
}

async function applyAllocations(
  draft: LedgerDraft,
  { paymentId, allocations }: NewAllocation,
): Promise<void> {
  const invoices = await lockInvoices(
    draft,
    allocations.map(({ invoiceId }) => invoiceId),
  );
  await lockPayments(draft, [paymentId]);
  const payment = getLockedPayment(draft, paymentId);
  await assertSameAccount(draft.transaction, payment, invoices);

  // Checking the sum first makes the error name the stored balance, not an intermediate one.
  assertWithinUnapplied(
    payment,
    sumBy(allocations, ({ amount }) => amount),
  );
  for (const { invoiceId, amount } of allocations) {
    allocatePayment(draft, payment, getLockedInvoice(draft, invoiceId), amount);
  }
}
