import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { addCalendarDays, getStartOfDay, toLocalDate } from '../../src/calendar/dates.ts';
import type { UserContext } from '../../src/context.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { Role } from '../../src/modules/users/roles.ts';
import type { SampleStore } from '../sample-store.ts';

export interface DemoStore extends SampleStore {
  dependencies: Dependencies;
  /** When the seed started. */
  now: Date;
}

export function getPastDate(demo: DemoStore, daysAgo: number): string {
  return addCalendarDays(toLocalDate(demo.now, demo.store.timezone), -daysAgo);
}

/** Returns the context of a user who acts `daysAgo` days ago, at `hour` in the store timezone. */
export function createPastContext(
  demo: DemoStore,
  role: Role,
  daysAgo: number,
  hour = 10,
): UserContext {
  const { store, users, dependencies } = demo;
  const startOfDay = getStartOfDay(getPastDate(demo, daysAgo), store.timezone);
  // An hour of today that is still ahead becomes a few minutes ago, in the same order.
  const now = min([addMinutes(startOfDay, Math.round(hour * 60)), subMinutes(demo.now, 24 - hour)]);
  return { database: dependencies.database, store, user: users[role], now };
}
