import supertest from 'supertest';
import { inject, onTestFinished } from 'vitest';
import { createSampleStore } from '../../dev/sample-store.ts';
import { readConfiguration } from '../../src/configuration.ts';
import { connectDatabase } from '../../src/db/database.ts';
import { createLogger } from '../../src/logger.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import type { NewStore } from '../../src/modules/stores/schemas.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { startServer } from '../../src/start-server.ts';

const configuration = readConfiguration(inject('environment'));
const logger = createLogger('error');
export const database = await connectDatabase(configuration.databaseUrl, logger);

/** Tokens issued at this instant stay valid wherever a test moves the clock. */
const TOKEN_ISSUE_INSTANT = new Date('2900-01-01T00:00:00Z');

export type TestStore = Awaited<ReturnType<typeof createTestStore>>;

/**
 * Creates a store (USD, Chicago, 10% tax) and a server whose clock stands at `now`, by default a
 * Wednesday morning. `owner`, `finance` and `staff` are signed-in clients.
 */
export async function createTestStore({
  now = '2026-10-21T15:00:00Z',
  ...settings
}: Partial<NewStore> & { now?: string } = {}) {
  let currentInstant = new Date(now);
  const dependencies = { configuration, database, logger, clock: { getNow: () => currentInstant } };
  const server = await startServer(dependencies);
  onTestFinished(server.stop);

  const url = `http://127.0.0.1:${server.port}`;
  const { store, users } = await createSampleStore({ database, now: currentInstant }, settings);

  async function createClient(user: User) {
    const { accessToken } = await createSession({ database, now: TOKEN_ISSUE_INSTANT }, user);
    const agent = supertest.agent(url).auth(accessToken, { type: 'bearer' });
    return Object.assign(agent, { user, accessToken });
  }

  return {
    id: store.id,
    slug: store.slug,
    url,
    dependencies,
    anonymous: supertest(url),
    owner: await createClient(users.owner),
    finance: await createClient(users.finance),
    staff: await createClient(users.staff),
    /** For calling an operation directly, as a job does. */
    getContext: () => ({ database, now: currentInstant, store, user: null }),
    setNow: (instant: string) => {
      currentInstant = new Date(instant);
    },
  };
}
