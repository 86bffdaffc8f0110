import { type Clock, PgBoss } from 'pg-boss';
import type { Dependencies } from '../dependencies.ts';
import { scheduledJobs } from './scheduled-jobs.ts';

/** Schedules jobs. However many processes call this, one of them runs each occurrence. */
export async function startJobs(
  dependencies: Dependencies,
  jobs = scheduledJobs,
  schedulerClock?: Clock,
): Promise<PgBoss> {
  const { configuration, database, clock, logger } = dependencies;
  const scheduler = new PgBoss({
    connectionString: configuration.databaseUrl,
    max: 2,
    clock: schedulerClock,
  });
  scheduler.on('error', (error) => logger.error({ err: error }, 'Job scheduler failed'));
  await scheduler.start();

  for (const job of jobs) {
    await scheduler.createQueue(job.name, { policy: 'stately' });
    await scheduler.schedule(job.name, job.cron, null, { missed: 'once' });
    await scheduler.work(job.name, async () => {
      try {
        await job.run({ database, now: clock.getNow() }, dependencies);
      } catch (error) {
        logger.error({ err: error, jobName: job.name }, 'Job failed');
        throw error;
      }
    });
  }
  return scheduler;
}
