import { randomUUID } from 'node:crypto';
import { postMedia, sendCustomerMessage } from '../../support/chat-factories.ts';
import { createCustomer, readBody } from '../../support/factories.ts';
import { createNotification } from '../../support/notification-factories.ts';
import { createSmallImage } from '../../support/photos.ts';
import type { TestStore } from '../../support/test-store.ts';
import { defineRecordExample, type Examples } from './define-example.ts';

async function createConversation(store: TestStore) {
  const message = await sendCustomerMessage(store, await createCustomer(store));
  return { id: message.conversationId, messageId: message.id };
}

async function createPhoto({ owner }: TestStore) {
  return readBody(postMedia(owner, await createSmallImage()));
}

export const messagingExamples: Examples = {
  listConversations: () => ({}),
  getConversation: defineRecordExample(createConversation),
  listMessages: async (store) => {
    const { id, messageId } = await createConversation(store);
    return { path: { id }, query: { afterId: messageId } };
  },
  markConversationRead: defineRecordExample(createConversation, () => ({ sequence: 1 })),

  uploadMedia: () => ({ body: { file: Buffer.from('Blade sizes') } }),
  downloadMedia: defineRecordExample(createPhoto),
  downloadThumbnail: defineRecordExample(createPhoto),

  listNotifications: () => ({}),
  markAllNotificationsRead: () => ({}),
  markNotificationRead: async (store, caller) => {
    await createNotification(store.getContext());
    const { items } = await readBody(caller.get('/api/notifications'));
    return { path: { id: items[0].id } };
  },
  updateNotificationPreferences: () => ({
    body: { preference: { type: 'low_stock', enabled: false } },
  }),
  registerInstallation: () => ({ path: { id: randomUUID() } }),
  createNotificationBatch: async (_store, caller) => {
    const id = randomUUID();
    await readBody(caller.put(`/api/installations/${id}`));
    return { path: { id }, body: { acknowledgedBatchNumber: 0 } };
  },
};
