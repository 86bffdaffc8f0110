import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { createOnce } from '../idempotency/create-once.ts';
import type { NewProduct } from './schemas.ts';
import { type Product, products } from './tables.ts';

/** Creates a product, or updates the one that has the same SKU. */
export async function createProduct(context: StoreContext, input: NewProduct): Promise<Product> {
  await createOnce(context, 'product', input, async ({ database, store, now }) => {
    await database
      .insert(products)
      .values({ ...input, storeId: store.id, lastUsedAt: now, createdAt: now })
      .onConflictDoUpdate({
        target: [products.storeId, products.sku],
        set: { name: input.name, price: input.price, active: input.active },
      });
  });
  return context.database
    .select()
    .from(products)
    .where(and(eq(products.storeId, context.store.id), eq(products.sku, input.sku)))
    .then(getOnlyRow);
}
