import type { Level } from 'pino';
import type { Configuration } from './configuration.ts';
import { connectDatabase } from './db/database.ts';
import { type Dependencies, systemClock } from './dependencies.ts';
import { createLogger } from './logger.ts';

/** Creates the production dependencies, runs `work`, and closes the database pool. */
export async function runWithDependencies<Result>(
  configuration: Configuration,
  logLevel: Level,
  work: (dependencies: Dependencies) => Promise<Result>,
): Promise<Result> {
  const logger = createLogger(logLevel);
  const database = await connectDatabase(configuration.databaseUrl, logger);
  try {
    return await work({ configuration, database, clock: systemClock, logger });
  } finally {
    await database.$client.end();
  }
}
