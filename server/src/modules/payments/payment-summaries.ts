import { and, asc, eq, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { type Keyset, PAGE_SIZE } from '../../http/pagination.ts';
import { customers } from '../customers/tables.ts';
import { buildAccountCondition } from '../ledger/customer-account.ts';
import { getAssignment } from './payment-balance.ts';
import type { PaymentSummary } from './schemas.ts';
import { payments } from './tables.ts';

export const hasUnapplied: SQL = sql`${payments.unapplied} > 0`;

export async function selectPaymentSummaries(
  { database, store }: StoreContext,
  { condition, orderBy, limit }: Keyset,
): Promise<PaymentSummary[]> {
  const rows = await database
    .select({
      id: payments.id,
      customerId: payments.customerId,
      customerName: customers.name,
      amount: payments.amount,
      method: payments.method,
      reference: payments.reference,
      receivedAt: payments.receivedAt,
      appliedTotal: payments.appliedTotal,
      refundedTotal: payments.refundedTotal,
      unapplied: payments.unapplied,
      voidedAt: payments.voidedAt,
    })
    .from(payments)
    .innerJoin(customers, matchRecord(customers, payments.storeId, payments.customerId))
    .where(and(eq(payments.storeId, store.id), condition))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...row, assignment: getAssignment(row) }));
}

/** Returns the oldest payments that could be allocated to the customer's invoices. */
export async function listUnappliedPayments(
  context: StoreContext,
  customerId: string,
): Promise<PaymentSummary[]> {
  return selectPaymentSummaries(context, {
    condition: and(
      hasUnapplied,
      await buildAccountCondition(context, payments.customerId, customerId),
    ),
    orderBy: [asc(payments.receivedAt), asc(payments.id)],
    limit: PAGE_SIZE,
  });
}
