import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { SAMPLE_PASSWORD } from '../../dev/sample-store.ts';
import { readBody } from './factories.ts';
import type { TestStore } from './test-store.ts';

type Client = TestStore['owner'];

export function buildUserInput(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Noor Haddad',
    email: 'noor@example.com',
    role: 'staff',
    password: SAMPLE_PASSWORD,
    ...fields,
  };
}

export function requestLogin(
  store: TestStore,
  { email }: { email: string },
  password = SAMPLE_PASSWORD,
) {
  const storeAddress = `localhost/${store.slug}`;
  return store.anonymous.post('/auth/login').send({ storeAddress, email, password });
}

/** Adds a user through the API, and returns their signed-in client. */
export async function createUserClient(store: TestStore, fields = {}): Promise<Client> {
  const user = await readBody(store.owner.post('/api/users').send(buildUserInput(fields)));
  const { accessToken } = await readBody(requestLogin(store, user));
  const agent = supertest.agent(store.url).auth(accessToken, { type: 'bearer' });
  return Object.assign(agent, { user, accessToken });
}

export function requestRoleChange(actor: Client, { user }: Client, role: string) {
  return actor.post(`/api/users/${user.id}/role`).send({ role });
}

export function requestAccessRemoval(actor: Client, { user }: Client) {
  return actor.post(`/api/users/${user.id}/remove-access`);
}

export function createDeletionRequest(client: Client) {
  return readBody(client.post('/api/deletion-requests').send({ id: randomUUID() }));
}

export function requestDeletionCompletion(actor: Client, request: { id: string }) {
  return actor.post(`/api/deletion-requests/${request.id}/complete`);
}
