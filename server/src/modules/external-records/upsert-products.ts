import { randomUUID } from 'node:crypto';
import { insertRows } from '../../db/bulk-writes.ts';
import { matchRecords } from '../../db/expressions.ts';
import { indexById } from '../../db/rows.ts';
import { deriveProductColumns, normalizeSku } from '../products/derive-product-columns.ts';
import { products } from '../products/tables.ts';
import type { ProductFields } from './catalog-changes.ts';
import {
  type AcceptedResult,
  applyDeliveries,
  type Delivery,
  lockDeliveries,
  type UpsertResult,
} from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { claimLookupKeys } from './external-versions.ts';
import { findProductsBySku } from './find-products.ts';
import { hasChanges } from './has-changes.ts';
import type { ExternalProduct } from './schemas.ts';

interface ProductBatch {
  sync: ExternalSync;
  productsBySku: Map<string, ProductFields>;
  productsById: Map<string, ProductFields>;
  newProducts: ProductFields[];
}

/** Updates the product with the record's SKU, else the one that its `externalId` last named. */
export async function upsertProducts(
  sync: ExternalSync,
  records: ExternalProduct[],
): Promise<UpsertResult[]> {
  const { database, store, now } = sync.transaction;
  const deliveries = await lockDeliveries(sync, 'product', records, ({ externalId, sku }) =>
    externalId ? `id:${externalId}` : `sku:${normalizeSku(sku)}`,
  );
  const skus = records.map((record) => normalizeSku(record.sku));
  await claimLookupKeys(
    sync.transaction,
    skus.map((sku) => `sku:${sku}`),
  );
  const knownIds = deliveries.flatMap(({ version }) => version.recordId ?? []);
  const batch: ProductBatch = {
    sync,
    productsBySku: await findProductsBySku(sync.transaction, skus),
    productsById: indexById(
      await database
        .select()
        .from(products)
        .where(matchRecords(products, store.id, knownIds)),
    ),
    newProducts: [],
  };

  const results = await applyDeliveries(sync, deliveries, (delivery) =>
    applyProduct(batch, delivery),
  );
  const rows = batch.newProducts.map((product) => ({
    ...product,
    lastUsedAt: now,
    createdAt: now,
  }));
  await insertRows(database, products, rows);
  return results;
}

function applyProduct(batch: ProductBatch, delivery: Delivery<ExternalProduct>): AcceptedResult {
  const { transaction, catalogChanges } = batch.sync;
  const { record } = delivery;
  const product = findProduct(batch, delivery);
  // As in the app, an existing product keeps the spelling of its SKU.
  const sku = product?.normalizedSku === normalizeSku(record.sku) ? product.sku : record.sku;
  const fields: ProductFields = {
    storeId: transaction.store.id,
    id: product?.id ?? randomUUID(),
    sku,
    name: record.name,
    price: record.price,
    active: record.active ?? product?.active ?? true,
    ...deriveProductColumns({ sku, name: record.name }),
  };
  batch.productsBySku.set(fields.normalizedSku, fields);

  if (!product) {
    batch.newProducts.push(fields);
    return { outcome: 'created', id: fields.id };
  }
  if (!hasChanges(product, fields)) return { outcome: 'unchanged', id: fields.id };
  catalogChanges.productsById.set(fields.id, fields);
  return { outcome: 'updated', id: fields.id };
}

function findProduct(
  { sync, productsBySku, productsById }: ProductBatch,
  { record, version }: Delivery<ExternalProduct>,
): ProductFields | undefined {
  const renamedProduct =
    record.externalId && version.recordId ? productsById.get(version.recordId) : undefined;
  const product = productsBySku.get(normalizeSku(record.sku)) ?? renamedProduct;
  return product && (sync.catalogChanges.productsById.get(product.id) ?? product);
}
