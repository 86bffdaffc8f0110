import supertest from 'supertest';
import { createCustomer, readBody } from './factories.ts';
import { connectSocket } from './sockets.ts';
import { listItems } from './storefront-factories.ts';
import { createTestStore, type TestStore } from './test-store.ts';

/** Returns the text of a page's body, with single spaces and its HTML entities intact. */
export function extractText(html: string) {
  return html
    .slice(html.indexOf('<body'))
    .replaceAll(/<[^>]*>/g, ' ')
    .replaceAll(/\s+/g, ' ');
}

export function getLinksPath(customer: { id: string }) {
  return `/api/customers/${customer.id}/portal-links`;
}

/** Issues a link. `browser` has its cookie, and takes paths relative to the customer's home page. */
export async function openPortal(store: TestStore, customer: { id: string }) {
  const { url } = await readBody(store.staff.post(getLinksPath(customer)));
  const { pathname, hash } = new URL(url);
  const token = hash.slice(1);
  const browser = supertest
    .agent(store.url + pathname)
    .set({ Cookie: `portal_token=${token}`, Accept: 'text/html,*/*;q=0.8' });

  return {
    token,
    browser,
    readPage: async (path: string) => extractText((await browser.get(path)).text),
    connectChat: () => connectSocket(`${store.url}/portal`, token),
    postMedia: () =>
      browser.post('/media').accept('json').attach('file', Buffer.from('a'), 'a.txt'),
    postAcceptance: ({ id, version }: { id: string; version: number }) =>
      browser.post(`/quotes/${id}`).type('form').send({ version }),
  };
}

/** Creates a store without tax and one customer, and opens that customer's portal. */
export async function createTestPortal(
  settings: Parameters<typeof createTestStore>[0] = {},
  customerFields = {},
) {
  const store = await createTestStore({ taxPercent: 0, ...settings });
  const customer = await createCustomer(store, customerFields);
  return { store, customer, customerId: customer.id, ...(await openPortal(store, customer)) };
}

export async function setPortalEnabled(store: TestStore, enabled: boolean) {
  const integrations: { id: string; kind: string }[] = await listItems(store, 'integrations');
  const portal = integrations.find(({ kind }) => kind === 'customer_portal');
  await readBody(store.owner.patch(`/api/integrations/${portal?.id}`).send({ enabled }));
}
