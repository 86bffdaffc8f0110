import { authJobs } from '../modules/auth/jobs.ts';
import { rateLimitJobs } from '../modules/rate-limits/jobs.ts';
import type { Job } from './job.ts';

export const scheduledJobs: Job[] = [...authJobs, ...rateLimitJobs];
