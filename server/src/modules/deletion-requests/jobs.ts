import type { Job } from '../../jobs/job.ts';
import { completeDueDeletionRequests } from './complete-deletion-request.ts';

export const deletionRequestJobs: Job[] = [
  { name: 'complete-deletion-requests', cron: '40 * * * *', run: completeDueDeletionRequests },
];
