import type { SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { StoreContext } from '../../context.ts';
import { indexById } from '../../db/rows.ts';
import type { SearchColumnName } from './search-columns.ts';
import type { SearchTerms } from './search-terms.ts';

/** Describes a table with `createSearchColumns` to its list and to the store-wide search. */
export interface Searchable<Summary> {
  table: PgTable & Record<SearchColumnName, PgColumn>;
  /** An indexed, lowercase, byte-ordered column that is matched by prefix. */
  keyColumn?: PgColumn;
  /** Rows that fail this condition are never listed. */
  visibilityCondition?: SQL;
  parseTerms: (query: string) => SearchTerms;
  /** Reads the list rows with these ids, in any order. */
  selectSummaries: (context: StoreContext, ids: string[]) => Promise<Summary[]>;
}

/** Returns the list rows in the order of `ids`. */
export async function loadSummaries<Summary extends { id: string }>(
  context: StoreContext,
  { selectSummaries }: Searchable<Summary>,
  ids: string[],
): Promise<Summary[]> {
  if (ids.length === 0) return [];
  const summariesById = indexById(await selectSummaries(context, ids));
  return ids.flatMap((id) => summariesById.get(id) ?? []);
}
