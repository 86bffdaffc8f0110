import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { dailyTraffic, recentVisits } from './tables.ts';

const LIVE_WINDOW_MINUTES = 5;

const selectLiveVisitorCount = definePreparedQuery('count_live_visitors', (database) =>
  database
    .select({
      count: database.$count(
        recentVisits,
        and(
          eq(recentVisits.storeId, sql.placeholder('storeId')),
          gt(recentVisits.lastSeenAt, sql.placeholder('windowStart')),
        ),
      ),
    })
    .from(dailyTraffic)
    .where(eq(dailyTraffic.storeId, sql.placeholder('storeId')))
    .limit(1),
);

/** Returns null for a store that has never had a visit. */
export async function countLiveVisitors(context: StoreContext): Promise<number | null> {
  const { database, store, now } = context;
  const windowStart = subMinutes(now, LIVE_WINDOW_MINUTES);
  const [row] = await selectLiveVisitorCount(database, { storeId: store.id, windowStart });
  return row?.count ?? null;
}
