import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operator-error.ts';

/** Drizzle over the pool or, inside a transaction, over one connection. */
export type Database = NodePgDatabase & { $client: Pool | PoolClient };
export type PooledDatabase = NodePgDatabase & { $client: Pool };

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function wrapConnection(connection: PoolClient): Database {
  return drizzle(connection, DRIZZLE_OPTIONS);
}

/** Opens a pool and checks that PostgreSQL answers. */
export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<PooledDatabase> {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 20,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
  });

  // Without listeners, a dropped connection is an uncaught exception. The pool repeats the error of
  // an idle client, which that client's own listener has already logged.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const reason = describeConnectionError(error);
    throw new OperatorError(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, {
      cause: error,
    });
  }
  return drizzle(pool, DRIZZLE_OPTIONS);
}

function describeConnectionError(error: unknown): string {
  // Node reports one error per address when a host name resolves to several.
  if (error instanceof AggregateError) return describeConnectionError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
