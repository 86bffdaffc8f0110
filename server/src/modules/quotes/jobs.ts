import type { Job } from '../../jobs/job.ts';
import { expireQuotes } from './expire-quotes.ts';

export const quoteJobs: Job[] = [
  // Every timezone's midnight falls on a quarter of an hour in UTC.
  { name: 'expire-quotes', cron: '1,16,31,46 * * * *', run: expireQuotes },
];
