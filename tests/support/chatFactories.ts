import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { listMessages, type Message } from '@/api/generated';

import type { TestStore } from './testStore';

export async function addCustomerMessage(store: TestStore, customer: { id: string }, text: string) {
  const url = `${store.serverUrl}/test/stores/${store.slug}/customer-messages`;
  const body = { id: randomUUID(), conversationId: customer.id, text };
  return (await axios.post<Message>(url, body)).data;
}

/** Returns the conversation's latest page from the server, newest first. */
export async function getStoredMessages({ client }: TestStore, { id }: { id: string }) {
  return (await listMessages({ client, path: { id } })).data.items;
}

/** Returns a new 3 MB JPEG: 4032×3024, with EXIF orientation 6 and a GPS position. */
export async function generateCameraPhoto({ serverUrl }: TestStore) {
  const url = `${serverUrl}/test/camera-photo`;
  return Buffer.from((await axios.get<ArrayBuffer>(url, { responseType: 'arraybuffer' })).data);
}
