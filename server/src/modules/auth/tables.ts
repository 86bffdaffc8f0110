import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    userId: uuid().notNull(),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token'),
    expiresAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.userId, users),
    index('sessions_by_user').on(table.storeId, table.userId),
  ],
);

/** A session can have several: a background task's refresh leaves the app's token valid. */
export const accessTokens = pgTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    storeId: createStoreIdColumn(),
    sessionId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    referenceInStore(table.storeId, table.sessionId, sessions).onDelete('cascade'),
    index('access_tokens_by_session').on(table.storeId, table.sessionId),
  ],
);
