import { toLocalDate } from '../../calendar/dates.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { createInputError } from '../../http/api-error.ts';
import { resolveCustomer } from '../customers/resolve-customer.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { allocatePayment, assertSameAccount } from '../ledger/allocations.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { lockInvoice } from '../ledger/locks.ts';
import { receivePayment } from '../ledger/new-records.ts';
import { getPayment } from './get-payment.ts';
import type { NewPayment, PaymentDetail } from './schemas.ts';

export async function createPayment(
  context: StoreContext,
  input: NewPayment,
): Promise<PaymentDetail> {
  await createOnce(context, 'payment', input, (transaction) => insertPayment(transaction, input));
  return getPayment(context, input.id);
}

async function insertPayment(transaction: StoreContext, input: NewPayment): Promise<void> {
  const { invoiceId, receivedAt = transaction.now, ...fields } = input;
  if (toLocalDate(receivedAt, transaction.store.timezone) > getToday(transaction)) {
    throw createInputError({ receivedAt: 'must not be after today' });
  }
  await resolveCustomer(transaction, input.customerId);

  await changeLedger(transaction, async (draft) => {
    const payment = receivePayment(draft, { ...fields, receivedAt });
    if (!invoiceId) return;

    const invoice = await lockInvoice(draft, invoiceId);
    await assertSameAccount(transaction, payment, [invoice]);
    const amount = Math.min(payment.amount, invoice.amountDue);
    if (amount > 0) allocatePayment(draft, payment, invoice, amount);
  });
}
