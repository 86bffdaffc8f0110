import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildMessage,
  listMessages,
  postMedia,
  sendCustomerMessage,
  sendOwnerMessage,
} from '../../../tests/support/chat-factories.ts';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import {
  connectSocket,
  emitMessage,
  waitForEvent,
  waitForEvents,
} from '../../../tests/support/sockets.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Message } from './schemas.ts';
import { postQuoteMessage } from './send-message.ts';

async function setUpChat() {
  const store = await createTestStore();
  const customer = await createCustomer(store);
  const socket = await connectSocket(store.url, store.staff.accessToken);
  return { store, customer, socket };
}

test('the sender receives the stored message in its state', async () => {
  const { store, customer, socket } = await setUpChat();
  const input = buildMessage(customer, { text: '  It leaves at 3 PM. ' });

  expect(await emitMessage(socket, input)).toEqual({
    state: 'sent',
    id: input.id,
    message: {
      id: input.id,
      conversationId: customer.id,
      sequence: 1,
      senderType: 'user',
      senderId: store.staff.user.id,
      senderName: store.staff.user.name,
      text: 'It leaves at 3 PM.',
      attachments: [],
      quote: null,
      sentAt: '2026-10-21T15:00:00.000Z',
      state: 'sent',
    },
  });
});

test("a customer's message reaches the store's users", async () => {
  const { store, customer, socket } = await setUpChat();
  const delivery = waitForEvent(socket, 'message:new');

  await sendCustomerMessage(store, customer, { text: 'Is it in stock?' });

  expect(await delivery).toMatchObject({
    senderType: 'customer',
    senderId: customer.id,
    senderName: 'Ada Tools',
    text: 'Is it in stock?',
  });
});

test('a message does not reach another store, even for the same customer id', async () => {
  const { store, customer, socket } = await setUpChat();
  const otherStore = await createTestStore();
  await createCustomer(otherStore, { id: customer.id });
  const delivery = waitForEvent(socket, 'message:new');

  await sendCustomerMessage(otherStore, customer, { text: 'For the other store' });
  await sendCustomerMessage(store, customer, { text: 'For this store' });

  expect(await delivery).toMatchObject({ text: 'For this store' });
});

test('a text of 10,000 characters is delivered whole', async () => {
  const { customer, socket } = await setUpChat();
  const text = '語'.repeat(10_000);
  const delivery = waitForEvent(socket, 'message:new');

  const state = await emitMessage(socket, buildMessage(customer, { text }));

  expect(state).toMatchObject({ message: { text } });
  expect(await delivery).toMatchObject({ text });
});

test('a retry is confirmed again, but stored and delivered once', async () => {
  const { customer, socket } = await setUpChat();
  const input = buildMessage(customer, { text: 'First' });
  const deliveries = waitForEvents(socket, 'message:new', 2);

  const firstState = await emitMessage(socket, input);
  expect(await emitMessage(socket, input)).toEqual(firstState);
  await emitMessage(socket, buildMessage(customer, { text: 'Second' }));

  expect(await deliveries).toMatchObject([
    { text: 'First', sequence: 1 },
    { text: 'Second', sequence: 2 },
  ]);
});

test('concurrent retries store one message', async () => {
  const { store, customer } = await setUpChat();
  const id = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => sendOwnerMessage(store, customer, { id })));

  expect((await listMessages(store, customer)).items).toHaveLength(1);
});

test.each([
  ['another text', { text: 'Changed' }, sendOwnerMessage],
  ['another sender', {}, sendCustomerMessage],
])('an id that is reused with %s is a conflict', async (_description, fields, sendAgain) => {
  const { store, customer } = await setUpChat();
  const { id } = await sendOwnerMessage(store, customer);

  await expect(sendAgain(store, customer, { id, ...fields })).rejects.toMatchObject({
    code: 'id_conflict',
  });
});

test('a burst from one socket keeps its order', async () => {
  const { customer, socket } = await setUpChat();
  const texts = Array.from({ length: 40 }, (_, index) => `Message ${index}`);
  const deliveries = waitForEvents<Message>(socket, 'message:new', texts.length);

  for (const text of texts) socket.emit('message:send', buildMessage(customer, { text }));

  expect((await deliveries).map((message) => message.text)).toEqual(texts);
});

