import type { z } from 'zod';
import type { UpsertResult } from '../external-records/deliveries.ts';
import type { ExternalSync } from '../external-records/external-sync.ts';
import { externalProductSchema, externalStockLevelSchema } from '../external-records/schemas.ts';
import { upsertProducts } from '../external-records/upsert-products.ts';
import { upsertStockLevels } from '../external-records/upsert-stock-levels.ts';

export const stockedProductSchema = externalProductSchema.extend({
  onHand: externalStockLevelSchema.shape.onHand.optional(),
  locationName: externalStockLevelSchema.shape.locationName,
});

/** A product whose stock alone changes counts as updated. SKUs must be unique in `records`. */
export async function upsertStockedProducts(
  sync: ExternalSync,
  records: z.infer<typeof stockedProductSchema>[],
): Promise<UpsertResult[]> {
  const productResults = await upsertProducts(sync, records);
  const levels = records.flatMap(({ sku, onHand, locationName }, index) =>
    onHand === undefined || productResults[index]?.outcome === 'rejected'
      ? []
      : [{ sku, onHand, locationName }],
  );
  if (levels.length === 0) return productResults;

  const levelResults = await upsertStockLevels(sync, levels);
  const levelResultsBySku = new Map(levels.map(({ sku }, index) => [sku, levelResults[index]]));
  return productResults.map((result, index) => {
    const levelResult = levelResultsBySku.get(records[index]?.sku ?? '');
    if (!levelResult || levelResult.outcome === 'unchanged') return result;
    if (levelResult.outcome === 'rejected') return levelResult;
    return result.outcome === 'unchanged' ? { ...result, outcome: 'updated' } : result;
  });
}
