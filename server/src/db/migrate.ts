import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { OperatorError } from '../operator-error.ts';
import { hasSqlState } from './database-errors.ts';
import { type PooledDatabase, wrapConnection } from './database.ts';

const migrationConfig = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** Applies pending migrations. Concurrent calls run one after the other. */
export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  const connection = await database.$client.connect();
  try {
    await connection.query(`select pg_advisory_lock(hashtext('tillside_migrations'))`);
    await migrate(wrapConnection(connection), migrationConfig);
  } finally {
    // Closing the connection releases the advisory lock.
    connection.release(true);
  }
}

export async function assertMigrated(database: PooledDatabase): Promise<void> {
  const appliedCount = await countAppliedMigrations(database);
  const pendingCount = readMigrationFiles(migrationConfig).length - appliedCount;
  if (pendingCount > 0) {
    throw new OperatorError(
      `The database at DATABASE_URL has pending migrations (${pendingCount}). Run the migrate command.`,
    );
  }
}

async function countAppliedMigrations(database: PooledDatabase): Promise<number> {
  try {
    return await database.$count(sql`drizzle.__drizzle_migrations`);
  } catch (error) {
    if (hasSqlState(error, 'unknownTable')) return 0;
    throw error;
  }
}
