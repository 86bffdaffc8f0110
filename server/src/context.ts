import { toLocalDate } from './calendar/dates.ts';
import type { Database } from './db/database.ts';
import type { Store } from './modules/stores/tables.ts';
import type { User } from './modules/users/tables.ts';

/** The first parameter of every operation. `now` is read once, so its rows share one instant. */
export interface Context {
  database: Database;
  now: Date;
}

export interface StoreContext extends Context {
  store: Store;
  /** Null when a job, the storefront or a customer acts. */
  user: User | null;
}

export interface UserContext extends StoreContext {
  user: User;
}

export interface SessionContext extends UserContext {
  sessionId: string;
}

/** Returns the current calendar date in the store's timezone. */
export function getToday({ now, store }: StoreContext): string {
  return toLocalDate(now, store.timezone);
}
