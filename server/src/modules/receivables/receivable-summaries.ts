import { sql } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecords } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { customers } from '../customers/tables.ts';
import { customerContactFields } from '../ledger/customer-account.ts';
import { customerAging } from './aging.ts';
import type { ReceivableSummary } from './schemas.ts';

const selectSummaries = definePreparedQuery('select_receivable_summaries', (database) =>
  database
    .select({ customer: customerContactFields, totals: customerAging })
    .from(customers)
    .where(matchRecords(customers, sql.placeholder('storeId'), sql.placeholder('customerIds')))
    .orderBy(sql`array_position(${sql.placeholder('customerIds')}, ${customers.id})`),
);

/** Returns what each customer owes, in the order of `customerIds`. */
export async function listReceivableSummaries(
  context: StoreContext,
  customerIds: string[],
): Promise<ReceivableSummary[]> {
  const rows = await selectSummaries(context.database, {
    storeId: context.store.id,
    today: getToday(context),
    customerIds,
  });
  return rows.map(({ customer, totals }) => ({ customer, ...totals }));
}
