import {
  bigint,
  bigserial,
  customType,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { customers } from '../customers/tables.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';

/** A quote as it was sent. Later edits are unsent, so the customer must not see them. */
export interface QuoteSnapshot {
  id: string;
  number: string;
  total: number;
  expiresAt: string;
}

export const conversations = pgTable(
  'conversations',
  {
    storeId: createStoreIdColumn(),
    /** The customer's id: each customer has one conversation. */
    id: uuid().notNull(),
    lastSequence: bigint({ mode: 'number' }).notNull(),
    lastMessageAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.id, customers),
    index('conversations_by_last_message').on(table.storeId, table.lastMessageAt, table.id),
  ],
);

export const messages = pgTable(
  'messages',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    conversationId: uuid().notNull(),
    /** Counts from 1 in each conversation, without gaps, in commit order. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Null when the customer wrote the message. */
    userId: uuid(),
    text: text(),
    quote: jsonb().$type<QuoteSnapshot>(),
    sentAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.conversationId, conversations),
    referenceInStore(table.storeId, table.userId, users),
    unique('messages_sequence').on(table.storeId, table.conversationId, table.sequence),
  ],
);

/** One row per user for each message of a customer, until that user reads it. */
export const unreadMessages = pgTable(
  'unread_messages',
  {
    storeId: createStoreIdColumn(),
    userId: uuid().notNull(),
    conversationId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.userId, table.conversationId, table.sequence] }),
    referenceInStore(table.storeId, table.userId, users),
  ],
);

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Required by Socket.IO's PostgreSQL adapter, for packets that exceed the size of a NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().notNull().defaultNow(),
  payload: bytea(),
});
