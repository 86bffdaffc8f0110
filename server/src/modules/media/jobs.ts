import type { Job } from '../../jobs/job.ts';
import { deleteUnsentMedia } from './delete-unsent-media.ts';

export const mediaJobs: Job[] = [
  {
    name: 'delete-unsent-media',
    cron: '40 * * * *',
    run: (context, { configuration }) => deleteUnsentMedia(context, configuration.mediaDirectory),
  },
];
