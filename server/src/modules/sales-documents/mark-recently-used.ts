import { sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecords } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import { products } from '../products/tables.ts';
import type { ComposedDocument } from './compose-document.ts';

/** Moves a document's customer and products to the top of the pickers. */
export async function markRecentlyUsed(
  transaction: StoreContext,
  { customer, lines }: ComposedDocument,
): Promise<void> {
  await updateLastUse(transaction, customers, [customer.id]);
  await updateLastUse(
    transaction,
    products,
    lines.map((line) => line.productId),
  );
}

/** Skips locked rows: the order of a picker is not worth a wait or a deadlock. */
async function updateLastUse(
  { database, store, now }: StoreContext,
  table: typeof customers | typeof products,
  ids: string[],
): Promise<void> {
  await database.execute(sql`
    update ${table} set last_used_at = ${now}
    where store_id = ${store.id} and id = any(array(
      select id from ${table} where ${matchRecords(table, store.id, ids)}
      for no key update skip locked
    ))`);
}
