// The server of the app's tests and screenshots: a temporary database, a free port, and the routes
// of test-routes.ts. It prints its addresses as one line of JSON. `--demo` seeds the demo store.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import cors from 'cors';
import { readConfiguration } from '../src/configuration.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { runProgram, waitForShutdownSignal } from '../src/run-program.ts';
import { runWithDependencies } from '../src/run-with-dependencies.ts';
import { startServer } from '../src/start-server.ts';
import { createTemporaryDatabase } from './databases.ts';
import { seedDemoStores } from './demo/seed-demo-stores.ts';
import { createTestRouter } from './test-routes.ts';

async function serveTests(dependencies: Dependencies): Promise<void> {
  const { configuration } = dependencies;
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(dependencies, [cors(), createTestRouter(dependencies)]);
  configuration.publicUrl = `http://${configuration.host}:${server.port}`;

  try {
    if (process.argv.includes('--demo')) await seedDemoStores(dependencies);
    console.log(
      JSON.stringify({ url: configuration.publicUrl, databaseUrl: configuration.databaseUrl }),
    );
    await shutdownSignal;
  } finally {
    await server.stop();
  }
}

await runProgram(async () => {
  const database = await createTemporaryDatabase();
  const configuration = readConfiguration({
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: process.env.PORT ?? '0',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'tillside-media-')),
  });
  try {
    await runWithDependencies(configuration, 'error', serveTests);
  } finally {
    await database.drop();
    await rm(configuration.mediaDirectory, { recursive: true });
  }
});
