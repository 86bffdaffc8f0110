import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { TestClock } from 'pg-boss';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
import { createTestStore } from '../../tests/support/test-store.ts';
import { startJobs } from './start-jobs.ts';

/** Creates an hourly job in a database of its own, half a minute before an occurrence. */
async function createHourlyJob() {
  const { dependencies } = await createTestStore();
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const configuration = { ...dependencies.configuration, databaseUrl };
  const clock = new TestClock('2026-10-21T14:59:30Z');
  const job = { name: 'hourly-job', cron: '0 * * * *', run: vi.fn(() => Promise.resolve()) };

  async function startScheduler() {
    const scheduler = await startJobs({ ...dependencies, configuration }, [job], clock);
    const stopScheduler = () => scheduler.stop({ graceful: false });
    onTestFinished(stopScheduler);
    return stopScheduler;
  }
  return { clock, job, startScheduler };
}

test('two schedulers on one database run an occurrence once', async () => {
  const { clock, job, startScheduler } = await createHourlyJob();
  await Promise.all([startScheduler(), startScheduler()]);

  await clock.tick(minutesToMilliseconds(2));

  expect(job.run).toHaveBeenCalledOnce();
});

test('the occurrences that were missed during downtime run once', async () => {
  const { clock, job, startScheduler } = await createHourlyJob();
  const stopScheduler = await startScheduler();
  await clock.tick(1000);
  await stopScheduler();

  await clock.setTime('2026-10-21T19:30:00Z');
  await startScheduler();
  await clock.tick(minutesToMilliseconds(2));

  expect(job.run).toHaveBeenCalledOnce();
});
