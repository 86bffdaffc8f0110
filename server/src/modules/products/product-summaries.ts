import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import type { StoreContext } from '../../context.ts';
import { matchRecord, matchRecords, selectChildRows } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { inventoryLevels } from '../inventory/tables.ts';
import { locations } from '../locations/tables.ts';
import { defineBestMatchQuery } from '../search/find-best-matches.ts';
import { parseSearchTerms } from '../search/search-terms.ts';
import type { Searchable } from '../search/searchable.ts';
import type { ProductSummary } from './schemas.ts';
import { products } from './tables.ts';

const selectProducts = definePreparedQuery('select_product_summaries', (database) => {
  const { id, sku, name, price, active, isLowStock } = products;
  const { storeId, productId, locationId, onHand, reserved } = inventoryLevels;
  const levels = selectChildRows(
    { locationId, locationName: locations.name, onHand, reserved },
    {
      from: sql`${inventoryLevels} join ${locations} on ${matchRecord(locations, storeId, locationId)}`,
      where: matchRecord(products, storeId, productId),
      orderBy: locations.sequence,
    },
  );
  return database
    .select({ id, sku, name, price, active, isLowStock, levels })
    .from(products)
    .where(matchRecords(products, sql.placeholder('storeId'), sql.placeholder('ids')));
});

async function selectSummaries(
  { database, store }: StoreContext,
  ids: string[],
): Promise<ProductSummary[]> {
  const rows = await selectProducts(database, { storeId: store.id, ids });
  return rows.map(({ levels, ...product }) => {
    const stock = levels.map((level) => ({ ...level, available: level.onHand - level.reserved }));
    const available = stock.length > 0 ? sumBy(stock, (level) => level.available) : null;
    return { ...product, stock, available };
  });
}

export const searchableProducts: Searchable<ProductSummary> = {
  table: products,
  keyColumn: products.normalizedSku,
  parseTerms: parseSearchTerms,
  selectSummaries,
};

export const findProductIds = defineBestMatchQuery(searchableProducts);
