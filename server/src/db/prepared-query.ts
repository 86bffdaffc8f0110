import type { Database } from './database.ts';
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
