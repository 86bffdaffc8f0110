import { pgTable, primaryKey, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    userId: uuid().notNull(),
    requestedAt: instant().notNull(),
    /** Null while the request is pending. */
    completedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.userId, users),
    unique('deletion_requests_user').on(table.storeId, table.userId),
  ],
);

export type DeletionRequest = typeof deletionRequests.$inferSelect;
