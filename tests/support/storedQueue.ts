import { randomUUID } from 'node:crypto';

import { getCurrentUser } from '@/api/generated';
import { createEntryStorage } from '@/features/offline/queue/entryStorage';
import { OfflineQueue } from '@/features/offline/queue/OfflineQueue';
import type { Draft } from '@/features/offline/queue/queueEntry';

import { buildCustomerDraft } from './queueDrafts';
import type { Role, TestStore } from './testStore';

/** Loads a user's queue from the device storage that the app uses. */
export async function loadStoredQueue(store: TestStore, role: Role = 'owner') {
  const { data } = await getCurrentUser({ client: store.getClient(role) });
  const queue = new OfflineQueue(createEntryStorage(data.user));
  await queue.loadEntries();
  return queue;
}

export async function enqueueDraft(queue: OfflineQueue, draft: Draft) {
  const id = randomUUID();
  await queue.saveDraft(id, draft);
  return id;
}

export async function enqueueCustomer(queue: OfflineQueue, name = 'Kestrel Roofing') {
  return { id: await enqueueDraft(queue, buildCustomerDraft(name)), name };
}
