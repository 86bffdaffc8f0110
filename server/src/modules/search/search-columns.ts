/* eslint-disable @typescript-eslint/explicit-function-return-type --
   Drizzle derives row types from the inferred types of column builders. */
import { type SQL, sql } from 'drizzle-orm';
import { type ExtraConfigColumn, index, type IndexBuilder, text } from 'drizzle-orm/pg-core';
import { byteOrderedText, instant } from '../../db/columns.ts';

export type SearchColumnName = 'storeId' | 'id' | 'sortName' | 'searchText' | 'lastUsedAt';

/** Every search reads the whole pending list of a GIN index, which by default grows to 4 MB. */
const PENDING_LIST_KILOBYTES = 128;

/** `deriveSearchColumns` computes `sortName` and `searchText`. */
export function createSearchColumns() {
  return {
    sortName: byteOrderedText().notNull(),
    searchText: text().notNull(),
    /** The creation, or the latest time that the record was chosen. Pickers sort by it. */
    lastUsedAt: instant().notNull(),
  };
}

export function createSearchIndexes(
  tableName: string,
  { storeId, id, sortName, searchText, lastUsedAt }: Record<SearchColumnName, ExtraConfigColumn>,
  visibilityCondition?: SQL,
): IndexBuilder[] {
  const sortIndexes = [
    index(`${tableName}_by_name`).on(storeId, sortName, id),
    index(`${tableName}_by_last_use`).on(storeId, lastUsedAt, id),
  ];
  return [
    ...sortIndexes.map((sortIndex) =>
      visibilityCondition ? sortIndex.where(visibilityCondition) : sortIndex,
    ),
    // No other index has the cast, so a query that names the store only through it must use this one.
    // It is never partial, because the planner ignores the statistics of a partial index.
    index(`${tableName}_by_trigram`)
      .using('gin', sql`(${storeId}::text)`, searchText.op('gin_trgm_ops'))
      .with({ gin_pending_list_limit: PENDING_LIST_KILOBYTES }),
  ];
}
