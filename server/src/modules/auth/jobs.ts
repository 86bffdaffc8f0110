import { lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.ts';
import { accessTokens, sessions } from './tables.ts';

export const authJobs: Job[] = [
  {
    name: 'delete-expired-tokens',
    cron: '20 * * * *',
    run: async ({ database, now }) => {
      await database.delete(accessTokens).where(lt(accessTokens.expiresAt, now));
      await database.delete(sessions).where(lt(sessions.expiresAt, now));
    },
  },
];
