import {
  and,
  type Column,
  eq,
  type GetColumnData,
  type Placeholder,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

export interface QueryClauses {
  condition: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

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
export function equalsAny(column: Column, values: string[] | Placeholder): SQL {
  return sql`${column} = any(${Array.isArray(values) ? sql.param(values) : values})`;
}

export function matchRecords(
  table: StoreOwnedTable,
  storeId: string | Placeholder,
  ids: string[] | Placeholder,
): SQL | undefined {
  return and(eq(table.storeId, storeId), equalsAny(table.id, ids));
}

/** SUM over the rows that meet `condition`, as a number, and 0 when there are none. */
export function sumOrZero(expression: SQLWrapper, condition?: SQL): SQL<number> {
  const filter = condition ? sql` filter (where ${condition})` : sql``;
  return sql`coalesce(sum(${expression})${filter}, 0)`.mapWith(Number);
}

/**
 * A subquery that reads child rows as a JSON array, in the same snapshot as their parent. JSON has
 * no date type: leave instant columns out.
 */
export function selectChildRows<Columns extends Record<string, Column>>(
  columns: Columns,
  { from, where, orderBy }: { from: SQLWrapper; where: SQL | undefined; orderBy: SQLWrapper },
): SQL<{ [Name in keyof Columns]: GetColumnData<Columns[Name]> }[]> {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${name}::text, ${column}`);
  const rows = sql`json_agg(json_build_object(${sql.join(pairs, sql`, `)}) order by ${orderBy})`;
  return sql`(select coalesce(${rows}, '[]') from ${from} where ${where})`;
}
