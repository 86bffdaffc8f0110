import { ALL_TIME } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { sumDailyTotals } from '../rollups/sum-daily-totals.ts';
import type { PaymentTotals } from './schemas.ts';

export async function getPaymentTotals(context: StoreContext): Promise<PaymentTotals> {
  const { paid, unapplied, unappliedCount } = await sumDailyTotals(context, ALL_TIME);
  return { appliedTotal: paid, unapplied, unappliedCount };
}
