import { z } from 'zod';
import { countSchema, idSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';

export const MAX_STOCK_QUANTITY = 999_999_999;

export const stockQuantitySchema = z.int().min(0).max(MAX_STOCK_QUANTITY);

export const inventoryQuerySchema = pageQuerySchema.extend({
  productId: idSchema.optional(),
  locationId: idSchema.optional(),
});
export type InventoryQuery = z.infer<typeof inventoryQuerySchema>;

export const locationStockSchema = z
  .object({
    locationId: z.string(),
    locationName: z.string(),
    onHand: countSchema,
    reserved: countSchema.describe('Held by open orders.'),
    available: countSchema.describe('`onHand` minus `reserved`. Negative when oversold.'),
  })
  .meta({ id: 'LocationStock' });

const inventoryItemSchema = locationStockSchema
  .extend({ productId: z.string(), productName: z.string(), sku: z.string() })
  .meta({ id: 'InventoryLevel' });
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const inventoryPageSchema = createPageSchema(inventoryItemSchema);
