import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, money } from '../../db/columns.ts';
import { customers } from '../customers/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';

/** Only a ledger draft writes it. */
export const payments = pgTable(
  'payments',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    customerId: uuid().notNull(),
    amount: money().notNull(),
    method: text().notNull(),
    reference: text(),
    receivedAt: instant().notNull(),
    /** The date of `receivedAt` in the store timezone. */
    receivedDate: date().notNull(),
    appliedTotal: money().notNull(),
    refundedTotal: money().notNull(),
    unapplied: money().notNull(),
    voidedAt: instant(),
    externalId: text(),
    authorId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.customerId, customers),
    referenceInStore(table.storeId, table.authorId, users),
    uniqueIndex('payments_external_id')
      .on(table.storeId, table.externalId)
      .where(sql`${table.externalId} is not null`),
    index('payments_by_receipt').on(table.storeId, table.receivedAt, table.id),
    index('payments_by_customer').on(table.storeId, table.customerId, table.receivedAt, table.id),
    index('payments_unapplied_by_receipt')
      .on(table.storeId, table.receivedAt, table.id)
      .where(sql`${table.unapplied} > 0`),
    index('payments_unapplied_by_customer')
      .on(table.storeId, table.customerId)
      .where(sql`${table.unapplied} > 0`),
    check(
      'payments_not_negative',
      sql`${table.amount} > 0 and least(${table.appliedTotal}, ${table.refundedTotal}, ${table.unapplied}) >= 0`,
    ),
    check(
      'payments_unapplied',
      sql`${table.voidedAt} is not null or ${table.unapplied} = ${table.amount} - ${table.refundedTotal} - ${table.appliedTotal}`,
    ),
    check(
      'payments_void',
      sql`${table.voidedAt} is null or greatest(${table.unapplied}, ${table.appliedTotal}, ${table.refundedTotal}) = 0`,
    ),
  ],
);

export type Payment = typeof payments.$inferSelect;
