import { addCalendarDays, getStartOfDay } from '../../calendar/dates.ts';
import { ALL_TIME } from '../../calendar/periods.ts';
import { getToday, type StoreContext } from '../../context.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import type { WidgetFigures } from './schemas.ts';

export async function getWidgetFigures(context: StoreContext): Promise<WidgetFigures> {
  const today = getToday(context);
  const [{ totalSales }, { unpaidCount }] = await Promise.all([
    sumDailyTotals(context, { from: today, to: today }),
    sumDailyTotals(context, ALL_TIME),
  ]);
  const dayEndsAt = getStartOfDay(addCalendarDays(today, 1), context.store.timezone);
  return { totalSales, unpaidCount, updatedAt: context.now, dayEndsAt };
}
