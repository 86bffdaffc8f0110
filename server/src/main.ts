import { readConfiguration } from './configuration.ts';
import { assertMigrated } from './db/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobs } from './jobs/start-jobs.ts';
import { runProgram, waitForShutdownSignal } from './run-program.ts';
import { runWithDependencies } from './run-with-dependencies.ts';
import { startServer } from './start-server.ts';

async function serveUntilShutdown(dependencies: Dependencies): Promise<void> {
  const { database, logger } = dependencies;
  await assertMigrated(database);
  const server = await startServer(dependencies);
  const scheduler = await startJobs(dependencies);
  logger.info({ port: server.port }, 'Server listening');

  const signal = await waitForShutdownSignal();
  logger.info({ signal }, 'Server stopping');
  await Promise.all([server.stop(), scheduler.stop()]);
}

await runProgram(() =>
  runWithDependencies(readConfiguration(process.env), 'info', serveUntilShutdown),
);
