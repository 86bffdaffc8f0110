import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { messages } from '../chat/tables.ts';
import { customers } from '../customers/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';

export const mediaKind = pgEnum('media_kind', ['image', 'file']);

export const media = pgTable(
  'media',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    /** The uploader. Null when the customer uploaded the file. */
    userId: uuid(),
    /** The one customer who may download the file: its uploader, or its message's recipient. */
    customerId: uuid(),
    /** Null until the file is sent. */
    messageId: uuid(),
    position: integer(),
    kind: mediaKind().notNull(),
    name: text().notNull(),
    bytes: integer().notNull(),
    width: integer(),
    height: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.userId, users),
    referenceInStore(table.storeId, table.customerId, customers),
    referenceInStore(table.storeId, table.messageId, messages),
    index('media_by_message').on(table.storeId, table.messageId),
    index('media_by_customer').on(table.storeId, table.customerId),
    index('media_unsent')
      .on(table.createdAt)
      .where(sql`${table.messageId} is null`),
  ],
);

export type Media = typeof media.$inferSelect;
