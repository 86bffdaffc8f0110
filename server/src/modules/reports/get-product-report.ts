import { and, gt } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createKeyset, type Page, toPage } from '../../http/pagination.ts';
import { resolvePeriod } from '../metrics/resolve-period.ts';
import type { ResolvedPeriod } from '../metrics/schemas.ts';
import { products } from '../products/tables.ts';
import { productSales } from '../rollups/tables.ts';
import { matchPeriodRows } from './match-period-rows.ts';
import type { ProductReport, ProductReportQuery, RankedProduct } from './schemas.ts';

export async function getProductReport(
  context: StoreContext,
  query: ProductReportQuery,
): Promise<ProductReport> {
  const resolved = await resolvePeriod(context, query);
  return { ...resolved, ...(await rankProducts(context, resolved, query)) };
}

export async function rankProducts(
  { database, store }: StoreContext,
  resolved: ResolvedPeriod,
  { sort, cursor }: Pick<ProductReportQuery, 'sort' | 'cursor'>,
): Promise<Page<RankedProduct>> {
  const { productId, units, revenue } = productSales;
  const keyset = createKeyset({
    sortColumn: productSales[sort],
    sortType: 'integer',
    idColumn: productId,
    direction: 'descending',
    cursor,
  });
  const rows = await database
    .select({ id: productId, name: products.name, sku: products.sku, units, revenue })
    .from(productSales)
    .innerJoin(products, matchRecord(products, productSales.storeId, productId))
    .where(and(matchPeriodRows(productSales, store.id, resolved), gt(units, 0), keyset.condition))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit);
  return toPage(rows, (row) => row[sort]);
}
