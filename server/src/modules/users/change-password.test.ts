import { describe, expect, it } from 'vitest';
import { SAMPLE_PASSWORD } from '../../../dev/sample-store.ts';
import { readBody } from '../../../tests/support/factories.ts';
import { requestLogin } from '../../../tests/support/team-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { authenticateAccessToken } from '../auth/authenticate-access-token.ts';
import { resetPassword } from '../auth/reset-password.ts';
import { changePassword } from './change-password.ts';

const passwordChange = { currentPassword: SAMPLE_PASSWORD, newPassword: 'new password' };

function requestChange({ staff }: TestStore, fields = {}) {
  return staff.post('/api/me/password').send({ ...passwordChange, ...fields });
}

describe('POST /api/me/password', () => {
  it('replaces the password', async () => {
    const store = await createTestStore();

    await readBody(requestChange(store));

    expect((await requestLogin(store, store.staff.user)).status).toBe(401);
    expect((await requestLogin(store, store.staff.user, 'new password')).status).toBe(200);
  });

  it("revokes only the user's other sessions", async () => {
    const store = await createTestStore();
    const { refreshToken } = await readBody(requestLogin(store, store.staff.user));

    await readBody(requestChange(store));

    expect((await store.anonymous.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
    expect((await store.staff.get('/api/me')).status).toBe(200);
    expect((await store.owner.get('/api/me')).status).toBe(200);
  });

  it('answers a wrong current password with 400, not 401', async () => {
    const response = await requestChange(await createTestStore(), { currentPassword: 'wrong' });

    expect(response).toMatchObject({ status: 400, body: { code: 'incorrect_password' } });
  });

  it('rejects a new password under 8 characters', async () => {
    const response = await requestChange(await createTestStore(), { newPassword: '1234567' });

    expect(response.body.fieldErrors).toHaveProperty('newPassword');
  });

  it('rejects even the correct password after 10 attempts', async () => {
    const store = await createTestStore();
    await Promise.all(
      Array.from({ length: 10 }, () => requestChange(store, { currentPassword: 'wrong' })),
    );

    expect((await requestChange(store)).status).toBe(429);
  });

  it('does not overwrite a reset that happened after the request was authorized', async () => {
    const { staff, getContext } = await createTestStore();
    const authorizedContext = await authenticateAccessToken(getContext(), staff.accessToken);
    await resetPassword(getContext(), staff.user.id, 'reset password');

    await expect(changePassword(authorizedContext, passwordChange)).rejects.toMatchObject({
      code: 'incorrect_password',
    });
  });
});
