import type { StoreContext } from '../../context.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { refundUnapplied } from '../ledger/corrections.ts';
import { getLockedPayment, lockPayments } from '../ledger/locks.ts';
import type { NewCorrection } from '../ledger/schemas.ts';
import { getPayment } from './get-payment.ts';
import type { PaymentDetail } from './schemas.ts';

export async function refundPayment(
  context: StoreContext,
  paymentId: string,
  input: NewCorrection,
): Promise<PaymentDetail> {
  await createOnce(context, 'payment_refund', { ...input, paymentId }, (transaction) =>
    changeLedger(transaction, async (draft) => {
      await lockPayments(draft, [paymentId]);
      refundUnapplied(draft, getLockedPayment(draft, paymentId), input);
    }),
  );
  return getPayment(context, paymentId);
}
