import { sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customers } from '../customers/tables.ts';

const selectCustomerName = definePreparedQuery('select_conversation_customer_name', (database) =>
  database
    .select({ name: customers.name })
    .from(customers)
    .where(matchRecord(customers, sql.placeholder('storeId'), sql.placeholder('conversationId'))),
);

/** Throws `not_found` unless the store has a customer with the id `conversationId`. */
export async function getCustomerName(
  { database, store }: StoreContext,
  conversationId: string,
): Promise<string> {
  const [customer] = await selectCustomerName(database, { storeId: store.id, conversationId });
  if (!customer) throw createNotFoundError('conversation', conversationId);
  return customer.name;
}
