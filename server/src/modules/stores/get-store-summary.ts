import { and, eq, isNull } from 'drizzle-orm';
import type { StoreContext, UserContext } from '../../context.ts';
import { deletionRequests } from '../deletion-requests/tables.ts';
import { integrations } from '../integrations/tables.ts';
import { countLowStockProducts } from '../products/count-low-stock-products.ts';
import { getReceivableTotals } from '../receivables/get-receivable-totals.ts';
import type { StoreSummary } from './schemas.ts';

export async function getStoreSummary(context: UserContext): Promise<StoreSummary> {
  const isOwner = context.user.role === 'owner';
  const [{ amountDue }, lowStockCount, integrationErrorCount, pendingDeletionCount] =
    await Promise.all([
      getReceivableTotals(context),
      countLowStockProducts(context),
      isOwner ? countIntegrationErrors(context) : null,
      isOwner ? countPendingDeletions(context) : null,
    ]);
  return { amountDue, lowStockCount, integrationErrorCount, pendingDeletionCount };
}

function countIntegrationErrors({ database, store }: StoreContext): Promise<number> {
  const { storeId, enabled, status } = integrations;
  return database.$count(integrations, and(eq(storeId, store.id), enabled, eq(status, 'error')));
}

function countPendingDeletions({ database, store }: StoreContext): Promise<number> {
  const { storeId, completedAt } = deletionRequests;
  return database.$count(deletionRequests, and(eq(storeId, store.id), isNull(completedAt)));
}