test('concurrent senders get consecutive sequence numbers, delivered in order', async () => {
  const { store, customer, socket } = await setUpChat();
  const sequences = Array.from({ length: 16 }, (_, index) => index + 1);
  const deliveries = waitForEvents<Message>(socket, 'message:new', sequences.length);

  await Promise.all(sequences.map(() => sendCustomerMessage(store, customer)));

  expect((await deliveries).map((message) => message.sequence)).toEqual(sequences);
});

test('a message is never dated before its predecessor', async () => {
  const { store, customer } = await setUpChat();
  const first = await sendOwnerMessage(store, customer);
  store.setNow('2026-10-21T14:59:00Z');

  expect((await sendOwnerMessage(store, customer)).sentAt).toEqual(first.sentAt);
});

const repeatedId = randomUUID();

test.each([
  ['blank text and no attachment', { text: ' \n' }, 'text'],
  ['10,001 characters', { text: 'a'.repeat(10_001) }, 'text'],
  ['a NUL character', { text: 'a\0b' }, 'text'],
  [
    'six attachments',
    { attachmentIds: Array.from({ length: 6 }, () => randomUUID()) },
    'attachmentIds',
  ],
  ['a repeated attachment', { attachmentIds: [repeatedId, repeatedId] }, 'attachmentIds'],
])('a message with %s fails', async (_description, fields, fieldName) => {
  const { customer, socket } = await setUpChat();
  const input = buildMessage(customer, fields);

  expect(await emitMessage(socket, input)).toMatchObject({
    state: 'failed',
    id: input.id,
    error: { code: 'invalid_input', fieldErrors: { [fieldName]: expect.any(String) } },
  });
});

test('a payload that is no object fails, and leaves the socket usable', async () => {
  const { customer, socket } = await setUpChat();

  expect(await emitMessage(socket, null)).toMatchObject({ state: 'failed', id: null });
  expect(await emitMessage(socket, buildMessage(customer))).toMatchObject({ state: 'sent' });
});

test("a message to another store's customer fails", async () => {
  const { socket } = await setUpChat();
  const otherCustomer = await createCustomer(await createTestStore());

  expect(await emitMessage(socket, buildMessage(otherCustomer))).toMatchObject({
    error: { code: 'not_found' },
  });
});

test('five attachments keep the order in which the message names them', async () => {
  const { store, customer, socket } = await setUpChat();
  const uploads = await Promise.all(
    Array.from({ length: 5 }, () => readBody(postMedia(store.staff))),
  );
  const attachmentIds = uploads.map((upload) => upload.id);

  const state = await emitMessage(socket, buildMessage(customer, { text: '', attachmentIds }));

  expect(state).toMatchObject({ message: { text: null, attachments: uploads } });
});

test("a colleague's upload cannot be attached, and the failure stores nothing", async () => {
  const { store, customer, socket } = await setUpChat();
  const upload = await readBody(postMedia(store.owner));

  const state = await emitMessage(socket, buildMessage(customer, { attachmentIds: [upload.id] }));

  expect(state).toMatchObject({ error: { code: 'not_found', details: { recordType: 'upload' } } });
  expect((await sendOwnerMessage(store, customer)).sequence).toBe(1);
});

test("a customer cannot attach a user's upload", async () => {
  const { store, customer } = await setUpChat();
  const upload = await readBody(postMedia(store.owner));

  await expect(
    sendCustomerMessage(store, customer, { attachmentIds: [upload.id] }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('an upload can be sent only once', async () => {
  const { store, customer } = await setUpChat();
  const attachmentIds = [(await readBody(postMedia(store.owner))).id];
  await sendOwnerMessage(store, customer, { attachmentIds });

  await expect(
    sendOwnerMessage(store, await createCustomer(store), { attachmentIds }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a quote message is delivered only if its transaction commits', async () => {
  const { store, customer, socket } = await setUpChat();
  const context = { ...store.getContext(), user: store.owner.user };
  const quote = { id: randomUUID(), number: 'Q-1002', total: 2200, expiresAt: '2026-11-20' };
  const delivery = waitForEvent(socket, 'message:new');

  await expect(
    runInTransaction(context, async (transaction) => {
      await postQuoteMessage(transaction, { ...quote, number: 'Q-1001', customerId: customer.id });
      throw new Error('Rollback');
    }),
  ).rejects.toThrow('Rollback');
  await runInTransaction(context, (transaction) =>
    postQuoteMessage(transaction, { ...quote, customerId: customer.id }),
  );

  expect(await delivery).toMatchObject({ sequence: 1, text: null, quote });
});
