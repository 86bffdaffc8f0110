import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { equalsAny } from '../../db/expressions.ts';
import { normalizeSku } from '../products/derive-product-columns.ts';
import { type Product, products } from '../products/tables.ts';

/** Returns the products that have one of `skus`, by their normalized SKU. */
export async function findProductsBySku(
  { database, store }: StoreContext,
  skus: string[],
): Promise<Map<string, Product>> {
  if (skus.length === 0) return new Map();
  const normalizedSkus = [...new Set(skus.map(normalizeSku))];
  const rows = await database
    .select()
    .from(products)
    .where(and(eq(products.storeId, store.id), equalsAny(products.normalizedSku, normalizedSkus)));
  return new Map(rows.map((product) => [product.normalizedSku, product]));
}
