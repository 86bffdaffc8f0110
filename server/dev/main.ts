import { networkInterfaces } from 'node:os';
import cors from 'cors';
import { readConfiguration } from '../src/configuration.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { startJobs } from '../src/jobs/start-jobs.ts';
import { stores } from '../src/modules/stores/tables.ts';
import { runProgram, waitForShutdownSignal } from '../src/run-program.ts';
import { runWithDependencies } from '../src/run-with-dependencies.ts';
import { startServer } from '../src/start-server.ts';
import { createDevelopmentDatabaseIfMissing, developmentDatabaseUrl } from './databases.ts';
import { seedDemoStores } from './demo/seed-demo-stores.ts';
import { printDemoLogins } from './print-demo-logins.ts';

/** A phone cannot reach this computer as `localhost`. */
function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

async function serveDemo(dependencies: Dependencies): Promise<void> {
  await migrateDatabase(dependencies.database);
  if ((await dependencies.database.$count(stores)) === 0) {
    console.log('Seeding the demo store...');
    await seedDemoStores(dependencies);
  }

  // The browser preview has its own origin.
  const server = await startServer(dependencies, [cors()]);
  const scheduler = await startJobs(dependencies);
  await printDemoLogins(dependencies);

  await waitForShutdownSignal();
  await Promise.all([server.stop(), scheduler.stop()]);
}

await runProgram(async () => {
  const configuration = readConfiguration({ ...process.env, DATABASE_URL: developmentDatabaseUrl });
  if (!process.env.PUBLIC_URL) {
    configuration.publicUrl = `http://${findNetworkAddress()}:${configuration.port}`;
  }
  await createDevelopmentDatabaseIfMissing();
  await runWithDependencies(configuration, 'warn', serveDemo);
});
