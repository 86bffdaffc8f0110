import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';

const LOCK_TIMEOUT_SECONDS = 5;

/** Until the transaction ends, a statement that waits longer for a lock fails. */
export async function setLockTimeout({ database }: Context): Promise<void> {
  await database.execute(sql.raw(`set local lock_timeout = '${LOCK_TIMEOUT_SECONDS}s'`));
}
