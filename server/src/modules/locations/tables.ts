import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { insertionSequence, instant } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

export const locations = pgTable(
  'locations',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    sequence: insertionSequence(),
    name: text().notNull(),
    addressText: text().notNull().default(''),
    active: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.id] })],
);

export type Location = typeof locations.$inferSelect;
