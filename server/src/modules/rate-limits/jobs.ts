import { lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.ts';
import { rateLimits } from './tables.ts';

export const rateLimitJobs: Job[] = [
  {
    name: 'delete-expired-rate-limits',
    cron: '*/10 * * * *',
    run: ({ database, now }) =>
      database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime())),
  },
];
