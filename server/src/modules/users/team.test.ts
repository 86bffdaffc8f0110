import { describe, expect, it } from 'vitest';
import { readBody } from '../../../tests/support/factories.ts';
import { connectSocket, waitForEvent } from '../../../tests/support/sockets.ts';
import {
  requestAccessRemoval,
  requestLogin,
  requestRoleChange,
} from '../../../tests/support/team-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { listTeamMembers } from './list-team-members.ts';
import { removeUserAccess } from './update-user.ts';

/** Calls every route of one user, and returns the distinct statuses. */
async function listUserRouteStatuses(client: TestStore['owner'], userId: string) {
  const responses = await Promise.all([
    client.get(`/api/users/${userId}`),
    client.post(`/api/users/${userId}/role`).send({ role: 'owner' }),
    client.post(`/api/users/${userId}/password`).send({ password: 'new password' }),
    client.post(`/api/users/${userId}/remove-access`),
    client.post(`/api/users/${userId}/restore-access`),
  ]);
  return [...new Set(responses.map(({ status }) => status))];
}

describe('the team', () => {
  it('is listed by name, with removed users last', async () => {
    const { owner, finance } = await createTestStore();
    await readBody(requestAccessRemoval(owner, finance));

    const { items } = await readBody(owner.get('/api/users'));

    expect(items).toMatchObject([
      { name: 'Maren Holt', active: true, isLastOwner: true },
      { name: 'Sana Reyes', active: true, isLastOwner: false },
      { name: 'Felix Okafor', active: false },
    ]);
  });

  it.each(['finance', 'staff'] as const)('is forbidden to %s', async (role) => {
    const client = (await createTestStore())[role];

    expect((await client.get('/api/users')).status).toBe(403);
    expect((await client.post('/api/users')).status).toBe(403);
    expect(await listUserRouteStatuses(client, client.user.id)).toEqual([403]);
  });

  it("answers 404 for another store's user", async () => {
    const { owner } = await createTestStore();
    const otherStore = await createTestStore();

    expect(await listUserRouteStatuses(owner, otherStore.staff.user.id)).toEqual([404]);
  });
});

describe('a role change', () => {
  it("applies to the user's next request", async () => {
    const { owner, staff } = await createTestStore();

    await readBody(requestRoleChange(owner, staff, 'owner'));

    expect((await staff.get('/api/users')).status).toBe(200);
  });

  it("makes the user's open socket refresh, and keeps it connected", async () => {
    const { url, owner, finance } = await createTestStore();
    const socket = await connectSocket(url, finance.accessToken);
    const refreshEvent = waitForEvent(socket, 'records:changed');

    await readBody(requestRoleChange(owner, finance, 'staff'));

    await refreshEvent;
    expect(socket.connected).toBe(true);
  });
});

describe('a password reset', () => {
  it("revokes the user's sessions and replaces the password", async () => {
    const store = await createTestStore();
    const { user } = store.staff;
    const password = 'new password';

    await readBody(store.owner.post(`/api/users/${user.id}/password`).send({ password }));

    expect((await store.staff.get('/api/me')).status).toBe(401);
    expect((await requestLogin(store, user)).status).toBe(401);
    expect((await requestLogin(store, user, password)).status).toBe(200);
  });

  it("cannot bypass the check of the owner's own current password", async () => {
    const { owner } = await createTestStore();

    const response = await owner
      .post(`/api/users/${owner.user.id}/password`)
      .send({ password: 'new password' });

    expect(response.status).toBe(403);
  });
});

describe('removing access', () => {
  it("ends the user's requests and sign-ins", async () => {
    const store = await createTestStore();

    await readBody(requestAccessRemoval(store.owner, store.staff));

    expect((await store.staff.get('/api/me')).status).toBe(401);
    expect((await requestLogin(store, store.staff.user)).body.code).toBe('access_removed');
  });

  it("disconnects the user's open socket", async () => {
    const { url, owner, staff } = await createTestStore();
    const disconnection = waitForEvent(await connectSocket(url, staff.accessToken), 'disconnect');

    await readBody(requestAccessRemoval(owner, staff));

    expect(await disconnection).toBe('io server disconnect');
  });

  it('is undone by restoring access, which revives no session', async () => {
    const store = await createTestStore();
    await readBody(requestAccessRemoval(store.owner, store.staff));

    await readBody(store.owner.post(`/api/users/${store.staff.user.id}/restore-access`));

    expect((await store.staff.get('/api/me')).status).toBe(401);
    expect((await requestLogin(store, store.staff.user)).status).toBe(200);
  });
});

describe('the last active owner', () => {
  it('keeps role and access, even if a removed user has the owner role', async () => {
    const { owner, finance } = await createTestStore();
    await readBody(requestRoleChange(owner, finance, 'owner'));
    await readBody(requestAccessRemoval(owner, finance));

    expect((await requestRoleChange(owner, owner, 'staff')).body.code).toBe('last_owner');
    expect((await requestAccessRemoval(owner, owner)).body.code).toBe('last_owner');
  });

  it('can change role once there is another owner', async () => {
    const { owner, finance } = await createTestStore();
    await readBody(requestRoleChange(owner, finance, 'owner'));

    expect((await requestRoleChange(owner, owner, 'staff')).body.role).toBe('staff');
  });

  it('remains when all owners remove their own role or access concurrently', async () => {
    const { owner, finance, staff, getContext } = await createTestStore();
    await readBody(requestRoleChange(owner, finance, 'owner'));
    await readBody(requestRoleChange(owner, staff, 'owner'));

    const responses = await Promise.all([
      requestRoleChange(owner, owner, 'staff'),
      requestAccessRemoval(finance, finance),
      requestAccessRemoval(staff, staff),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 409]);
    const team = await listTeamMembers(getContext());
    expect(team.filter(({ active, role }) => active && role === 'owner')).toHaveLength(1);
  });
});

it('rejects a team change whose owner was removed after the request was authorized', async () => {
  const { owner, finance, staff, getContext } = await createTestStore();
  await readBody(requestRoleChange(owner, finance, 'owner'));
  const authorizedContext = { ...getContext(), user: owner.user };
  await readBody(requestAccessRemoval(finance, owner));

  await expect(removeUserAccess(authorizedContext, staff.user.id)).rejects.toMatchObject({
    code: 'forbidden',
  });
});
