import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/job.ts';
import { notifications } from './tables.ts';

const RETENTION_DAYS = 30;

/** Pending pushes are deleted with their notifications. */
export async function deleteOldNotifications({ database, now }: Context): Promise<void> {
  await database
    .delete(notifications)
    .where(lt(notifications.createdAt, subDays(now, RETENTION_DAYS)));
}

export const notificationJobs: Job[] = [
  { name: 'delete-old-notifications', cron: '50 3 * * *', run: deleteOldNotifications },
];
