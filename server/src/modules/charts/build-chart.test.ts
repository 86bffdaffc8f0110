import { sumBy } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { changeOrderStatus, createOrder, getMetrics } from '../../../tests/support/factories.ts';
import { createOrderAt, getReport } from '../../../tests/support/report-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { PERIODS } from '../../calendar/periods.ts';
import type { Chart } from './schemas.ts';

async function getChart(store: TestStore, period: string, referenceDate?: string): Promise<Chart> {
  return (await getReport(store, 'sales', period, referenceDate)).chart;
}

/** Creates a store without tax, with one order per instant, worth the given amount. */
async function createStoreWithSales(now: string, sales: Record<string, number>, timezone = 'UTC') {
  const store = await createTestStore({ now, timezone, taxPercent: 0 });
  for (const [instant, subtotal] of Object.entries(sales)) {
    await createOrderAt(store, instant, { subtotal });
  }
  return store;
}

describe('points', () => {
  test.for([
    ['day', 'hour', 24],
    ['week', 'day', 7],
    ['month', 'day', 31],
    ['quarter', 'week', 13],
    ['year', 'month', 12],
  ] as const)('a %s is drawn by %s, with %i points', async ([period, interval, pointCount]) => {
    const chart = await getChart(await createTestStore(), period);

    expect(chart.interval).toBe(interval);
    expect(chart.points).toHaveLength(pointCount);
  });

  test('all time is drawn by year, from the first order to today', async () => {
    const store = await createStoreWithSales('2026-10-21T12:00Z', { '2024-12-31T12:00Z': 700 });

    expect(await getChart(store, 'all')).toMatchObject({
      comparison: null,
      points: [
        { from: '2024-01-01', value: 700 },
        { from: '2025-01-01', value: 0 },
        { from: '2026-01-01', value: 0 },
      ],
    });
  });

  test.for(['day', 'month', 'quarter', 'year'])(
    '1 March of 2019 and of the leap year 2020 share a point of the %s chart',
    async (period) => {
      const store = await createStoreWithSales('2020-03-01T20:00Z', {
        '2019-03-01T12:00Z': 1900,
        '2020-03-01T12:00Z': 2000,
      });

      const { points } = await getChart(store, period);

      expect(points).toContainEqual(expect.objectContaining({ value: 2000, previousValue: 1900 }));
    },
  );

  test('a week aligns by weekday', async () => {
    const store = await createStoreWithSales('2026-10-21T12:00Z', {
      '2025-10-20T12:00Z': 100,
      '2026-10-19T12:00Z': 200,
    });

    const [monday] = (await getChart(store, 'week')).points;

    expect(monday).toMatchObject({ from: '2026-10-19', value: 200, previousValue: 100 });
  });

  test("last year's leap day keeps a point of its own", async () => {
    const store = await createStoreWithSales('2025-06-01T12:00Z', { '2024-02-29T12:00Z': 2900 });

    const { points } = await getChart(store, 'month', '2025-02-10');

    expect(points[28]).toMatchObject({ from: '2024-02-29', value: null, previousValue: 2900 });
  });

  test('a leap day has no value a year earlier', async () => {
    const store = await createStoreWithSales('2024-02-29T13:00Z', { '2024-02-29T12:00Z': 2900 });

    const { points } = await getChart(store, 'month');

    expect(points[28]).toMatchObject({ value: 2900, previousValue: null });
  });

  test('days after today have no value', async () => {
    const store = await createTestStore({ now: '2026-10-21T15:00Z' });

    const { points } = await getChart(store, 'week');

    expect(points.map((point) => point.value)).toEqual([0, 0, 0, null, null, null, null]);
  });

  test("today's line ends at the current hour of the store", async () => {
    const store = await createTestStore({ now: '2026-10-21T04:45Z', timezone: 'Asia/Kathmandu' });
    await createOrder(store);

    const { points } = await getChart(store, 'day');

    expect(points.slice(9, 12).map((point) => point.value)).toEqual([0, 1100, null]);
  });

  test('a 25-hour day sums its repeated hour and keeps its last one', async () => {
    const sales = { '2019-11-03T05:30Z': 1, '2019-11-03T06:30Z': 20, '2019-11-04T04:30Z': 300 };
    const store = await createStoreWithSales('2019-12-01T12:00Z', sales, 'America/New_York');

    const { points } = await getChart(store, 'day', '2019-11-03');

    expect(points.filter((point) => point.value)).toMatchObject([
      { hour: 1, value: 21 },
      { hour: 23, value: 300 },
    ]);
  });

  test('a 23-hour day has nothing in its skipped hour', async () => {
    const sales = { '2019-03-10T06:59Z': 1, '2019-03-10T07:00Z': 20 };
    const store = await createStoreWithSales('2019-12-01T12:00Z', sales, 'America/New_York');

    const { points } = await getChart(store, 'day', '2019-03-10');

    expect(points.slice(1, 4).map((point) => point.value)).toEqual([1, 0, 20]);
  });

  test('a cancelled order leaves its hour', async () => {
    const store = await createTestStore();
    await changeOrderStatus(store, await createOrder(store), 'cancelled');

    const { points } = await getChart(store, 'day');

    expect(points.filter((point) => point.value)).toEqual([]);
  });

  test('the points add up to total sales in every period and timezone', async () => {
    const instants = fc.date({
      min: new Date('2023-01-01T00:00Z'),
      max: new Date('2025-03-31T00:00Z'),
      noInvalidDate: true,
    });
    const timezones = fc.constantFrom(
      'Pacific/Kiritimati',
      'America/Santiago',
      'Australia/Lord_Howe',
    );
    const sales = fc.dictionary(
      instants.map((instant) => instant.toISOString()),
      fc.integer({ min: 1, max: 10 ** 9 }),
      { minKeys: 3, maxKeys: 5 },
    );

    const property = fc.property(sales, timezones, async (amountsByInstant, timezone) => {
      const store = await createStoreWithSales('2025-01-15T12:00Z', amountsByInstant, timezone);
      for (const referenceDate of Object.keys(amountsByInstant).map((key) => key.slice(0, 10))) {
        for (const period of PERIODS) {
          const { points } = await getChart(store, period, referenceDate);
          const { totalSales } = await getMetrics(store, { period, referenceDate });
          expect(sumBy(points, (point) => point.value ?? 0)).toBe(totalSales);
        }
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 6 });
  });
});

describe('comparison', () => {
  test('a running period is compared with the same elapsed days', async () => {
    const store = await createStoreWithSales('2026-10-21T12:00Z', {
      '2025-10-21T23:00Z': 1000,
      '2025-10-22T00:00Z': 9000,
      '2026-10-01T12:00Z': 1120,
    });

    expect((await getChart(store, 'month')).comparison).toEqual({
      from: '2025-10-01',
      to: '2025-10-21',
      value: 1000,
      growthRate: 0.12,
    });
  });

  test('a finished February is compared with the whole of a leap February', async () => {
    const store = await createStoreWithSales('2025-03-01T12:00Z', {
      '2024-02-29T12:00Z': 1000,
      '2025-02-01T12:00Z': 750,
    });

    const { comparison } = await getChart(store, 'month', '2025-02-01');

    expect(comparison).toMatchObject({ to: '2024-02-29', growthRate: -0.25 });
  });

  test('growth is absent when those days had no sales', async () => {
    const store = await createTestStore();
    await createOrder(store);

    expect((await getChart(store, 'year')).comparison).toMatchObject({
      value: 0,
      growthRate: null,
    });
  });

  test('a future period has no comparison', async () => {
    const store = await createTestStore();
    await createOrder(store);

    expect((await getChart(store, 'year', '2027-06-01')).comparison).toBeNull();
  });
});
