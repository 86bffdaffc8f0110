import { getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { getPeriodRange, PERIODS } from '../../calendar/periods.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { buildInsert } from '../../db/bulk-writes.ts';
import type { Database } from '../../db/database.ts';
import type { RollupIncrements } from './rollup-increments.ts';
import { customerSales, dailyTotals, productSales } from './tables.ts';
import { updateCustomerCountsFromTable } from './update-customer-counts.ts';

// A long transaction collects its rollup increments in temporary tables and applies them last, so
// that it neither keeps them in memory nor makes the store's other writers wait for long.

export async function createStagingTables(database: Database): Promise<void> {
  for (const table of [productSales, customerSales, dailyTotals]) {
    await database.execute(
      sql`create temporary table ${getStagingTable(table)} (like ${table}) on commit drop`,
    );
  }
}

export async function stageRollups(
  database: Database,
  increments: RollupIncrements,
): Promise<void> {
  await stageRows(database, productSales, increments.productSales);
  await stageRows(database, customerSales, increments.customerSales);
  await stageRows(database, dailyTotals, increments.dailyTotals);
}

/** Has the effect of one `updateRollups` call with all staged increments. */
export async function applyStagedRollups(transaction: StoreContext): Promise<void> {
  const { database } = transaction;
  const today = getToday(transaction);

  // Most rows of a history are new rows of past periods, for which no other transaction waits.
  for (const table of [productSales, customerSales]) {
    await mergeStagedRows(database, table, buildNewPastRowCondition(table, today));
    await applyMergedRows(database, table, sql`is_uncontended`);
  }
  await mergeStagedRows(database, dailyTotals, sql`false`);

  await applyMergedRows(database, productSales, sql`not is_uncontended`);
  await applyMergedRows(database, customerSales, sql`not is_uncontended`);
  await updateCustomerCountsFromTable(database, getMergedTableName(customerSales));
  await applyMergedRows(database, dailyTotals, sql`not is_uncontended`);
}

async function stageRows(database: Database, table: PgTable, rows: object[]): Promise<void> {
  if (rows.length > 0) await database.execute(buildInsert(table, rows, getStagingTable(table)));
}

async function mergeStagedRows(
  database: Database,
  table: PgTable,
  isUncontended: SQL,
): Promise<void> {
  const { keyNames, sumNames } = splitColumnNames(table);
  await database.execute(sql`
    create temporary table ${sql.identifier(getMergedTableName(table))} on commit drop as
    select ${joinColumns(keyNames)}, ${joinColumns(sumNames, (name) => `sum(${name})::bigint as ${name}`)},
      ${isUncontended} as is_uncontended
    from ${getStagingTable(table)} as staged
    group by ${joinColumns(keyNames)}
    having 0 <> any (array[${joinColumns(sumNames, (name) => `sum(${name})`)}])`);
}

async function applyMergedRows(database: Database, table: PgTable, condition: SQL): Promise<void> {
  const { keyNames, sumNames } = splitColumnNames(table);
  const columns = joinColumns([...keyNames, ...sumNames]);
  // ORDER BY reproduces the lock order of `incrementRows`.
  await database.execute(sql`
    insert into ${table} as stored (${columns})
    select ${columns} from ${sql.identifier(getMergedTableName(table))} where ${condition}
    order by ${joinColumns(keyNames.toSorted(), (name) => `${name}::text collate "C"`)}
    on conflict (${joinColumns(keyNames)})
    do update set ${joinColumns(sumNames, (name) => `${name} = stored.${name} + excluded.${name}`)}`);
}

function buildNewPastRowCondition(table: PgTable, today: string): SQL {
  const { keyNames } = splitColumnNames(table);
  const currentPeriods = PERIODS.map(
    (period) => sql`(${period}, ${getPeriodRange(period, today).from})`,
  );
  return sql`
    (period, period_start) not in (${sql.join(currentPeriods, sql`, `)})
    and not exists (
      select from ${table}
      where (${joinColumns(keyNames)}) = (${joinColumns(keyNames, (name) => `staged.${name}`)}))`;
}

/** A rollup's numeric columns are its sums, and the others are its primary key. */
function splitColumnNames(table: PgTable): { keyNames: string[]; sumNames: string[] } {
  const { columns } = getTableConfig(table);
  const listNames = (isSum: boolean): string[] =>
    columns
      .filter((column) => (column.dataType === 'number') === isSum)
      .map((column) => toSnakeCase(column.name));
  return { keyNames: listNames(false), sumNames: listNames(true) };
}

function joinColumns(names: string[], formatColumn = (name: string): string => name): SQL {
  return sql.raw(names.map(formatColumn).join(', '));
}

function getStagingTable(table: PgTable): SQL {
  return sql.raw(`staged_${getTableName(table)}`);
}

function getMergedTableName(table: PgTable): string {
  return `merged_${getTableName(table)}`;
}
