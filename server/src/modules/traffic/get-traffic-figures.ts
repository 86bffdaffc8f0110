import { and, between, eq, gte, sql } from 'drizzle-orm';
import { getPeriodRange } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';
import { dailyRegistrations, dailyTotals } from '../rollups/tables.ts';
import { countLiveVisitors } from './count-live-visitors.ts';
import type { TrafficFigures } from './schemas.ts';
import { dailyTraffic } from './tables.ts';
import { sumVisitsByRange } from './visits-chart.ts';

const storeId = sql.placeholder('storeId');

/** A subquery for the store in the `storeId` placeholder. Null before its first visit. */
export const firstTrafficDate = sql`(
  select min(${dailyTraffic.localDate}) from ${dailyTraffic}
  where ${dailyTraffic.storeId} = ${storeId})`;

// Orders from before the script was installed have no visits to be divided by.
const selectStorefrontOrderCount = definePreparedQuery('count_storefront_orders', (database) =>
  database
    .select({ count: sumOrZero(dailyTotals.storefrontOrderCount) })
    .from(dailyTotals)
    .where(
      and(
        eq(dailyTotals.storeId, storeId),
        between(dailyTotals.localDate, sql.placeholder('from'), sql.placeholder('to')),
        gte(dailyTotals.localDate, firstTrafficDate),
      ),
    ),
);

const selectRegistrationCount = definePreparedQuery('count_registrations', (database) =>
  database
    .select({ count: sumOrZero(dailyRegistrations.customerCount) })
    .from(dailyRegistrations)
    .where(
      and(
        eq(dailyRegistrations.storeId, storeId),
        between(dailyRegistrations.localDate, sql.placeholder('from'), sql.placeholder('to')),
      ),
    ),
);

export async function getTrafficFigures(
  context: StoreContext,
  { period, from }: ResolvedPeriod,
): Promise<TrafficFigures> {
  const { database, store } = context;
  // For `all` this range also holds the accounts that were opened before the first order.
  const range = getPeriodRange(period, from);
  const values = { storeId: store.id, ...range };
  const [[visits = 0], orderRows, registrationRows, liveVisitors] = await Promise.all([
    sumVisitsByRange(context, [range]),
    selectStorefrontOrderCount(database, values),
    selectRegistrationCount(database, values),
    countLiveVisitors(context),
  ]);

  const storefrontOrderCount = getOnlyRow(orderRows).count;
  return {
    isTrafficSetUp: liveVisitors !== null,
    visits,
    storefrontOrderCount,
    conversionRate: visits === 0 ? 0 : storefrontOrderCount / visits,
    registeredUsers: getOnlyRow(registrationRows).count,
    liveVisitors: liveVisitors ?? 0,
  };
}
