import { Command } from 'commander';
import type { Context, StoreContext } from '../context.ts';
import { verifyLedger } from '../modules/ledger/verification/verify-ledger.ts';
import { stores } from '../modules/stores/tables.ts';
import { runCommand } from './run-command.ts';
import { runStoreCommand } from './store-option.ts';

export const verifyLedgerCommand = new Command('verify-ledger')
  .description('recompute every stored balance and rollup, and exit with 1 if any differs')
  .option('--slug <slug>', "one store's slug (default: all stores)")
  .action(({ slug }: { slug?: string }) =>
    slug === undefined ? runCommand(verifyAllStores) : runStoreCommand(slug, verifyStore),
  );

async function verifyAllStores(context: Context): Promise<void> {
  for (const store of await context.database.select().from(stores).orderBy(stores.slug)) {
    await verifyStore({ ...context, store, user: null });
  }
}

async function verifyStore(context: StoreContext): Promise<void> {
  const { slug } = context.store;
  const differences = await verifyLedger(context);
  for (const { tableName, rowKey, columnName, stored, expected } of differences) {
    const values = `stored=${stored ?? 'none'} expected=${expected ?? 'none'}`;
    console.log(`${slug}: ${tableName}.${columnName} ${rowKey} ${values}`);
  }
  console.log(`${slug}: differenceCount=${differences.length}`);
  if (differences.length > 0) process.exitCode = 1;
}
