import { randomUUID } from 'node:crypto';
import type { StoreContext } from '../../src/context.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { notifyUsers } from '../../src/modules/notifications/notify-users.ts';
import { readBody } from './factories.ts';
import type { TestStore } from './test-store.ts';

/** Creates a low-stock notification, which tests tell apart by `productName`. */
export function createNotification(context: StoreContext, productName = 'Drill') {
  const product = { productId: randomUUID(), productName, available: 2 };
  return notifyUsers(context, { type: 'low_stock', ...product });
}

export function getProductNames({ items }: { items: { content: { productName: string } }[] }) {
  return items.map(({ content }) => content.productName);
}

/** Signs `user` in on a device, and registers the device's installation token `id`. */
export async function createInstallation(
  store: TestStore,
  user = store.owner.user,
  id = randomUUID(),
) {
  const { accessToken, refreshToken } = await createSession(store.getContext(), user);
  const path = `/api/installations/${id}`;
  const headers = { Authorization: `Bearer ${accessToken}` };
  const installation = {
    id,
    refreshToken,
    register: () => readBody(store.anonymous.put(path).set(headers)),
    requestBatch: (acknowledgedBatchNumber = 0) =>
      readBody(
        store.anonymous.post(`${path}/batches`).set(headers).send({ acknowledgedBatchNumber }),
      ),
  };
  await installation.register();
  return installation;
}

export function updatePreferences({ owner }: TestStore, changes: object) {
  return readBody(owner.patch('/api/notification-preferences').send(changes));
}
