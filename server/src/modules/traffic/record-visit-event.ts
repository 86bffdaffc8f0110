import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { lte, type SQL, sql } from 'drizzle-orm';
import { getLocalHour, HOURS_PER_DAY } from '../../calendar/local-time.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { dailyTraffic, recentVisits } from './tables.ts';

const VISIT_TIMEOUT_MINUTES = 30;

export function matchEndedVisits(now: Date): SQL {
  return lte(recentVisits.lastSeenAt, subMinutes(now, VISIT_TIMEOUT_MINUTES));
}

/** Extends the visitor's current visit, or starts and counts a new one. */
export function recordVisitEvent(context: StoreContext, visitorHash: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database, store, now } = transaction;
    const newVisitId = randomUUID();
    // One statement decides, so that simultaneous events of a visitor start one visit.
    const rows = await database
      .insert(recentVisits)
      .values({ storeId: store.id, visitorHash, visitId: newVisitId, lastSeenAt: now })
      .onConflictDoUpdate({
        target: [recentVisits.storeId, recentVisits.visitorHash],
        set: {
          visitId: sql`case when ${matchEndedVisits(now)} then ${newVisitId} else ${recentVisits.visitId} end`,
          lastSeenAt: now,
        },
      })
      .returning({ visitId: recentVisits.visitId });

    if (getOnlyRow(rows).visitId === newVisitId) await incrementVisitCount(transaction);
  });
}

async function incrementVisitCount(context: StoreContext): Promise<void> {
  const { database, store, now } = context;
  const hour = getLocalHour(now, store.timezone);
  const counts = dailyTraffic.hourlyVisitCounts;
  await database
    .insert(dailyTraffic)
    .values({
      storeId: store.id,
      localDate: getToday(context),
      visitCount: 1,
      hourlyVisitCounts: new Array<number>(HOURS_PER_DAY).fill(0).with(hour, 1),
    })
    .onConflictDoUpdate({
      target: [dailyTraffic.storeId, dailyTraffic.localDate],
      set: {
        visitCount: sql`${dailyTraffic.visitCount} + 1`,
        // PostgreSQL arrays start at index 1.
        hourlyVisitCounts: sql`${counts}[:${hour}] || (${counts}[${hour + 1}] + 1) || ${counts}[${hour + 2}:]`,
      },
    });
}
