import { sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { documentCounters } from './tables.ts';

type Prefix = typeof documentCounters.$inferSelect.prefix;

const FIRST_NUMBER = 1001;

const incrementCounter = definePreparedQuery('increment_document_counter', (database) =>
  database
    .insert(documentCounters)
    .values({
      storeId: sql.placeholder('storeId'),
      prefix: sql.placeholder('prefix'),
      issuedCount: sql.placeholder('count'),
    })
    .onConflictDoUpdate({
      target: [documentCounters.storeId, documentCounters.prefix],
      set: { issuedCount: sql`${documentCounters.issuedCount} + excluded.issued_count` },
    })
    .returning({ issuedCount: documentCounters.issuedCount }),
);

/** Returns the store's next numbers, and locks their counter until the transaction ends. */
export async function issueNumbers(
  { database, store }: StoreContext,
  prefix: Prefix,
  count: number,
): Promise<string[]> {
  const { issuedCount } = getOnlyRow(
    await incrementCounter(database, { storeId: store.id, prefix, count }),
  );
  const firstNumber = FIRST_NUMBER + issuedCount - count;
  return Array.from({ length: count }, (_, index) => `${prefix}-${firstNumber + index}`);
}

export async function issueNumber(transaction: StoreContext, prefix: Prefix): Promise<string> {
  return getOnlyRow(await issueNumbers(transaction, prefix, 1));
}
