import { boolean, json, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { insertionSequence, instant } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';
import type { EntityType, ImportReport } from './schemas.ts';

export const importStatus = pgEnum('import_status', [
  'running',
  'previewed',
  'imported',
  'rejected',
]);

/** The progress and the result of one import or dry run. */
export const importRuns = pgTable(
  'import_runs',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    sequence: insertionSequence(),
    requestHash: text().notNull(),
    entityType: text().$type<EntityType>().notNull(),
    fileName: text().notNull(),
    dryRun: boolean().notNull(),
    status: importStatus().notNull(),
    // Not jsonb, which cannot hold the NUL of a rejected value.
    report: json().$type<ImportReport>().notNull(),
    startedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.id] })],
);

export type ImportRunRow = typeof importRuns.$inferSelect;
