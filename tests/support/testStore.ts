import axios, { isAxiosError } from 'axios';

import type { AdminUser } from '@/api/generated';
import { createClient } from '@/api/generated/client';

import { getServerUrl } from './testServer';

export type Role = AdminUser['role'];

export interface StoreOptions {
  currency?: string;
  timezone?: string;
  taxPercent?: number;
}

interface StoreCredentials {
  slug: string;
  password: string;
  users: Record<Role, { id: string; email: string; accessToken: string }>;
}

function addResponseToMessage(error: unknown) {
  if (isAxiosError(error) && error.response) {
    error.message += `: ${error.config?.url} ${JSON.stringify(error.response.data)}`;
  }
  throw error;
}

function toTestStore(credentials: StoreCredentials) {
  const serverUrl = getServerUrl();

  function getClient(role: Role) {
    const client = createClient({
      baseURL: serverUrl,
      headers: { Authorization: `Bearer ${credentials.users[role].accessToken}` },
      throwOnError: true,
    });
    client.instance.interceptors.response.use(null, addResponseToMessage);
    return client;
  }

  return {
    ...credentials,
    serverUrl,
    /** The value of the sign-in form's store address field. */
    address: `${new URL(serverUrl).host}/${credentials.slug}`,
    /** The owner's client, for the `client` option of any generated API function. */
    client: getClient('owner'),
    getClient,
  };
}

export type TestStore = ReturnType<typeof toTestStore>;

/** Creates an empty store with one user per role. */
export async function createTestStore(options: StoreOptions = {}) {
  const { data } = await axios.post<StoreCredentials>(`${getServerUrl()}/test/stores`, options);
  return toTestStore(data);
}

export async function getDemoStore() {
  const { data } = await axios.get<StoreCredentials>(`${getServerUrl()}/test/demo-store`);
  return toTestStore(data);
}
