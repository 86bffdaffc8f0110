import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { hasUnapplied, selectPaymentSummaries } from './payment-summaries.ts';
import type { PaymentListQuery, PaymentSummary } from './schemas.ts';
import { payments } from './tables.ts';

export async function listPayments(
  context: StoreContext,
  { filter, customerId, cursor }: PaymentListQuery,
): Promise<Page<PaymentSummary>> {
  const keyset = createKeyset({
    sortColumn: payments.receivedAt,
    sortType: 'instant',
    idColumn: payments.id,
    direction: 'descending',
    cursor,
  });
  const rows = await selectPaymentSummaries(context, {
    ...keyset,
    condition: and(
      keyset.condition,
      filter && hasUnapplied,
      customerId ? eq(payments.customerId, customerId) : undefined,
    ),
  });
  return toPage(rows, (payment) => payment.receivedAt);
}
