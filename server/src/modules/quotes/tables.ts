import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { insertionSequence, instant, money } from '../../db/columns.ts';
import { customers } from '../customers/tables.ts';
import { products } from '../products/tables.ts';
import {
  buildTotalCondition,
  checkLineTotal,
  createDocumentColumns,
  createLineColumns,
} from '../sales-documents/columns.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';
import { QUOTE_STATUSES } from './quote-rules.ts';

export const quoteStatus = pgEnum('quote_status', QUOTE_STATUSES);
export const quoteEventType = pgEnum('quote_event_type', [
  'created',
  'edited',
  'sent',
  'accepted',
  'converted',
  'expired',
  'cancelled',
]);

export const quotes = pgTable(
  'quotes',
  {
    ...createDocumentColumns(),
    status: quoteStatus().notNull(),
    /** The last day on which the quote is valid, in the store timezone. */
    expiresAt: date().notNull(),
    sentAt: instant(),
    /** When the next `quote_expiring` notification is due. */
    nextReminderDate: date(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.customerId, customers),
    index('quotes_by_creation').on(table.storeId, table.createdAt, table.id),
    index('quotes_by_status').on(table.storeId, table.status, table.createdAt, table.id),
    index('quotes_open_by_expiry')
      .on(table.storeId, table.expiresAt, table.id)
      .where(sql`${table.status} in ('in_progress', 'sent', 'accepted')`),
    index('quotes_by_customer').on(table.storeId, table.customerId, table.createdAt, table.id),
    index('quotes_by_number').on(table.storeId, table.numberDigits),
    check('quotes_total', buildTotalCondition(table)),
  ],
);

export type Quote = typeof quotes.$inferSelect;

export const quoteLines = pgTable(
  'quote_lines',
  { ...createLineColumns(), quoteId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.storeId, table.quoteId, table.position] }),
    referenceInStore(table.storeId, table.quoteId, quotes),
    referenceInStore(table.storeId, table.productId, products),
    index('quote_lines_by_product').on(table.storeId, table.productId),
    checkLineTotal('quote_lines_total', table),
  ],
);

export const quoteEvents = pgTable(
  'quote_events',
  {
    storeId: createStoreIdColumn(),
    quoteId: uuid().notNull(),
    sequence: insertionSequence(),
    id: uuid().notNull().defaultRandom(),
    type: quoteEventType().notNull(),
    authorId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.quoteId, table.sequence] }),
    referenceInStore(table.storeId, table.quoteId, quotes),
    referenceInStore(table.storeId, table.authorId, users),
  ],
);

/** A rollup of `quotes` by status, which every write keeps current with `updateStatusTotals`. */
export const quoteStatusTotals = pgTable(
  'quote_status_totals',
  {
    storeId: createStoreIdColumn(),
    status: quoteStatus().notNull(),
    count: integer().notNull(),
    total: money().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.status] })],
);
