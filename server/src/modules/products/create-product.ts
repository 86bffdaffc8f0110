import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { notifyOfLowStock } from '../inventory/low-stock.ts';
import { lockStock } from '../inventory/move-stock.ts';
import { setOnHandStock } from '../inventory/set-on-hand-stock.ts';
import { lockLocations } from '../locations/lock-locations.ts';
import { deriveProductColumns, normalizeSku } from './derive-product-columns.ts';
import { getProduct } from './get-product.ts';
import type { NewProduct, ProductDetail } from './schemas.ts';
import { products } from './tables.ts';

/** Creates a product, or updates the one that has the same SKU. */
export async function createProduct(
  context: StoreContext,
  input: NewProduct,
): Promise<ProductDetail> {
  await createOnce(context, 'product', input, async (transaction) => {
    // An order locks stock before it updates the product's row, so this must too.
    await lockLocations(transaction);
    const trackedProductIds = await lockStock(
      transaction,
      await findIdsBySku(transaction, input.sku),
    );

    const productId = await upsertProduct(transaction, input);
    const levels = (input.openingStock ?? []).map((level) => ({ ...level, productId }));
    const lowStockProducts = await setOnHandStock(transaction, levels);
    // Stock that starts low has not crossed the threshold.
    if (trackedProductIds.has(productId)) await notifyOfLowStock(transaction, lowStockProducts);
  });
  const [productId = input.id] = await findIdsBySku(context, input.sku);
  return getProduct(context, productId);
}

async function findIdsBySku({ database, store }: StoreContext, sku: string): Promise<string[]> {
  const rows = await database
    .select({ id: products.id })
    .from(products)
    .where(and(eq(products.storeId, store.id), eq(products.normalizedSku, normalizeSku(sku))));
  return rows.map((row) => row.id);
}

/** An existing product keeps its id and the spelling of its SKU. */
async function upsertProduct(
  { database, store, now }: StoreContext,
  input: NewProduct,
): Promise<string> {
  const { id, sku, name, price, active } = input;
  const fields = { name, price, active, ...deriveProductColumns(input) };
  const rows = await database
    .insert(products)
    .values({ ...fields, storeId: store.id, id, sku, lastUsedAt: now, createdAt: now })
    .onConflictDoUpdate({ target: [products.storeId, products.normalizedSku], set: fields })
    .returning({ id: products.id });
  return getOnlyRow(rows).id;
}
