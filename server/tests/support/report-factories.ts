import { randomUUID } from 'node:crypto';
import { createOrder, readBody } from './factories.ts';
import type { TestStore } from './test-store.ts';

type Fields = Record<string, unknown>;

/** Creates an order at `instant`, and leaves the clock where it was. */
export async function createOrderAt(store: TestStore, instant: string, fields: Fields = {}) {
  const { now } = store.getContext();
  store.setNow(instant);
  const order = await createOrder(store, fields);
  store.setNow(now.toISOString());
  return order;
}

export function getOverview({ owner }: TestStore, period = 'month') {
  return readBody(owner.get('/api/overview').query({ period }));
}

export function getReport(
  { owner }: TestStore,
  name: string,
  period: string,
  referenceDate?: string,
) {
  return readBody(owner.get(`/api/reports/${name}`).query({ period, referenceDate }));
}

/** Adds the site analytics integration, and returns it with a function that sends its events. */
export async function createSite(store: TestStore) {
  const integration = await readBody(
    store.owner.post('/api/integrations').send({ id: randomUUID(), kind: 'site_analytics' }),
  );
  return {
    id: integration.id,
    sendEvent: (userAgent = 'Firefox') =>
      store.anonymous
        .post(`/analytics/sites/${integration.key}/events`)
        .set('User-Agent', userAgent),
  };
}
