import { and, eq, sql } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord, sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { customers } from '../customers/tables.ts';
import { hasUnapplied } from '../payments/payment-summaries.ts';
import { payments } from '../payments/tables.ts';
import { customerAging } from '../receivables/aging.ts';
import type { ReceivableTotals } from '../receivables/schemas.ts';

export interface CustomerBalance {
  totals: ReceivableTotals;
  /** The unapplied part of the customer's own payments. */
  credit: number;
}

export const isCustomerPayment = and(
  eq(payments.storeId, customers.storeId),
  eq(payments.customerId, customers.id),
);

const customerCredit = sql`(select ${sumOrZero(payments.unapplied)} from ${payments} where ${and(isCustomerPayment, hasUnapplied)})`;

/** For a query on `customers` with a `today` placeholder. */
export const balanceFields = { totals: customerAging, credit: customerCredit.mapWith(Number) };

const selectBalance = definePreparedQuery('select_customer_balance', (database) =>
  database
    .select(balanceFields)
    .from(customers)
    .where(matchRecord(customers, sql.placeholder('storeId'), sql.placeholder('customerId'))),
);

export async function getCustomerBalance(
  context: StoreContext,
  customerId: string,
): Promise<CustomerBalance> {
  const values = { storeId: context.store.id, customerId, today: getToday(context) };
  return getOnlyRow(await selectBalance(context.database, values));
}
