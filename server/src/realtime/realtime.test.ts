import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { buildMessage, sendOwnerMessage } from '../../tests/support/chat-factories.ts';
import { createCustomer, createOrder, readBody } from '../../tests/support/factories.ts';
import {
  connectSocket,
  createSocket,
  emitMessage,
  waitForEvent,
} from '../../tests/support/sockets.ts';
import { createTestStore, database } from '../../tests/support/test-store.ts';
import { createSession } from '../modules/auth/sessions.ts';
import { announceChange } from '../modules/stores/announce-change.ts';
import { users } from '../modules/users/tables.ts';

test.each([undefined, '', 'unknown-token', { nested: true }])(
  'a handshake with the token %j is rejected',
  async (token) => {
    const { url } = await createTestStore();

    expect(await waitForEvent(createSocket(url, token), 'connect_error')).toMatchObject({
      data: { code: 'unauthenticated' },
    });
  },
);

test('an expired token opens no socket, but does not end an open one', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  const { accessToken } = await createSession(store.getContext(), store.staff.user);
  const socket = await connectSocket(store.url, accessToken);

  store.setNow('2026-10-22T15:00:00Z');

  expect(await waitForEvent(createSocket(store.url, accessToken), 'connect_error')).toMatchObject({
    data: { code: 'unauthenticated' },
  });
  expect(await emitMessage(socket, buildMessage(customer))).toMatchObject({ state: 'sent' });
});

test("removing a user's access ends that user's open socket", async () => {
  const store = await createTestStore();
  const socket = await connectSocket(store.url, store.staff.accessToken);
  const disconnection = waitForEvent(socket, 'disconnect');

  await database.update(users).set({ active: false }).where(eq(users.id, store.staff.user.id));
  await announceChange(store.getContext(), { storeId: store.id, topic: 'access' });

  expect(await disconnection).toBe('io server disconnect');
});

test("signing out ends that session's socket, and leaves the user's other one", async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  const { accessToken, refreshToken } = await createSession(store.getContext(), store.staff.user);
  const otherSocket = await connectSocket(store.url, store.staff.accessToken);
  const disconnection = waitForEvent(await connectSocket(store.url, accessToken), 'disconnect');

  await readBody(store.anonymous.post('/auth/logout').send({ refreshToken }));

  expect(await disconnection).toBe('io server disconnect');
  expect(await emitMessage(otherSocket, buildMessage(customer))).toMatchObject({ state: 'sent' });
});

test('a removed user cannot send, even before the change is announced', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  const socket = await connectSocket(store.url, store.staff.accessToken);
  await emitMessage(socket, buildMessage(customer));

  await database.update(users).set({ active: false }).where(eq(users.id, store.staff.user.id));

  expect(await emitMessage(socket, buildMessage(customer))).toMatchObject({
    error: { code: 'unauthenticated' },
  });
});

test("a colleague's order announces changed records and notifications, in its store only", async () => {
  const [store, otherStore] = [await createTestStore(), await createTestStore()];
  const socket = await connectSocket(store.url, store.staff.accessToken);
  const otherSocket = await connectSocket(store.url, otherStore.staff.accessToken);
  const receiveOtherEvent = vi.fn();
  otherSocket.onAny((eventName) => receiveOtherEvent(eventName));
  const events = ['records:changed', 'notifications:changed'].map((eventName) =>
    waitForEvent(socket, eventName),
  );

  await createOrder(store);
  await Promise.all(events);

  // The answer follows any event that was emitted to this socket before.
  await emitMessage(otherSocket, null);
  expect(receiveOtherEvent.mock.calls).toEqual([['message:state']]);
});

test('a chat message does not make open screens refresh', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  // A server that started after the customer was created has no `records` event pending.
  const socket = await connectSocket((await createTestStore()).url, store.staff.accessToken);
  const firstEventName = new Promise((resolve) => socket.onAny(resolve));

  await sendOwnerMessage(store, customer);

  expect(await firstEventName).toBe('message:new');
});
