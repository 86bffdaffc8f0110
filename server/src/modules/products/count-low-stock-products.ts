import { and, count, eq, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { products } from './tables.ts';

/** An inactive product is not reordered, so its stock needs no attention. */
export const lowStockCondition = sql`(${products.isLowStock} and ${products.active})`;

const selectCount = definePreparedQuery('count_low_stock_products', (database) =>
  database
    .select({ productCount: count() })
    .from(products)
    .where(and(eq(products.storeId, sql.placeholder('storeId')), lowStockCondition)),
);

export async function countLowStockProducts({ database, store }: StoreContext): Promise<number> {
  return getOnlyRow(await selectCount(database, { storeId: store.id })).productCount;
}
