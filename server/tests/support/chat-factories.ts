import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../src/modules/chat/send-message.ts';
import { readBody } from './factories.ts';
import type { TestStore } from './test-store.ts';

type Client = TestStore['owner'];

export function buildMessage(customer: { id: string }, fields = {}) {
  return { id: randomUUID(), conversationId: customer.id, text: 'Hello', ...fields };
}

export function sendCustomerMessage(store: TestStore, customer: { id: string }, fields = {}) {
  return sendMessage(store.getContext(), buildMessage(customer, fields));
}

export function sendOwnerMessage(store: TestStore, customer: { id: string }, fields = {}) {
  const context = { ...store.getContext(), user: store.owner.user };
  return sendMessage(context, buildMessage(customer, fields));
}

export function listMessages({ owner }: TestStore, customer: { id: string }, query = {}) {
  return readBody(owner.get(`/api/conversations/${customer.id}/messages`).query(query));
}

export function postMedia(
  client: Client,
  content: Buffer = Buffer.from('Blade sizes'),
  name = 'sizes.txt',
) {
  return client.post('/media').field('name', name).attach('file', content, 'upload');
}
