import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.ts';
import { executePrepared } from './prepared-query.ts';

// These statements send all rows as one JSON parameter. A VALUES list needs a parameter per value,
// of which PostgreSQL accepts 65,535, and takes Drizzle far longer to build. The first row's keys
// name the columns, so every row must have the same keys.

type Row<Table extends PgTable> = Table['$inferInsert'];

export async function insertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: Row<Table>[],
): Promise<void> {
  if (rows.length > 0) await executePrepared(database, buildInsert(table, rows));
}

/**
 * Inserts rows. Where one with the same `keyNames` exists, its other columns are replaced by the
 * given values, or incremented by them.
 */
export async function upsertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: Row<Table>[],
  { keyNames, onConflict }: { keyNames: string[]; onConflict: 'replace' | 'increment' },
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = listColumnNames(table, rows)
    .filter((name) => !keyNames.includes(name))
    .map(toIdentifier)
    .map((column) =>
      onConflict === 'replace'
        ? sql`${column} = excluded.${column}`
        : sql`${column} = ${table}.${column} + excluded.${column}`,
    );
  await executePrepared(
    database,
    sql`
    ${buildInsert(table, rows)}
    on conflict (${joinWithCommas(keyNames.map(toIdentifier))})
    do update set ${joinWithCommas(assignments)}`,
  );
}

/**
 * Sets the given columns of the rows with the same `storeId` and `id`. Unlike `upsertRows`, it does
 * not block foreign key checks on a row whose unique columns keep their values.
 */
export async function updateRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: (Partial<Row<Table>> & { storeId: string; id: string })[],
): Promise<void> {
  if (rows.length === 0) return;
  const assignments = listColumnNames(table, rows).map(
    (name) => sql`${toIdentifier(name)} = source.${sql.identifier(name)}`,
  );
  await database.execute(sql`
    update ${table} set ${joinWithCommas(assignments)} from ${buildRowSource(table, rows)}
    where ${table}.store_id = source."storeId" and ${table}.id = source.id`);
}

/** `target` is another table with the columns of `table`, such as a temporary one. */
export function buildInsert(table: PgTable, rows: object[], target: SQLWrapper = table): SQL {
  return sql`
    insert into ${target} (${joinWithCommas(listColumnNames(table, rows).map(toIdentifier))})
    select * from ${buildRowSource(table, rows)}`;
}

function buildRowSource(table: PgTable, rows: object[]): SQL {
  const names = listColumnNames(table, rows);
  const definitions = Object.entries(getTableColumns(table))
    .filter(([name]) => names.includes(name))
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) as source (${sql.raw(definitions.join(', '))})`;
}

function listColumnNames(table: PgTable, [firstRow = {}]: object[]): string[] {
  return Object.keys(getTableColumns(table)).filter((name) => name in firstRow);
}

function toIdentifier(columnName: string): SQL {
  return sql.raw(`"${toSnakeCase(columnName)}"`);
}

function joinWithCommas(fragments: SQL[]): SQL {
  return sql.join(fragments, sql`, `);
}
