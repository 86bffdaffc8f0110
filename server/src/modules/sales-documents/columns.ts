/* eslint-disable @typescript-eslint/explicit-function-return-type --
   Drizzle derives row types from the inferred types of column builders. */
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  type CheckBuilder,
  integer,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { byteOrderedText, instant, money } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

/** The columns that orders and quotes share. A document keeps its own copy of what it shows. */
export function createDocumentColumns() {
  return {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    number: text().notNull(),
    /** Lets search find SO-1126 by "1126" or "#1126". */
    numberDigits: byteOrderedText()
      .notNull()
      .generatedAlwaysAs(sql`regexp_replace(number, '[^0-9]', '', 'g')`),
    customerId: uuid().notNull(),
    billingAddress: text(),
    shippingAddress: text(),
    notes: text().notNull(),
    itemCount: integer().notNull(),
    subtotal: money().notNull(),
    discountAmount: money().notNull(),
    shippingAmount: money().notNull(),
    taxRatePpm: integer().notNull(),
    tax: money().notNull(),
    total: money().notNull(),
    /** Incremented by each edit. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  };
}

export function createLineColumns() {
  return {
    storeId: createStoreIdColumn(),
    id: uuid().notNull().defaultRandom(),
    position: integer().notNull(),
    productId: uuid().notNull(),
    productName: text().notNull(),
    sku: text().notNull(),
    quantity: integer().notNull(),
    unitPrice: money().notNull(),
    lineTotal: money().notNull(),
  };
}

type TotalColumnName = 'subtotal' | 'discountAmount' | 'shippingAmount' | 'tax' | 'total';

export function buildTotalCondition(table: Record<TotalColumnName, AnyPgColumn>): SQL {
  const { subtotal, discountAmount, shippingAmount, tax, total } = table;
  return sql`${discountAmount} between 0 and ${subtotal} and ${total} = ${subtotal} - ${discountAmount} + ${shippingAmount} + ${tax}`;
}

export function checkLineTotal(
  name: string,
  { quantity, unitPrice, lineTotal }: Record<'quantity' | 'unitPrice' | 'lineTotal', AnyPgColumn>,
): CheckBuilder {
  return check(
    name,
    sql`${quantity} > 0 and ${unitPrice} >= 0 and ${lineTotal} = ${quantity} * ${unitPrice}`,
  );
}
