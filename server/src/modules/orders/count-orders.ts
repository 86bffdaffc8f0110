import { and, eq } from 'drizzle-orm';
import { ALL_TIME } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import type { OrderCounts } from './schemas.ts';
import { orders } from './tables.ts';

export async function countOrders(context: StoreContext): Promise<OrderCounts> {
  const { database, store } = context;
  const [totals, onHold] = await Promise.all([
    sumDailyTotals(context, ALL_TIME),
    database.$count(orders, and(eq(orders.storeId, store.id), eq(orders.status, 'on_hold'))),
  ]);
  return { unpaid: totals.unpaidCount, onHold, failedPayment: totals.failedPaymentCount };
}
