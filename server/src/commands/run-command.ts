import { readConfiguration } from '../configuration.ts';
import type { Context } from '../context.ts';
import { assertMigrated } from '../db/migrate.ts';
import type { Dependencies } from '../dependencies.ts';
import { runWithDependencies } from '../run-with-dependencies.ts';

/** Runs the action of a command that needs a migrated database. */
export function runCommand(
  action: (context: Context, dependencies: Dependencies) => Promise<void>,
): Promise<void> {
  return runWithDependencies(readConfiguration(process.env), 'warn', async (dependencies) => {
    const { database, clock } = dependencies;
    await assertMigrated(database);
    await action({ database, now: clock.getNow() }, dependencies);
  });
}
