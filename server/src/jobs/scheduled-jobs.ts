import { authJobs } from '../modules/auth/jobs.ts';
import { deletionRequestJobs } from '../modules/deletion-requests/jobs.ts';
import { mediaJobs } from '../modules/media/jobs.ts';
import { notificationJobs } from '../modules/notifications/jobs.ts';
import { quoteJobs } from '../modules/quotes/jobs.ts';
import { rateLimitJobs } from '../modules/rate-limits/jobs.ts';
import { trafficJobs } from '../modules/traffic/jobs.ts';
import type { Job } from './job.ts';

export const scheduledJobs: Job[] = [
  ...authJobs,
  ...deletionRequestJobs,
  ...mediaJobs,
  ...notificationJobs,
  ...quoteJobs,
  ...rateLimitJobs,
  ...trafficJobs,
];
