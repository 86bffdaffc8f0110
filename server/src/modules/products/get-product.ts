import { and, eq } from 'drizzle-orm';
import { ALL_TIME } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { productSales } from '../rollups/tables.ts';
import { searchableProducts } from './product-summaries.ts';
import type { ProductDetail } from './schemas.ts';

export async function getProduct(context: StoreContext, productId: string): Promise<ProductDetail> {
  const [[product], [sales]] = await Promise.all([
    searchableProducts.selectSummaries(context, [productId]),
    context.database
      .select()
      .from(productSales)
      .where(
        and(
          eq(productSales.storeId, context.store.id),
          eq(productSales.period, 'all'),
          eq(productSales.periodStart, ALL_TIME.from),
          eq(productSales.productId, productId),
        ),
      ),
  ]);
  if (!product) throw createNotFoundError('product', productId);
  return { ...product, unitsSold: sales?.units ?? 0, revenue: sales?.revenue ?? 0 };
}
