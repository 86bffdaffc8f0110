import { Option } from 'commander';
import type { StoreContext } from '../context.ts';
import type { Dependencies } from '../dependencies.ts';
import { findStoreBySlug } from '../modules/stores/find-store.ts';
import { OperatorError } from '../operator-error.ts';
import { runCommand } from './run-command.ts';

export const slugOption = new Option('--slug <slug>', "the store's slug").makeOptionMandatory();

/** Runs the action of a command that works on one store. */
export function runStoreCommand(
  slug: string,
  action: (context: StoreContext, dependencies: Dependencies) => Promise<void>,
): Promise<void> {
  return runCommand(async (context, dependencies) => {
    const store = await findStoreBySlug(context.database, slug);
    if (!store) throw new OperatorError(`No store has slug=${slug}`);
    await action({ ...context, store, user: null }, dependencies);
  });
}
