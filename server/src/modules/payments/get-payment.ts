import { getTableColumns, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customers } from '../customers/tables.ts';
import { customerContactFields } from '../ledger/customer-account.ts';
import { extractAllocations, listPaymentHistory } from '../ledger/ledger-history.ts';
import { users } from '../users/tables.ts';
import { getAssignment } from './payment-balance.ts';
import type { PaymentDetail } from './schemas.ts';
import { payments } from './tables.ts';

const selectPayment = definePreparedQuery('select_payment_detail', (database) =>
  database
    .select({
      ...getTableColumns(payments),
      customer: customerContactFields,
      authorName: users.name,
    })
    .from(payments)
    .innerJoin(customers, matchRecord(customers, payments.storeId, payments.customerId))
    .leftJoin(users, matchRecord(users, payments.storeId, payments.authorId))
    .where(matchRecord(payments, sql.placeholder('storeId'), sql.placeholder('paymentId'))),
);

export async function getPayment(context: StoreContext, paymentId: string): Promise<PaymentDetail> {
  const [[payment], history] = await Promise.all([
    selectPayment(context.database, { storeId: context.store.id, paymentId }),
    listPaymentHistory(context, paymentId),
  ]);
  if (!payment) throw createNotFoundError('payment', paymentId);

  return {
    ...payment,
    customerName: payment.customer.name,
    assignment: getAssignment(payment),
    allocations: extractAllocations(history),
    history,
  };
}
