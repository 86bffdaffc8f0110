import type { PgTable } from 'drizzle-orm/pg-core';
import { upsertRows } from './bulk-writes.ts';
import type { Database } from './database.ts';

/** Its strings are a table's primary key, and its numbers are added to the row with that key. */
type Increment = Record<string, string | number>;

/** Adds increments to a table's rows, inserting those that do not exist yet. */
export async function incrementRows<Table extends PgTable>(
  database: Database,
  table: Table,
  increments: (Table['$inferSelect'] & Increment)[],
): Promise<void> {
  const rows = mergeIncrements(increments);
  const keyNames = listKeyEntries(rows[0] ?? {}).map(([name]) => name);
  await upsertRows<PgTable>(database, table, rows, { keyNames, onConflict: 'increment' });
}

/** Returns one increment per changed row, sorted by key so that all transactions lock in one order. */
function mergeIncrements(increments: Increment[]): Increment[] {
  const sumsByKey = new Map<string, Increment>();
  for (const increment of increments) {
    const key = listKeyEntries(increment).sort().join();
    const sum = { ...increment };
    for (const [name, value] of Object.entries(sumsByKey.get(key) ?? {})) {
      if (typeof value === 'number') sum[name] = value + Number(increment[name]);
    }
    sumsByKey.set(key, sum);
  }

  return [...sumsByKey]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, sum]) => sum)
    .filter((sum) => Object.values(sum).some((value) => typeof value === 'number' && value !== 0));
}

function listKeyEntries(increment: Increment): [string, unknown][] {
  return Object.entries(increment).filter(([, value]) => typeof value === 'string');
}
