import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { insertionSequence, instant } from '../../db/columns.ts';
import { customers } from '../customers/tables.ts';
import { locations } from '../locations/tables.ts';
import { products } from '../products/tables.ts';
import { quotes } from '../quotes/tables.ts';
import {
  buildTotalCondition,
  checkLineTotal,
  createDocumentColumns,
  createLineColumns,
} from '../sales-documents/columns.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';
import { ORDER_STATUSES } from './order-status.ts';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const orderSource = pgEnum('order_source', ['app', 'storefront', 'import']);
export const orderEventType = pgEnum('order_event_type', [
  'created',
  'edited',
  'status_changed',
  'note',
  'payment_failed',
]);

export const orders = pgTable(
  'orders',
  {
    ...createDocumentColumns(),
    status: orderStatus().notNull(),
    source: orderSource().notNull(),
    /** Null for an external order, which moves no stock. */
    locationId: uuid(),
    quoteId: uuid(),
    externalId: text(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.customerId, customers),
    referenceInStore(table.storeId, table.locationId, locations),
    referenceInStore(table.storeId, table.quoteId, quotes),
    uniqueIndex('orders_quote')
      .on(table.storeId, table.quoteId)
      .where(sql`${table.quoteId} is not null`),
    uniqueIndex('orders_external_id')
      .on(table.storeId, table.externalId)
      .where(sql`${table.externalId} is not null`),
    index('orders_by_creation').on(table.storeId, table.createdAt, table.id),
    index('orders_by_customer').on(table.storeId, table.customerId, table.createdAt, table.id),
    index('orders_by_number').on(table.storeId, table.numberDigits),
    index('orders_on_hold')
      .on(table.storeId, table.createdAt, table.id)
      .where(sql`${table.status} = 'on_hold'`),
    index('orders_open_by_location')
      .on(table.storeId, table.locationId)
      .where(sql`${table.status} in ('pending', 'processing', 'on_hold')`),
    // An external order keeps the totals that were sent, which may include tax in its prices.
    check('orders_total', sql`${table.source} <> 'app' or (${buildTotalCondition(table)})`),
  ],
);

export type Order = typeof orders.$inferSelect;

export const orderLines = pgTable(
  'order_lines',
  {
    ...createLineColumns(),
    orderId: uuid().notNull(),
    productId: uuid(),
    /** What the line reserved: its quantity, or 0 if the product was untracked at the time. */
    stockQuantity: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.orderId, table.position] }),
    referenceInStore(table.storeId, table.orderId, orders),
    referenceInStore(table.storeId, table.productId, products),
    index('order_lines_by_product').on(table.storeId, table.productId),
    checkLineTotal('order_lines_total', table),
  ],
);

export type OrderLine = typeof orderLines.$inferSelect;

/** An order's history, apart from the ledger entries of its invoice. */
export const orderEvents = pgTable(
  'order_events',
  {
    storeId: createStoreIdColumn(),
    orderId: uuid().notNull(),
    sequence: insertionSequence(),
    id: uuid().notNull().defaultRandom(),
    type: orderEventType().notNull(),
    /** The new status of a `status_changed` event. */
    status: orderStatus(),
    text: text(),
    authorId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.orderId, table.sequence] }),
    referenceInStore(table.storeId, table.orderId, orders),
    referenceInStore(table.storeId, table.authorId, users),
  ],
);
