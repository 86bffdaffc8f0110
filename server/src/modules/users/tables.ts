import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';
import { ROLES } from './roles.ts';

export const userRole = pgEnum('user_role', ROLES);

export const users = pgTable(
  'users',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    /** Lowercase. */
    email: text().notNull(),
    role: userRole().notNull(),
    passwordHash: text().notNull(),
    /** False once an owner has removed the user's access. */
    active: boolean().notNull().default(true),
    /** True after a completed deletion request. The row remains as the author of records. */
    isAnonymized: boolean().notNull().default(false),
    pushEnabled: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    unique('users_email').on(table.storeId, table.email),
    check('users_anonymized_inactive', sql`not (${table.isAnonymized} and ${table.active})`),
  ],
);

export type User = typeof users.$inferSelect;
