import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, money } from '../../db/columns.ts';
import { customers } from '../customers/tables.ts';
import { orders } from '../orders/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';

/** One per order. Only a ledger draft writes it. */
export const invoices = pgTable(
  'invoices',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    number: text().notNull(),
    orderId: uuid().notNull(),
    customerId: uuid().notNull(),
    /** Equal to the order's `createdAt`, so that an index on this table can page through orders. */
    createdAt: instant().notNull(),
    /** The date of `createdAt` in the store timezone. */
    issueDate: date().notNull(),
    dueDate: date().notNull(),
    discountAmount: money().notNull(),
    shippingAmount: money().notNull(),
    tax: money().notNull(),
    total: money().notNull(),
    appliedTotal: money().notNull(),
    refundedTotal: money().notNull(),
    writtenOffTotal: money().notNull(),
    amountDue: money().notNull(),
    /** True while the last payment attempt is a failed one. */
    paymentFailed: boolean().notNull(),
    /** Whether the order came through the storefront API, for the conversion rate. */
    isStorefrontOrder: boolean().notNull().default(false),
    voidedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.orderId, orders),
    referenceInStore(table.storeId, table.customerId, customers),
    unique('invoices_order').on(table.storeId, table.orderId),
    index('invoices_by_number').on(table.storeId, table.number),
    index('invoices_by_creation').on(table.storeId, table.createdAt, table.orderId),
    index('invoices_by_customer').on(
      table.storeId,
      table.customerId,
      table.createdAt,
      table.orderId,
    ),
    index('invoices_unpaid')
      .on(table.storeId, table.createdAt, table.orderId)
      .where(sql`${table.amountDue} > 0`),
    index('invoices_payment_failed')
      .on(table.storeId, table.createdAt, table.orderId)
      .where(sql`${table.amountDue} > 0 and ${table.paymentFailed}`),
    index('invoices_open_by_due_date')
      .on(table.storeId, table.dueDate, table.orderId)
      .where(sql`${table.amountDue} > 0`),
    // With `amountDue` in the index, aging a customer's invoices reads no table row.
    index('invoices_open_by_customer')
      .on(table.storeId, table.customerId, table.dueDate, table.orderId, table.amountDue)
      .where(sql`${table.amountDue} > 0`),
    index('invoices_settled')
      .on(table.storeId, table.createdAt, table.orderId)
      .where(sql`${table.amountDue} = 0 and ${table.voidedAt} is null`),
    check(
      'invoices_not_negative',
      sql`least(${table.total}, ${table.appliedTotal}, ${table.refundedTotal}, ${table.writtenOffTotal}, ${table.amountDue}) >= 0`,
    ),
    check(
      'invoices_amount_due',
      sql`${table.voidedAt} is not null or ${table.amountDue} = ${table.total} - ${table.refundedTotal} - ${table.writtenOffTotal} - ${table.appliedTotal}`,
    ),
    check(
      'invoices_void',
      sql`${table.voidedAt} is null or (${table.amountDue} = 0 and ${table.appliedTotal} = 0)`,
    ),
  ],
);

export type Invoice = typeof invoices.$inferSelect;
