import type { StoreContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { listUnappliedPayments } from '../payments/payment-summaries.ts';
import { listReceivableSummaries } from './receivable-summaries.ts';
import type { Receivable } from './schemas.ts';

export async function getReceivable(
  context: StoreContext,
  customerId: string,
): Promise<Receivable> {
  const [[summary], unappliedPayments] = await Promise.all([
    listReceivableSummaries(context, [customerId]),
    listUnappliedPayments(context, customerId),
  ]);
  if (!summary) throw createNotFoundError('customer', customerId);
  return { ...summary, unappliedPayments };
}
