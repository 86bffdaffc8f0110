import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';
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

/** A range rather than LIKE, so that a prepared statement can use the index too. */
export function matchPrefix(column: Column, prefix: string | Placeholder): SQL {
  return sql`(${column} >= ${prefix} and ${column} < (${prefix} || chr(1114111)))`;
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

/** PostgreSQL runs the branches in order, and starts none after an outer LIMIT is reached. */
export function concatenateQueries(queries: SQL[]): SQL {
  return sql.join(
    queries.map((query) => sql`(${query})`),
    sql` union all `,
  );
}
