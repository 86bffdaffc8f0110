import { and, eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { insertRows } from '../../db/bulk-writes.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { invoices } from '../invoices/tables.ts';
import { ledgerEntries } from '../ledger/tables.ts';
import { users } from '../users/tables.ts';
import type { OrderHistoryEntry } from './schemas.ts';
import { orderEvents } from './tables.ts';

type NewOrderEvent = Pick<
  typeof orderEvents.$inferInsert,
  'id' | 'orderId' | 'type' | 'status' | 'text'
>;

export async function recordOrderEvent(
  { database, store, user, now }: StoreContext,
  event: NewOrderEvent,
): Promise<void> {
  await insertRows(database, orderEvents, [
    { ...event, storeId: store.id, authorId: user?.id, createdAt: now },
  ]);
}

const selectEvents = definePreparedQuery('select_order_events', (database) =>
  database
    .select({
      id: orderEvents.id,
      type: orderEvents.type,
      status: orderEvents.status,
      text: orderEvents.text,
      authorName: users.name,
      createdAt: orderEvents.createdAt,
    })
    .from(orderEvents)
    .leftJoin(users, matchRecord(users, orderEvents.storeId, orderEvents.authorId))
    .where(
      and(
        eq(orderEvents.storeId, sql.placeholder('storeId')),
        eq(orderEvents.orderId, sql.placeholder('orderId')),
      ),
    )
    .orderBy(orderEvents.sequence),
);

const selectLedgerEntries = definePreparedQuery('select_order_ledger_entries', (database) =>
  database
    .select({
      id: ledgerEntries.id,
      type: ledgerEntries.type,
      text: ledgerEntries.reason,
      amount: ledgerEntries.amount,
      paymentId: ledgerEntries.paymentId,
      authorName: users.name,
      createdAt: ledgerEntries.createdAt,
    })
    .from(invoices)
    .innerJoin(ledgerEntries, matchRecord(invoices, ledgerEntries.storeId, ledgerEntries.invoiceId))
    .leftJoin(users, matchRecord(users, ledgerEntries.storeId, ledgerEntries.authorId))
    .where(
      and(
        eq(invoices.storeId, sql.placeholder('storeId')),
        eq(invoices.orderId, sql.placeholder('orderId')),
      ),
    )
    .orderBy(ledgerEntries.sequence),
);

/** Merges an order's events with the ledger entries of its invoice, newest first. */
export async function listOrderHistory(
  { database, store }: StoreContext,
  orderId: string,
): Promise<OrderHistoryEntry[]> {
  const key = { storeId: store.id, orderId };
  const [events, entries] = await Promise.all([
    selectEvents(database, key),
    selectLedgerEntries(database, key),
  ]);
  return [
    ...events.map((event) => ({ ...event, amount: null, paymentId: null })),
    ...entries.map((entry) => ({ ...entry, status: null })),
  ]
    .sort((left, right) => left.createdAt.getTime() - right.createdAt.getTime())
    .reverse();
}
