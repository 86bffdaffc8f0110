import { eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { sumExpiringQuotes } from './expiring-quotes.ts';
import { QUOTE_STATUSES } from './quote-rules.ts';
import type { QuoteCounts } from './schemas.ts';
import { quoteStatusTotals } from './tables.ts';

export async function countQuotes(context: StoreContext): Promise<QuoteCounts> {
  const { database, store } = context;
  const [rows, expiring] = await Promise.all([
    database.select().from(quoteStatusTotals).where(eq(quoteStatusTotals.storeId, store.id)),
    sumExpiringQuotes(context),
  ]);
  const groups = QUOTE_STATUSES.map(
    (status) => rows.find((row) => row.status === status) ?? { status, count: 0, total: 0 },
  );
  return { groups, expiring };
}
