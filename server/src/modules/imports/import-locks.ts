import { type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';

// PostgreSQL releases advisory locks when their process dies, so a crash leaves nothing locked.

/** Runs `work` as the store's only import. The locks have a connection of their own. */
export function runWithImportLock<Result>(
  context: StoreContext,
  runId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    const { database, store } = transaction;
    if (!(await tryLock(transaction, sql`pg_try_advisory_xact_lock(${buildLockKey(store.id)})`))) {
      throw new ApiError('import_in_progress', `An import is running for slug=${store.slug}`);
    }
    await database.execute(sql`select pg_advisory_xact_lock(${buildLockKey(store.id, runId)})`);
    return work();
  });
}

export async function isRunLocked(context: StoreContext, runId: string): Promise<boolean> {
  const lockKey = buildLockKey(context.store.id, runId);
  return !(await tryLock(context, sql`pg_try_advisory_xact_lock_shared(${lockKey})`));
}

function buildLockKey(...ids: string[]): SQL {
  return sql`hashtextextended(${['import', ...ids].join(':')}, 0)`;
}

async function tryLock({ database }: StoreContext, lockCall: SQL): Promise<boolean> {
  const { rows } = await database.execute<{ acquired: boolean }>(
    sql`select ${lockCall} as acquired`,
  );
  return getOnlyRow(rows).acquired;
}
