import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { customers } from '../customers/tables.ts';
import { messageColumns, messageCustomerCondition, toMessage } from './message-columns.ts';
import type { Message } from './schemas.ts';
import { messages } from './tables.ts';

const selectMessage = definePreparedQuery('select_message', (database) =>
  database
    .select(messageColumns)
    .from(messages)
    .innerJoin(customers, messageCustomerCondition)
    .where(matchRecord(messages, sql.placeholder('storeId'), sql.placeholder('messageId'))),
);

/** Reads a message that is known to exist. */
export async function getMessage(
  database: Database,
  storeId: string,
  messageId: string,
): Promise<Message> {
  return toMessage(getOnlyRow(await selectMessage(database, { storeId, messageId })));
}
