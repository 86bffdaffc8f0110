import { hash } from 'node:crypto';
import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { type Database, DRIZZLE_OPTIONS } from './database.ts';
import { memoizeByIdentity } from './memoize.ts';

type PlaceholderValues = Record<string, unknown>;

export interface Preparable<Result> {
  prepare: (name: string) => { execute: (values: PlaceholderValues) => Promise<Result> };
}

/**
 * Defines a query with `sql.placeholder` parameters that Drizzle builds once and PostgreSQL plans
 * once per connection. For a join by primary key, those two steps cost more than the execution.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (database: Database) => Preparable<Result>,
): (database: Database, values: PlaceholderValues) => Promise<Result> {
  const getStatement = memoizeByIdentity((database: Database) =>
    buildQuery(database).prepare(name),
  );
  return (database, values) => getStatement(database).execute(values);
}

const dialect = new PgDialect(DRIZZLE_OPTIONS);

/**
 * Runs a raw statement that PostgreSQL plans once per connection. Every distinct text stays
 * prepared, so all values must be parameters.
 */
export async function executePrepared(database: Database, statement: SQL): Promise<void> {
  const { sql: text, params } = dialect.sqlToQuery(statement);
  await database.$client.query({ name: hash('sha1', text), text, values: params });
}
