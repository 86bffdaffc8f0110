import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

/** The secret with which a store's visitors are hashed. It never leaves the server. */
export const visitorSalts = pgTable('visitor_salts', {
  storeId: createStoreIdColumn().primaryKey(),
  salt: uuid().notNull().defaultRandom(),
});

/** Each visitor's latest visit. A job deletes the row once the visit has ended. */
export const recentVisits = pgTable(
  'recent_visits',
  {
    storeId: createStoreIdColumn(),
    visitorHash: text().notNull(),
    visitId: uuid().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.visitorHash] }),
    index('recent_visits_by_last_event').on(table.storeId, table.lastSeenAt),
  ],
);

/** A visit counts on the date and in the hour of its first event. */
export const dailyTraffic = pgTable(
  'daily_traffic',
  {
    storeId: createStoreIdColumn(),
    localDate: date().notNull(),
    visitCount: integer().notNull(),
    /** 24 counts, which add up to `visitCount`. */
    hourlyVisitCounts: integer().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.localDate] })],
);
