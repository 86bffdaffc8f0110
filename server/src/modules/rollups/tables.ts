import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { PERIODS } from '../../calendar/periods.ts';
import { money } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

// Rollups are sums of other tables, updated in the transaction that changes those. Cancelled orders
// and voided payments count in none of them.

export const periodType = pgEnum('period', PERIODS);

export const dailyTotals = pgTable(
  'daily_totals',
  {
    storeId: createStoreIdColumn(),
    localDate: date().notNull(),

    // Of the orders created on this date
    orderCount: integer().notNull(),
    storefrontOrderCount: integer().notNull().default(0),
    unpaidCount: integer().notNull(),
    failedPaymentCount: integer().notNull(),
    grossSales: money().notNull(),
    discounts: money().notNull(),
    /** Credit notes: order refunds and write-offs. */
    refunds: money().notNull(),
    tax: money().notNull(),
    shipping: money().notNull(),
    paid: money().notNull(),
    outstanding: money().notNull(),

    // Of the unpaid invoices due on this date
    dueCount: integer().notNull(),
    dueAmount: money().notNull(),

    // Of the payments received on this date
    moneyReceived: money().notNull(),
    unapplied: money().notNull(),
    unappliedCount: integer().notNull(),

    // Of the payment refunds made on this date
    moneyRefunded: money().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.localDate] })],
);

export type DailyTotals = typeof dailyTotals.$inferSelect;

/** The `all` period starts at `ALL_TIME.from`. A row of zeros remains after a cancellation. */
export const customerSales = pgTable(
  'customer_sales',
  {
    storeId: createStoreIdColumn(),
    period: periodType().notNull(),
    periodStart: date().notNull(),
    customerId: uuid().notNull(),
    orderCount: integer().notNull(),
    totalSales: money().notNull(),
    outstanding: money().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.customerId, table.period, table.periodStart] }),
    index('customer_sales_by_total').on(
      table.storeId,
      table.period,
      table.periodStart,
      table.totalSales,
      table.customerId,
    ),
    index('customer_sales_by_outstanding')
      .on(table.storeId, table.outstanding, table.customerId)
      .where(sql`${table.period} = 'all' and ${table.outstanding} > 0`),
  ],
);

export type CustomerSales = typeof customerSales.$inferSelect;

/** Derived from `customerSales`, because distinct counts cannot be summed from days. */
export const customerCounts = pgTable(
  'customer_counts',
  {
    storeId: createStoreIdColumn(),
    period: periodType().notNull(),
    periodStart: date().notNull(),
    /** Customers with an order in the period. */
    customerCount: integer().notNull(),
    /** In a `day` row, the customers whose first order is on that date; otherwise 0. */
    newCustomerCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.period, table.periodStart] })],
);

export const productSales = pgTable(
  'product_sales',
  {
    storeId: createStoreIdColumn(),
    period: periodType().notNull(),
    periodStart: date().notNull(),
    productId: uuid().notNull(),
    units: bigint({ mode: 'number' }).notNull(),
    /** The sum of line totals: before an order's discount, tax, shipping and refunds. */
    revenue: money().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.period, table.periodStart, table.productId] }),
    ...(['revenue', 'units'] as const).map((sort) =>
      index(`product_sales_by_${sort}`).on(
        table.storeId,
        table.period,
        table.periodStart,
        table[sort],
        table.productId,
      ),
    ),
  ],
);

export type ProductSales = typeof productSales.$inferSelect;

/** How many customers opened a storefront account on each date. */
export const dailyRegistrations = pgTable(
  'daily_registrations',
  {
    storeId: createStoreIdColumn(),
    localDate: date().notNull(),
    customerCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.localDate] })],
);

export type DailyRegistrations = typeof dailyRegistrations.$inferSelect;
