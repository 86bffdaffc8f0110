import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { getAssignment } from './payment-balance.ts';
import type { PaymentDetail } from './schemas.ts';
import { payments } from './tables.ts';

export async function getPayment(
  { database, store }: StoreContext,
  paymentId: string,
): Promise<PaymentDetail> {
  const [payment] = await database
    .select()
    .from(payments)
    .where(matchRecord(payments, store.id, paymentId));
  if (!payment) throw createNotFoundError('payment', paymentId);
  return { ...payment, assignment: getAssignment(payment) };
}
