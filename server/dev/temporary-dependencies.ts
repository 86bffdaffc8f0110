import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfiguration } from '../src/configuration.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { runWithDependencies } from '../src/run-with-dependencies.ts';
import { createTemporaryDatabase } from './databases.ts';

/** Runs `work` with its own database and media directory, and removes both afterwards. */
export async function runWithTemporaryDependencies<Result>(
  work: (dependencies: Dependencies) => Promise<Result>,
  port = '0',
): Promise<Result> {
  const database = await createTemporaryDatabase();
  const configuration = readConfiguration({
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: port,
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'tillside-media-')),
  });
  try {
    return await runWithDependencies(configuration, 'error', work);
  } finally {
    await database.drop();
    await rm(configuration.mediaDirectory, { recursive: true });
  }
}
