import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/**
 * Starts the real server on a temporary database and a free port, and publishes both to the test
 * workers as TEST_SERVER_URL and TEST_DATABASE_URL. Returns the function that stops it.
 * If TEST_SERVER_URL is already set, that server is used instead.
 */
export async function startTestServer({ hasDemoStore = false } = {}) {
  if (process.env.TEST_SERVER_URL) return () => Promise.resolve();

  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/test-server.ts', ...(hasDemoStore ? ['--demo'] : [])],
    { cwd: SERVER_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exitEvent = once(server, 'exit');

  const readyLine = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      if (line.includes('"databaseUrl"')) resolve(line);
      else console.log(line);
    });
    server.once('exit', (code) => reject(new Error(`Test server exited with code=${code}`)));
  });
  const { url, databaseUrl } = JSON.parse(readyLine);
  process.env.TEST_SERVER_URL = url;
  process.env.TEST_DATABASE_URL = databaseUrl;

  return async () => {
    delete process.env.TEST_SERVER_URL;
    server.kill('SIGTERM');
    await exitEvent;
  };
}

export function getServerUrl() {
  const url = process.env.TEST_SERVER_URL;
  if (!url) throw new Error('TEST_SERVER_URL is not set: only tests under tests/ have a server');
  return url;
}
