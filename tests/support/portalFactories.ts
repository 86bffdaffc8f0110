import { createPortalLink, listIntegrations, updateIntegration } from '@/api/generated';

import type { TestStore } from './testStore';

/** Returns the URL of a new link to a customer's home page, or to one of their quotes. */
export async function addPortalLink({ client }: TestStore, customerId: string, quoteId?: string) {
  return (await createPortalLink({ client, path: { id: customerId }, body: { quoteId } })).data.url;
}

export async function disablePortal({ client }: TestStore) {
  const { data } = await listIntegrations({ client });
  const { id } = data.items.find(({ kind }) => kind === 'customer_portal')!;
  await updateIntegration({ client, path: { id }, body: { enabled: false } });
}
