import { sql } from 'drizzle-orm';
import type { Context, StoreContext } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';

export const STORE_CHANGE_CHANNEL = 'store_changes';

export interface StoreChange {
  storeId: string;
  /** `records`: data on screens. `notifications`: new ones exist. `access`: sessions or roles. */
  topic: 'records' | 'notifications' | 'access';
}

/** Tells every server process of a change. PostgreSQL delivers it when the transaction commits. */
export async function announceChange({ database }: Context, change: StoreChange): Promise<void> {
  await database.execute(sql`select pg_notify(${STORE_CHANGE_CHANNEL}, ${JSON.stringify(change)})`);
}

/** Runs an operation as one transaction, after which the store's open screens refresh. */
export function changeStoreRecords<OperationContext extends StoreContext, Result>(
  context: OperationContext,
  work: (transaction: OperationContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    await announceChange(transaction, { storeId: context.store.id, topic: 'records' });
    return work(transaction);
  });
}
