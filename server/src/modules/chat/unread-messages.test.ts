import { and, eq, isNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sendCustomerMessage, sendOwnerMessage } from '../../../tests/support/chat-factories.ts';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import { connectSocket, waitForEvent } from '../../../tests/support/sockets.ts';
import { createTestStore, database, type TestStore } from '../../../tests/support/test-store.ts';
import { notifications } from '../notifications/tables.ts';

type Client = TestStore['owner'];

async function countUnread(client: Client) {
  return (await readBody(client.get('/api/unread-counts'))).messages;
}

function markRead(client: Client, customer: { id: string }, sequence: number) {
  return readBody(client.post(`/api/conversations/${customer.id}/read`).send({ sequence }));
}

async function listUnreadNotifications({ user }: Client) {
  const rows = await database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), isNull(notifications.readAt)));
  return rows.map((row) => row.content);
}

test("the badge counts customers' messages across conversations, but no colleague's", async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  await sendCustomerMessage(store, customer);
  await sendOwnerMessage(store, customer);
  await sendCustomerMessage(store, await createCustomer(store));

  expect(await countUnread(store.staff)).toBe(2);
});

test('reading changes the count of one user in one conversation', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  await sendCustomerMessage(store, customer);
  await sendCustomerMessage(store, await createCustomer(store));

  await markRead(store.staff, customer, 1);

  expect([await countUnread(store.staff), await countUnread(store.owner)]).toEqual([1, 2]);
});

test('a message that follows the read mark stays unread', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  await sendCustomerMessage(store, customer);
  await sendCustomerMessage(store, customer);

  expect(await markRead(store.staff, customer, 1)).toEqual({
    conversationId: customer.id,
    unread: 1,
  });
});

test('the count stops at 100', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  for (let index = 0; index < 101; index++) await sendCustomerMessage(store, customer);

  expect(await countUnread(store.staff)).toBe(100);
});

test("a user's sockets receive that user's count after a message and after reading", async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  const socket = await connectSocket(store.url, store.staff.accessToken);

  const afterMessage = waitForEvent(socket, 'conversation:unread');
  await sendCustomerMessage(store, customer);
  expect(await afterMessage).toEqual({ conversationId: customer.id, unread: 1 });

  const afterReading = waitForEvent(socket, 'conversation:unread');
  await markRead(store.owner, customer, 1);
  await markRead(store.staff, customer, 1);
  expect(await afterReading).toEqual({ conversationId: customer.id, unread: 0 });
});

test("a customer's message notifies once, also when it is retried", async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  const text = 'Is it\nin stock?';
  const { id } = await sendCustomerMessage(store, customer, { text });
  await sendCustomerMessage(store, customer, { id, text });
  await sendOwnerMessage(store, customer);

  expect(await listUnreadNotifications(store.staff)).toEqual([
    {
      type: 'new_chat_message',
      customerId: customer.id,
      customerName: 'Ada Tools',
      preview: 'Is it in stock?',
    },
  ]);
});

test('a long preview is cut between characters', async () => {
  const store = await createTestStore();
  await sendCustomerMessage(store, await createCustomer(store), { text: '🔨'.repeat(200) });

  expect(await listUnreadNotifications(store.staff)).toMatchObject([
    { preview: `${'🔨'.repeat(139)}…` },
  ]);
});

test("reading a conversation also marks that user's notifications about it as read", async () => {
  const store = await createTestStore();
  const [customer, otherCustomer] = [await createCustomer(store), await createCustomer(store)];
  await sendCustomerMessage(store, customer);
  await sendCustomerMessage(store, otherCustomer);

  await markRead(store.staff, customer, 1);

  expect(await listUnreadNotifications(store.staff)).toMatchObject([
    { customerId: otherCustomer.id },
  ]);
  expect(await listUnreadNotifications(store.owner)).toHaveLength(2);
});
