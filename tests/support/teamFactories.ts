import { randomUUID } from 'node:crypto';

import { createDeletionRequest, login } from '@/api/generated';

import type { Role, TestStore } from './testStore';

export function addDeletionRequest(store: TestStore, role: Role) {
  return createDeletionRequest({ client: store.getClient(role), body: { id: randomUUID() } });
}

/** Returns the user whom the credentials sign in, and rejects if there is none. */
export async function authenticateUser(store: TestStore, email: string, password: string) {
  const body = { storeAddress: store.address, email, password };
  return (await login({ client: store.client, body })).data.user;
}
