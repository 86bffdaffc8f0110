import { type Column, type SQL, sql } from 'drizzle-orm';

/** A range rather than LIKE, so that a prepared statement can use the index too. */
export function matchPrefix(column: Column, prefix: string | SQL): SQL {
  return sql`(${column} >= ${prefix} and ${column} < (${prefix} || U&'\\+10FFFF'))`;
}

/** Matches a store through the first column of a table's trigram index. */
export function matchStoreInTrigramIndex(storeIdColumn: Column, storeId: string | SQL): SQL {
  return sql`${storeIdColumn}::text = ${storeId}::text`;
}

/**
 * A placeholder whose value the planner cannot see. Otherwise it plans every search anew, which
 * takes longer than running it.
 */
export function createOpaqueParameter(
  name: string,
  type: 'text' | 'text[]' | 'uuid' | 'uuid[]',
): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}

/** A literal, because a cached plan assumes that a LIMIT parameter keeps a tenth of all rows. */
export function buildLimit(rowCount: number): SQL {
  return sql`limit ${rowCount}`.inlineParams();
}

/** PostgreSQL runs the branches in order, and starts none after an outer LIMIT is reached. */
export function concatenateQueries(queries: SQL[]): SQL {
  return sql.join(
    queries.map((query) => sql`(${query})`),
    sql` union all `,
  );
}
