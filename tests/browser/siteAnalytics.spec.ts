import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getMetrics } from '@/api/generated';
import { expect, test as baseTest } from '@tests/support/browser';
import { addSiteAnalytics } from '@tests/support/reportFactories';

/** `shopUrl` serves a page with the store's script tag, from another origin than the API's. */
const test = baseTest.extend<{ shopUrl: string }>({
  shopUrl: async ({ store }, provide) => {
    const { scriptTag } = await addSiteAnalytics(store);
    const server = createServer((_request, response) => {
      response.setHeader('Content-Type', 'text/html');
      response.end(`<!doctype html><head>${scriptTag}</head><h1>Shop</h1>`);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await provide(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    server.close().closeAllConnections();
  },
});

test('two pages with the script make one visit and one live visitor, and store nothing', async ({
  page,
  store,
  shopUrl,
}) => {
  for (const path of ['/', '/cart']) {
    const eventResponse = page.waitForResponse(/\/events$/);
    await page.goto(shopUrl + path);
    expect((await eventResponse).status()).toBe(204);
  }

  const { data: metrics } = await getMetrics({ client: store.client, query: { period: 'all' } });
  expect(metrics).toMatchObject({ isTrafficSetUp: true, visits: 1, liveVisitors: 1 });
  expect(await page.context().storageState()).toEqual({ cookies: [], origins: [] });
});
