import { and, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import type { Page } from '../../http/pagination.ts';
import { listRecords } from '../search/list-records.ts';
import { lowStockCondition } from './count-low-stock-products.ts';
import { normalizeSku } from './derive-product-columns.ts';
import { searchableProducts } from './product-summaries.ts';
import type { ProductListQuery, ProductSummary } from './schemas.ts';
import { products } from './tables.ts';

const FILTER_CONDITIONS = {
  active: eq(products.active, true),
  inactive: eq(products.active, false),
  low_stock: lowStockCondition,
};

export function listProducts(
  context: StoreContext,
  { filter, sku, ...options }: ProductListQuery,
): Promise<Page<ProductSummary>> {
  return listRecords(context, searchableProducts, {
    ...options,
    filterCondition: and(
      filter && FILTER_CONDITIONS[filter],
      sku ? eq(products.normalizedSku, normalizeSku(sku)) : undefined,
    ),
  });
}
