import { and, desc, eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { insertRows } from '../../db/bulk-writes.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { users } from '../users/tables.ts';
import type { QuoteHistoryEntry } from './schemas.ts';
import { quoteEvents } from './tables.ts';

export async function recordQuoteEvents(
  { database, store, user, now }: StoreContext,
  quoteIds: string[],
  type: QuoteHistoryEntry['type'],
): Promise<void> {
  const event = { storeId: store.id, type, authorId: user?.id ?? null, createdAt: now };
  await insertRows(
    database,
    quoteEvents,
    quoteIds.map((quoteId) => ({ ...event, quoteId })),
  );
}

const selectEvents = definePreparedQuery('select_quote_events', (database) =>
  database
    .select({
      id: quoteEvents.id,
      type: quoteEvents.type,
      authorName: users.name,
      createdAt: quoteEvents.createdAt,
    })
    .from(quoteEvents)
    .leftJoin(users, matchRecord(users, quoteEvents.storeId, quoteEvents.authorId))
    .where(
      and(
        eq(quoteEvents.storeId, sql.placeholder('storeId')),
        eq(quoteEvents.quoteId, sql.placeholder('quoteId')),
      ),
    )
    .orderBy(desc(quoteEvents.sequence)),
);

export function listQuoteHistory(
  { database, store }: StoreContext,
  quoteId: string,
): Promise<QuoteHistoryEntry[]> {
  return selectEvents(database, { storeId: store.id, quoteId });
}
