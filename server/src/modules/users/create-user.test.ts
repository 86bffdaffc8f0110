import { describe, expect, it } from 'vitest';
import { readBody } from '../../../tests/support/factories.ts';
import { buildUserInput, requestLogin } from '../../../tests/support/team-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

describe('POST /api/users', () => {
  it('adds a user who signs in with the given role, and returns no password', async () => {
    const store = await createTestStore();
    const input = buildUserInput({ email: ' Noor@Example.com', role: 'finance' });

    const response = await store.owner.post('/api/users').send(input);

    expect(response.status).toBe(201);
    expect(response.text).not.toMatch(/password/i);
    const { user } = await readBody(requestLogin(store, { email: 'noor@example.com' }));
    expect(user).toMatchObject({ id: input.id, email: 'noor@example.com', role: 'finance' });
  });

  it('returns one user for racing replays', async () => {
    const { owner } = await createTestStore();
    const input = buildUserInput();

    const [first, second] = await Promise.all([
      readBody(owner.post('/api/users').send(input)),
      readBody(owner.post('/api/users').send(input)),
    ]);

    expect(second).toEqual(first);
  });

  it.each([{ role: 'owner' }, { password: 'another password' }])(
    'rejects a replay with %o',
    async (changes) => {
      const { owner } = await createTestStore();
      const input = buildUserInput();
      await readBody(owner.post('/api/users').send(input));

      const response = await owner.post('/api/users').send({ ...input, ...changes });

      expect(response.body.code).toBe('id_conflict');
    },
  );

  it("rejects another user's e-mail address in any case", async () => {
    const { owner, staff } = await createTestStore();
    const input = buildUserInput({ email: staff.user.email.toUpperCase() });

    const response = await owner.post('/api/users').send(input);

    expect(response.body).toMatchObject({
      code: 'email_taken',
      fieldErrors: { email: expect.any(String) },
    });
  });

  it.each([{ name: ' ' }, { email: 'noor' }, { role: 'admin' }, { password: '1234567' }])(
    'rejects %o',
    async (fields) => {
      const { owner } = await createTestStore();

      const response = await owner.post('/api/users').send(buildUserInput(fields));

      expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(fields));
    },
  );
});
