import { check, date, index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { customers } from '../customers/tables.ts';
import { products } from '../products/tables.ts';
import {
  buildTotalCondition,
  checkLineTotal,
  createDocumentColumns,
  createLineColumns,
} from '../sales-documents/columns.ts';
import { referenceInStore } from '../stores/store-columns.ts';

export const quoteStatus = pgEnum('quote_status', [
  'in_progress',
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
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.customerId, customers),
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
