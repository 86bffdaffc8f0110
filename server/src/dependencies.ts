import type { Logger } from 'pino';
import type { Configuration } from './configuration.ts';
import type { PooledDatabase } from './db/database.ts';

export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** What an entry point hands to the routes and the jobs. */
export interface Dependencies {
  configuration: Configuration;
  database: PooledDatabase;
  clock: Clock;
  logger: Logger;
}
