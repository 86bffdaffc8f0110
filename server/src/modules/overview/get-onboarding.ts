import { and, type Column, eq, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { customers } from '../customers/tables.ts';
import { products } from '../products/tables.ts';
import { customerCounts } from '../rollups/tables.ts';
import { stores } from '../stores/tables.ts';
import type { Onboarding } from './schemas.ts';

const storeId = sql.placeholder('storeId');

function hasStoreRows(table: SQLWrapper & { storeId: Column }): SQL<boolean> {
  return sql`exists (select from ${table} where ${table.storeId} = ${storeId})`;
}

// A store's first order creates its first `customerCounts` row, in a far smaller table than `orders`.
const selectOnboarding = definePreparedQuery('select_onboarding', (database) =>
  database
    .select({ hasProducts: hasStoreRows(products), hasCustomers: hasStoreRows(customers) })
    .from(stores)
    .where(and(eq(stores.id, storeId), not(hasStoreRows(customerCounts)))),
);

/** Returns which prerequisites of a first order exist, or null once the store has an order. */
export async function getOnboarding({ database, store }: StoreContext): Promise<Onboarding | null> {
  const [onboarding] = await selectOnboarding(database, { storeId: store.id });
  return onboarding ?? null;
}
