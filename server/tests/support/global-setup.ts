import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../dev/databases.ts';

declare module 'vitest' {
  interface ProvidedContext {
    environment: { DATABASE_URL: string; MEDIA_DIRECTORY: string; HOST: string; PORT: string };
  }
}

export default async function setUpTestRun(project: TestProject) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tillside-media-'));
  project.provide('environment', {
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  });

  return async () => {
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  };
}
