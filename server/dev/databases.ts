import { randomBytes } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import { hasSqlState } from '../src/db/database-errors.ts';
import { connectDatabase, type PooledDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';

export const developmentDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tillside';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createDevelopmentDatabaseIfMissing(): Promise<void> {
  try {
    await useDatabase(developmentDatabaseUrl, () => Promise.resolve());
  } catch (error) {
    if (!hasSqlState(error, 'unknownDatabase')) throw error;
    const name = decodeURIComponent(new URL(developmentDatabaseUrl).pathname.slice(1));
    await executeOnCluster(sql`create database ${sql.identifier(name)}`);
  }
}

/** Creates a migrated database with a random name, beside the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `tillside_temporary_${randomBytes(6).toString('hex')}`;
  const url = getSiblingUrl(name);
  await executeOnCluster(sql`create database ${sql.identifier(name)}`);
  await useDatabase(url, migrateDatabase);
  return {
    url,
    drop: () => executeOnCluster(sql`drop database ${sql.identifier(name)} with (force)`),
  };
}

function getSiblingUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function executeOnCluster(statement: SQL): Promise<void> {
  return useDatabase(getSiblingUrl('postgres'), (database) => database.execute(statement));
}

async function useDatabase(
  url: string,
  work: (database: PooledDatabase) => Promise<unknown>,
): Promise<void> {
  const database = await connectDatabase(url, createLogger('error'));
  try {
    await work(database);
  } finally {
    await database.$client.end();
  }
}
