import type { Job } from '../../jobs/job.ts';

export const mediaJobs: Job[] = [];
