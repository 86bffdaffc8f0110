import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { getMetrics, readBody } from '../../../tests/support/factories.ts';
import { createSite, getOverview, getReport } from '../../../tests/support/report-factories.ts';
import { createTestStore, database } from '../../../tests/support/test-store.ts';
import { rateLimits } from '../rate-limits/tables.ts';
import { MAX_EVENTS_PER_MINUTE } from './collect-event.ts';
import { trafficJobs } from './jobs.ts';
import { recentVisits } from './tables.ts';

async function createStoreWithSite(now = '2026-10-21T15:00:00Z') {
  const store = await createTestStore({ now });
  return { store, site: await createSite(store) };
}

describe('visits', () => {
  test('the first event sets traffic up, with one visit and one live visitor', async () => {
    const { store, site } = await createStoreWithSite();

    await site.sendEvent().expect(204);

    expect(await getMetrics(store)).toMatchObject({
      isTrafficSetUp: true,
      visits: 1,
      liveVisitors: 1,
    });
  });

  test('events less than 30 minutes apart are one visit, however long it lasts', async () => {
    const { store, site } = await createStoreWithSite();

    for (const time of ['15:00:00', '15:29:59', '15:59:58']) {
      store.setNow(`2026-10-21T${time}Z`);
      await site.sendEvent();
    }

    expect((await getMetrics(store)).visits).toBe(1);
  });

  test('an event after 30 idle minutes starts a new visit', async () => {
    const { store, site } = await createStoreWithSite();
    await site.sendEvent();

    store.setNow('2026-10-21T15:30:00Z');
    await site.sendEvent();

    expect(await getMetrics(store)).toMatchObject({ visits: 2, liveVisitors: 1 });
  });

  test('simultaneous events count each visitor once', async () => {
    const { store, site } = await createStoreWithSite();
    const userAgents = Array.from({ length: 12 }, (_, index) => `Browser ${index % 3}`);

    await Promise.all(userAgents.map((userAgent) => site.sendEvent(userAgent).expect(204)));

    expect(await getMetrics(store)).toMatchObject({ visits: 3, liveVisitors: 3 });
  });

  test.for([
    ['15:04:59', 1],
    ['15:05:00', 0],
  ] as const)('at %s a visitor seen at 15:00 counts as %i live', async ([time, expected]) => {
    const { store, site } = await createStoreWithSite();
    await site.sendEvent();

    store.setNow(`2026-10-21T${time}Z`);

    expect((await getOverview(store)).liveVisitors).toBe(expected);
  });

  test("a visit counts in the store's hour and day of its first event", async () => {
    const { store, site } = await createStoreWithSite();
    for (const instant of ['21T05:00', '21T05:45', '21T17:00', '22T04:50', '22T05:10']) {
      store.setNow(`2026-10-${instant}Z`);
      await site.sendEvent();
    }

    const { visits, chart } = await getReport(store, 'traffic', 'day', '2026-10-21');

    expect(visits).toBe(4);
    expect(chart.points).toHaveLength(24);
    expect([0, 12, 23].map((hour) => chart.points[hour].value)).toEqual([2, 1, 1]);
    expect((await getReport(store, 'traffic', 'day', '2026-10-22')).visits).toBe(0);
  });

  test('a crawler is not a visitor', async () => {
    const { store, site } = await createStoreWithSite();

    await site.sendEvent('Mozilla/5.0 (compatible; Googlebot/2.1)').expect(204);
    await site.sendEvent('Mozilla/5.0 (Linux; Android 13; CUBOT X70)');

    expect((await getMetrics(store)).visits).toBe(1);
  });
});

describe('privacy', () => {
  test('an event sets no cookie', async () => {
    const { site } = await createStoreWithSite();

    expect((await site.sendEvent()).headers).not.toHaveProperty('set-cookie');
  });

  test('neither the IP address nor its unsalted hash is stored', async () => {
    const { store, site } = await createStoreWithSite();
    await site.sendEvent();

    const visits = await database
      .select()
      .from(recentVisits)
      .where(eq(recentVisits.storeId, store.id));
    const limits = await database.select().from(rateLimits);
    const storedText = JSON.stringify([
      visits,
      limits.filter(({ key }) => key.startsWith('analytics')),
    ]);

    expect(visits).toHaveLength(1);
    expect(storedText).not.toContain('127.0.0.1');
    expect(storedText).not.toContain(hash('sha256', '127.0.0.1'));
  });

  test("the job deletes an ended visit's hash and keeps its count", async () => {
    // The job covers all stores, so this clock is earlier than that of any other test.
    const { store, site } = await createStoreWithSite('2001-01-01T15:00:00Z');
    await site.sendEvent('Ended');
    store.setNow('2001-01-01T15:30:00Z');
    await site.sendEvent('Active');

    for (const job of trafficJobs) await job.run(store.getContext(), store.dependencies);

    expect(await database.$count(recentVisits, eq(recentVisits.storeId, store.id))).toBe(1);
    expect((await getMetrics(store)).visits).toBe(2);
  });
});

describe('access', () => {
  test("an event updates the integration's last sync", async () => {
    const { store, site } = await createStoreWithSite();

    await site.sendEvent();

    const integration = await readBody(store.owner.get(`/api/integrations/${site.id}`));
    expect(integration.lastSyncAt).toBe('2026-10-21T15:00:00.000Z');
  });

  test('an unknown site key is rejected', async () => {
    const { anonymous } = await createTestStore();

    expect((await anonymous.post('/analytics/sites/unknown/events')).status).toBe(401);
  });

  test('a disabled integration counts nothing', async () => {
    const { store, site } = await createStoreWithSite();
    await readBody(store.owner.patch(`/api/integrations/${site.id}`).send({ enabled: false }));

    await site.sendEvent().expect(403);

    expect((await getMetrics(store)).isTrafficSetUp).toBe(false);
  });

  test('an address over the rate limit starts no visit', async () => {
    const { store, site } = await createStoreWithSite();
    for (let index = 0; index < MAX_EVENTS_PER_MINUTE; index++) await site.sendEvent();

    await site.sendEvent('Another browser').expect(429);

    expect((await getMetrics(store)).visits).toBe(1);
  });

  test('pages of other origins may load and cache the script', async () => {
    const { anonymous } = await createTestStore();

    expect((await anonymous.get('/analytics/script.js')).headers).toMatchObject({
      'content-type': 'text/javascript; charset=utf-8',
      'cross-origin-resource-policy': 'cross-origin',
      'cache-control': 'public, max-age=3600',
    });
  });
});
