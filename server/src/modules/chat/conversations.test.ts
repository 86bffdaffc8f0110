import { expect, test } from 'vitest';
import {
  listMessages,
  sendCustomerMessage,
  sendOwnerMessage,
} from '../../../tests/support/chat-factories.ts';
import { createCustomer, createOrder, readBody } from '../../../tests/support/factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

function getSequences(page: { items: { sequence: number }[] }) {
  return page.items.map((message) => message.sequence);
}

test('the list holds the conversations with messages, most recent first', async () => {
  const store = await createTestStore();
  const ada = await createCustomer(store);
  const pier = await createCustomer(store, { name: 'Pier 9 Marine' });
  await createCustomer(store, { name: 'Silent Customer' });
  await sendCustomerMessage(store, ada);
  await sendOwnerMessage(store, pier, { text: 'Your order has shipped.' });
  store.setNow('2026-10-21T16:00:00Z');
  await sendCustomerMessage(store, ada, { text: 'Any news?' });

  const { items } = await readBody(store.staff.get('/api/conversations'));

  expect(items).toMatchObject([
    {
      customerId: ada.id,
      customerName: 'Ada Tools',
      unread: 2,
      lastMessageAt: '2026-10-21T16:00:00.000Z',
      lastMessage: { text: 'Any news?', senderName: 'Ada Tools' },
    },
    { customerId: pier.id, unread: 0, lastMessage: { senderName: store.owner.user.name } },
  ]);
});

test('31 conversations of one instant fill two pages without repetition', async () => {
  const store = await createTestStore();
  for (let index = 0; index < 31; index++) {
    await sendOwnerMessage(store, await createCustomer(store));
  }

  const first = await readBody(store.owner.get('/api/conversations'));
  const second = await readBody(
    store.owner.get('/api/conversations').query({ cursor: first.nextCursor }),
  );

  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([30, 1, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(31);
});

test('a customer without messages has an empty conversation', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);

  expect(await readBody(store.staff.get(`/api/conversations/${customer.id}`))).toMatchObject({
    customerName: 'Ada Tools',
    unread: 0,
    lastMessageAt: null,
    latestOrder: null,
  });
  expect(await listMessages(store, customer)).toEqual({ items: [], nextCursor: null });
});

test("a conversation names its own customer's latest order", async () => {
  const store = await createTestStore();
  const { customerId } = await createOrder(store);
  store.setNow('2026-10-22T15:00:00Z');
  const latestOrder = await createOrder(store, { customerId });
  store.setNow('2026-10-23T15:00:00Z');
  await createOrder(store);

  const conversation = await readBody(store.staff.get(`/api/conversations/${customerId}`));

  expect(conversation.latestOrder).toMatchObject({ id: latestOrder.id, paymentStatus: 'unpaid' });
});

test('history pages stay consecutive when a message arrives between them', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  for (let index = 0; index < 33; index++) await sendOwnerMessage(store, customer);

  const first = await listMessages(store, customer);
  await sendCustomerMessage(store, customer);
  const second = await listMessages(store, customer, { cursor: first.nextCursor });

  expect(getSequences(first)).toEqual(Array.from({ length: 30 }, (_, index) => 33 - index));
  expect(getSequences(second)).toEqual([3, 2, 1]);
});

test('afterId lists only the missed messages', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  await sendOwnerMessage(store, customer);
  const { id: afterId } = await sendOwnerMessage(store, customer);
  await sendCustomerMessage(store, customer);
  await sendCustomerMessage(store, customer);

  expect(getSequences(await listMessages(store, customer, { afterId }))).toEqual([4, 3]);
});

test('an afterId from another conversation answers 404', async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  const { id: afterId } = await sendOwnerMessage(store, await createCustomer(store));

  await store.owner
    .get(`/api/conversations/${customer.id}/messages`)
    .query({ afterId })
    .expect(404);
});

test("another store's conversation answers 404", async () => {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  await sendCustomerMessage(store, customer);
  const { owner } = await createTestStore();
  const conversationPath = `/api/conversations/${customer.id}`;

  await owner.get(conversationPath).expect(404);
  await owner.get(`${conversationPath}/messages`).expect(404);
  await owner.post(`${conversationPath}/read`).send({ sequence: 1 }).expect(404);
  expect((await readBody(owner.get('/api/conversations'))).items).toEqual([]);
});
