import { Pool } from 'pg';
import { hasSqlState } from './database-errors.ts';
import { type Database, wrapConnection } from './database.ts';
import { memoizeByIdentity } from './memoize.ts';

const MAX_ATTEMPT_COUNT = 3;

// One instance per connection, so that prepared queries are reused across its transactions.
const getConnectionDatabase = memoizeByIdentity(wrapConnection);

/**
 * Runs `work` with a copy of `context` whose queries form one transaction. A nested call joins the
 * outer transaction. After a deadlock `work` runs again, so it must only write to the database.
 */
export async function runInTransaction<Context extends { database: Database }, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const pool = context.database.$client;
  if (!(pool instanceof Pool)) return work(context);

  for (let attempt = 1; ; attempt++) {
    // Drizzle's own checkout does not release the connection when BEGIN fails.
    const connection = await pool.connect();
    try {
      const database = getConnectionDatabase(connection);
      return await database.transaction(() => work({ ...context, database }));
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT || !hasSqlState(error, 'deadlock')) throw error;
    } finally {
      connection.release();
    }
  }
}
