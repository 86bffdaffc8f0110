import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runCli } from '../../tests/support/run-cli.ts';
import { createTestStore } from '../../tests/support/test-store.ts';

function listCreateStoreArguments(options: Record<string, string>) {
  const allOptions = {
    name: 'Corner Shop',
    slug: randomUUID(),
    currency: 'usd',
    timezone: 'America/New_York',
    country: 'us',
    'tax-percent': '8.875',
    'owner-name': 'Owner',
    'owner-email': 'Owner@example.com',
    ...options,
  };
  return [
    'create-store',
    ...Object.entries(allOptions).map(([name, value]) => `--${name}=${value}`),
  ];
}

async function logIn(slug: string, email: string, password: string | undefined) {
  const { anonymous } = await createTestStore();
  return anonymous.post('/auth/login').send({ storeAddress: `localhost/${slug}`, email, password });
}

describe('create-store', () => {
  it('creates a store whose owner signs in with the printed password', async () => {
    const slug = randomUUID();

    const { stdout } = await runCli(listCreateStoreArguments({ slug }));

    const response = await logIn(slug, 'owner@example.com', /Password.*: (\S+)/.exec(stdout)?.[1]);
    expect(response.body).toMatchObject({
      user: { role: 'owner' },
      store: { currency: 'USD', taxRatePpm: 88_750 },
    });
  });

  it('names each invalid option', async () => {
    const result = await runCli(
      listCreateStoreArguments({ timezone: 'Mars/Olympus', 'tax-percent': '8,875' }),
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr:
        'timezone: must be an IANA timezone; taxPercent: must be a number with at most 4 decimals\n',
    });
  });
});

describe('reset-password', () => {
  it("replaces the user's sessions by the password from standard input", async () => {
    const store = await createTestStore();
    const { email } = store.staff.user;

    await runCli(['reset-password', '--slug', store.slug, '--email', email, '--password-stdin'], {
      input: 'new password\n',
    });

    expect((await store.staff.get('/api/me')).status).toBe(401);
    expect((await logIn(store.slug, email, 'new password')).status).toBe(200);
  });
});

describe('migrate', () => {
  it('reports a missing database in one line that names DATABASE_URL', async () => {
    const { dependencies } = await createTestStore();
    const databaseUrl = new URL(dependencies.configuration.databaseUrl);
    databaseUrl.pathname += '_missing';

    const { exitCode, stderr } = await runCli(['migrate'], {
      environment: { DATABASE_URL: databaseUrl.href },
    });

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Cannot connect to PostgreSQL at DATABASE_URL: .*\n$/);
  });
});
