import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createStoreIdColumn, referenceInStore } from '../stores/store-columns.ts';
import { users } from '../users/tables.ts';
import { NOTIFICATION_TYPES, type NotificationContent } from './schemas.ts';

export const notificationType = pgEnum('notification_type', NOTIFICATION_TYPES);

export const notifications = pgTable(
  'notifications',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull().defaultRandom(),
    userId: uuid().notNull(),
    content: jsonb().$type<NotificationContent>().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    referenceInStore(table.storeId, table.userId, users),
    index('notifications_by_user').on(table.storeId, table.userId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.storeId, table.userId)
      .where(sql`${table.readAt} is null`),
  ],
);

/** A type without a row is enabled. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    storeId: createStoreIdColumn(),
    userId: uuid().notNull(),
    type: notificationType().notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.userId, table.type] }),
    referenceInStore(table.storeId, table.userId, users),
  ],
);
