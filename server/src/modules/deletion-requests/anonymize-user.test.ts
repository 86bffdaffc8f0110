import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOrder, getMetrics, payOrder, readBody } from '../../../tests/support/factories.ts';
import { createInstallation } from '../../../tests/support/notification-factories.ts';
import { connectSocket, waitForEvent } from '../../../tests/support/sockets.ts';
import {
  createRecordsInEveryModule,
  findTablesContaining,
} from '../../../tests/support/store-activity.ts';
import {
  buildUserInput,
  createDeletionRequest,
  createUserClient,
  requestDeletionCompletion,
  requestLogin,
} from '../../../tests/support/team-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

async function deleteUserData({ owner }: TestStore, client: TestStore['owner']) {
  await readBody(requestDeletionCompletion(owner, await createDeletionRequest(client)));
}

describe('a completed deletion', () => {
  it("leaves the user's name and e-mail address in no column", async () => {
    const store = await createTestStore();
    const marker = randomUUID();
    const client = await createUserClient(store, {
      role: 'owner',
      name: marker,
      email: `${marker}@example.com`,
    });
    await createRecordsInEveryModule(store, client);
    await requestLogin(store, client.user, 'wrong password');
    expect(await findTablesContaining(marker)).toContain('users');

    await deleteUserData(store, client);

    expect(await findTablesContaining(marker)).toEqual([]);
  });

  it("deletes the user's own rows, and no record that they authored", async () => {
    const store = await createTestStore();
    const client = await createUserClient(store, { role: 'owner' });
    const installation = await createInstallation(store, client.user);
    await createRecordsInEveryModule(store, client);
    const tablesBefore = await findTablesContaining(client.user.id);

    await deleteUserData(store, client);

    const tablesAfter = await findTablesContaining(client.user.id);
    expect(tablesBefore.filter((name) => !tablesAfter.includes(name))).toEqual([
      'notification_preferences',
      'notifications',
      'request_hashes',
      'sessions',
      'unread_messages',
    ]);
    expect(await findTablesContaining(installation.id)).toEqual([]);
  });

  it("keeps the store's figures, with an anonymous author", async () => {
    const store = await createTestStore();
    const payment = await payOrder({ ...store, owner: store.finance }, await createOrder(store));
    const metrics = await getMetrics(store);

    await deleteUserData(store, store.finance);

    expect(await getMetrics(store)).toEqual(metrics);
    const { authorName } = await readBody(store.owner.get(`/api/payments/${payment.id}`));
    expect(authorName).toBe('Deleted user');
  });

  it("ends the user's requests, socket and sign-ins", async () => {
    const store = await createTestStore();
    const socket = await connectSocket(store.url, store.staff.accessToken);
    const disconnection = waitForEvent(socket, 'disconnect');

    await deleteUserData(store, store.staff);

    expect(await disconnection).toBe('io server disconnect');
    expect((await store.staff.get('/api/me')).status).toBe(401);
    expect((await requestLogin(store, store.staff.user)).status).toBe(401);
  });

  it('removes the user from the team permanently', async () => {
    const store = await createTestStore();

    await deleteUserData(store, store.staff);

    expect((await store.owner.get('/api/users')).body.items).toHaveLength(2);
    const response = await store.owner.post(`/api/users/${store.staff.user.id}/restore-access`);
    expect(response.status).toBe(404);
  });

  it('lets a new user have the same e-mail address', async () => {
    const store = await createTestStore();
    await deleteUserData(store, store.staff);

    const input = buildUserInput({ email: store.staff.user.email });

    expect((await store.owner.post('/api/users').send(input)).status).toBe(201);
  });
});
