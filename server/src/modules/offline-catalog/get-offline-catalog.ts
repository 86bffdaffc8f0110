import { and, desc, eq, not, sql, sum } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { companies } from '../companies/tables.ts';
import { customers } from '../customers/tables.ts';
import { inventoryLevels } from '../inventory/tables.ts';
import { products } from '../products/tables.ts';
import type { Catalog } from './schemas.ts';

export const CATALOG_SIZE = 2000;

export async function getOfflineCatalog(context: StoreContext): Promise<Catalog> {
  const [recentCustomers, recentProducts] = await Promise.all([
    listRecentCustomers(context),
    listRecentProducts(context),
  ]);
  return { customers: recentCustomers, products: recentProducts };
}

function listRecentCustomers({ database, store }: StoreContext): Promise<Catalog['customers']> {
  const { id, name, email, phone, taxExempt } = customers;
  return database
    .select({ id, name, email, phone, taxExempt, companyName: companies.name })
    .from(customers)
    .leftJoin(companies, matchRecord(companies, store.id, customers.companyId))
    .where(and(eq(customers.storeId, store.id), not(customers.isGuest)))
    .orderBy(desc(customers.lastUsedAt), desc(id))
    .limit(CATALOG_SIZE);
}

function listRecentProducts({ database, store }: StoreContext): Promise<Catalog['products']> {
  const { id, sku, name, price } = products;
  const { storeId, productId, onHand, reserved } = inventoryLevels;
  const stock = database
    .select({
      available: sum(sql`${onHand} - ${reserved}`)
        .mapWith(Number)
        .as('available'),
    })
    .from(inventoryLevels)
    .where(and(eq(storeId, store.id), eq(productId, id)))
    .as('stock');

  return database
    .select({ id, sku, name, price, available: stock.available })
    .from(products)
    .leftJoinLateral(stock, sql`true`)
    .where(and(eq(products.storeId, store.id), products.active))
    .orderBy(desc(products.lastUsedAt), desc(id))
    .limit(CATALOG_SIZE);
}
