import { describe, expect, it } from 'vitest';
import { SAMPLE_PASSWORD } from '../../../dev/sample-store.ts';
import { readBody } from '../../../tests/support/factories.ts';
import { createTestStore, database, type TestStore } from '../../../tests/support/test-store.ts';
import { matchRecord } from '../../db/expressions.ts';
import { type User, users } from '../users/tables.ts';

function logIn(store: TestStore, fields = {}) {
  return store.anonymous.post('/auth/login').send({
    storeAddress: `admin.example.com/${store.slug}`,
    email: store.staff.user.email,
    password: SAMPLE_PASSWORD,
    ...fields,
  });
}

function getCurrentUser(store: TestStore, accessToken: string) {
  return store.anonymous.get('/api/me').auth(accessToken, { type: 'bearer' });
}

function refreshTokens(store: TestStore, refreshToken: string) {
  return store.anonymous.post('/auth/refresh').send({ refreshToken });
}

function updateUser(user: User, changes: Partial<User>) {
  return database
    .update(users)
    .set(changes)
    .where(matchRecord(users, user.storeId, user.id));
}

describe('POST /auth/login', () => {
  it('returns an access token for the user', async () => {
    const store = await createTestStore();

    const { accessToken } = await readBody(logIn(store));

    expect((await getCurrentUser(store, accessToken)).body.user.id).toBe(store.staff.user.id);
  });

  it('returns the user without the password hash', async () => {
    const store = await createTestStore();
    const { id, name, email } = store.staff.user;

    const { user } = await readBody(logIn(store));

    expect(user).toEqual({ id, storeId: store.id, name, email, role: 'staff', pushEnabled: true });
  });

  it.each([
    ['JPY', 0],
    ['USD', 2],
    ['KWD', 3],
  ])('returns the ISO 4217 exponent of %s', async (currency, currencyExponent) => {
    const store = await createTestStore({ currency });

    expect((await logIn(store)).body.store).toMatchObject({ currency, currencyExponent });
  });

  it('ignores case and surrounding spaces in the store address and the e-mail', async () => {
    const store = await createTestStore();

    const response = await logIn(store, {
      storeAddress: ` HTTPS://Admin.Example.com:8443/${store.slug.toUpperCase()}/ `,
      email: ` ${store.staff.user.email.toUpperCase()} `,
    });

    expect(response.status).toBe(200);
  });

  it.each([
    { storeAddress: 'admin.example.com/unknown' },
    { email: 'unknown@example.com' },
    { password: 'incorrect' },
  ])('answers the same 401 for %j', async (fields) => {
    const store = await createTestStore();

    const response = await logIn(store, fields);

    expect(response).toMatchObject({
      status: 401,
      body: {
        code: 'invalid_credentials',
        message: 'storeAddress, email or password is incorrect',
      },
    });
  });

  it('answers 403 for the correct password of a user whose access was removed', async () => {
    const store = await createTestStore();
    await updateUser(store.staff.user, { active: false });

    expect(await logIn(store)).toMatchObject({ status: 403, body: { code: 'access_removed' } });
  });

  it('answers 429 after ten failures, even for the correct password', async () => {
    const store = await createTestStore();
    await Promise.all(Array.from({ length: 10 }, () => logIn(store, { password: 'incorrect' })));

    const response = await logIn(store);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('does not count successful attempts towards the rate limit', async () => {
    const store = await createTestStore();
    await Promise.all(Array.from({ length: 10 }, () => logIn(store)));

    expect((await logIn(store)).status).toBe(200);
  });
});

describe('an access token', () => {
  it('expires after expiresInSeconds', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
    const { accessToken, expiresInSeconds } = await readBody(logIn(store));

    store.setNow('2026-10-21T16:00:00Z');

    expect(expiresInSeconds).toBe(3600);
    expect((await getCurrentUser(store, accessToken)).status).toBe(401);
  });

  it('follows a role change on the next request', async () => {
    const store = await createTestStore();

    await updateUser(store.finance.user, { role: 'staff' });

    expect((await store.finance.post('/api/payments')).status).toBe(403);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the same refresh token again after a lost response', async () => {
    const store = await createTestStore();
    const { refreshToken } = await readBody(logIn(store));
    await refreshTokens(store, refreshToken);

    const { accessToken } = await readBody(refreshTokens(store, refreshToken));

    expect((await getCurrentUser(store, accessToken)).status).toBe(200);
  });

  it('rejects a session that was idle for 90 days', async () => {
    const store = await createTestStore({ now: '2026-01-01T00:00:00Z' });
    const { refreshToken } = await readBody(logIn(store));

    store.setNow('2026-04-02T00:00:00Z');

    expect((await refreshTokens(store, refreshToken)).status).toBe(401);
  });

  it('extends a session that is in use', async () => {
    const store = await createTestStore({ now: '2026-01-01T00:00:00Z' });
    const { refreshToken } = await readBody(logIn(store));
    store.setNow('2026-03-01T00:00:00Z');
    await refreshTokens(store, refreshToken);

    store.setNow('2026-05-01T00:00:00Z');

    expect((await refreshTokens(store, refreshToken)).status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens of the session', async () => {
    const store = await createTestStore();
    const { accessToken, refreshToken } = await readBody(logIn(store));

    await store.anonymous.post('/auth/logout').send({ refreshToken });

    expect((await getCurrentUser(store, accessToken)).status).toBe(401);
    expect((await refreshTokens(store, refreshToken)).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const store = await createTestStore();
    const { refreshToken } = await readBody(logIn(store));

    await store.anonymous.post('/auth/logout').send({ refreshToken });

    expect((await store.staff.get('/api/me')).status).toBe(200);
  });
});
