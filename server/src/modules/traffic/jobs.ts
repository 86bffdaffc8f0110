import type { Job } from '../../jobs/job.ts';
import { matchEndedVisits } from './record-visit-event.ts';
import { recentVisits } from './tables.ts';

export const trafficJobs: Job[] = [
  {
    name: 'delete-ended-visits',
    cron: '*/10 * * * *',
    run: ({ database, now }) => database.delete(recentVisits).where(matchEndedVisits(now)),
  },
];
