// The server of the app's tests and screenshots: a temporary database, a free port, and the routes
// of test-routes.ts. It prints its addresses as one line of JSON. `--demo` seeds the demo store.
import cors from 'cors';
import type { Dependencies } from '../src/dependencies.ts';
import { runProgram, waitForShutdownSignal } from '../src/run-program.ts';
import { startServer } from '../src/start-server.ts';
import { seedDemoStores } from './demo/seed-demo-stores.ts';
import { runWithTemporaryDependencies } from './temporary-dependencies.ts';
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

await runProgram(() => runWithTemporaryDependencies(serveTests, process.env.PORT));
