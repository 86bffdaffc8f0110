import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import type { TestStore } from './testStore';

/** Expires the store's overdue quotes and sends its due reminders, through the server's CLI. */
export async function runExpiryJob(store: TestStore) {
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli.ts', 'expire-quotes', '--slug', store.slug],
    {
      cwd: path.resolve(__dirname, '../../server'),
      env: { ...process.env, DATABASE_URL: process.env.TEST_DATABASE_URL },
    },
  );
}
