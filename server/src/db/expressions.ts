import {
  and,
  type Column,
  eq,
  type GetColumnData,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

interface StoreOwnedTable {
  storeId: Column;
  id: Column;
}

/** Matches one row of a store-owned table by its primary key, in a WHERE or a JOIN. */
export function matchRecord(
  table: StoreOwnedTable,
  storeId: string | SQLWrapper,
  id: string | SQLWrapper,
): SQL | undefined {
  return and(eq(table.storeId, storeId), eq(table.id, id));
}

/** Like `inArray`, with one array parameter however many values there are. */
export function equalsAny(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function matchRecords(
  table: StoreOwnedTable,
  storeId: string,
  ids: string[],
): SQL | undefined {
  return and(eq(table.storeId, storeId), equalsAny(table.id, ids));
}

/** SUM over the rows that meet `condition`, as a number, and 0 when there are none. */
export function sumOrZero(expression: SQLWrapper, condition?: SQL): SQL<number> {
  const filter = condition ? sql` filter (where ${condition})` : sql``;
  return sql`coalesce(sum(${expression})${filter}, 0)`.mapWith(Number);
}

/**
 * Aggregates rows into a JSON array, so that a subquery reads child rows in the same snapshot as
 * their parent. JSON has no date type: leave instant columns out.
 */
export function aggregateRows<Columns extends Record<string, Column>>(
  columns: Columns,
  sortColumn: Column,
): SQL<{ [Name in keyof Columns]: GetColumnData<Columns[Name]> }[]> {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${name}::text, ${column}`);
  const row = sql`json_build_object(${sql.join(pairs, sql`, `)})`;
  return sql`coalesce(json_agg(${row} order by ${sortColumn}), '[]')`;
}
