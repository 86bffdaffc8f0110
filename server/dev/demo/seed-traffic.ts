import { randomUUID } from 'node:crypto';
import { faker } from '@faker-js/faker/locale/base';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit/math';
import { getLocalHour } from '../../src/calendar/local-time.ts';
import { insertRows } from '../../src/db/bulk-writes.ts';
import { recordVisitEvent } from '../../src/modules/traffic/record-visit-event.ts';
import { dailyTraffic } from '../../src/modules/traffic/tables.ts';
import { type DemoStore, getPastDate } from './demo-store.ts';
import { HISTORY_DAY_COUNT } from './seed-order-history.ts';

const LIVE_VISITOR_COUNT = 4;
const WEEKDAY_VISIT_COUNT = 34;
const YEARLY_GROWTH = 0.22;
/** The percentage of a day's visits in each hour. */
const HOURLY_PERCENTAGES = [
  0, 0, 0, 0, 1, 2, 4, 7, 9, 10, 9, 8, 7, 8, 8, 7, 6, 4, 3, 2, 2, 1, 1, 1,
];

/** Writes the history as one row per day: sending each visit as an event would take a minute. */
export async function seedTraffic(demo: DemoStore): Promise<void> {
  const { store, now, dependencies } = demo;
  const days = Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, daysAgo) =>
    generateDay(demo, daysAgo),
  );
  await insertRows(dependencies.database, dailyTraffic, days);

  const context = { database: dependencies.database, now, store, user: null };
  for (let index = 0; index < LIVE_VISITOR_COUNT; index++) {
    await recordVisitEvent(context, randomUUID());
  }
}

function generateDay(demo: DemoStore, daysAgo: number): typeof dailyTraffic.$inferInsert {
  const localDate = getPastDate(demo, daysAgo);
  const date = parseISO(localDate);
  const seasonFactor = 1 + 0.5 * Math.sin((Math.PI * date.getMonth()) / 11);
  const weekdayFactor = isWeekend(date) ? 0.4 : 1;
  const growthFactor = (1 + YEARLY_GROWTH) ** (-daysAgo / 365);
  const expectedCount = WEEKDAY_VISIT_COUNT * seasonFactor * weekdayFactor * growthFactor;

  const lastHour = daysAgo === 0 ? getLocalHour(demo.now, demo.store.timezone) : Infinity;
  const hourlyVisitCounts = HOURLY_PERCENTAGES.map((percentage, hour) => {
    const noiseFactor = faker.number.float({ min: 0.4, max: 1.6 });
    return hour > lastHour ? 0 : Math.round((expectedCount * percentage * noiseFactor) / 100);
  });
  const visitCount = sumBy(hourlyVisitCounts, (count) => count);
  return { storeId: demo.store.id, localDate, visitCount, hourlyVisitCounts };
}
