import { z } from 'zod';
import { amountSchema, countSchema, idSchema, moneySchema, nameSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { locationStockSchema, stockQuantitySchema } from '../inventory/schemas.ts';
import { searchableListQuerySchema } from '../search/list-schemas.ts';

const openingStockSchema = z
  .array(
    z.object({ locationId: idSchema, onHand: stockQuantitySchema }).meta({ id: 'OpeningStock' }),
  )
  .refine(
    (levels) => new Set(levels.map((level) => level.locationId)).size === levels.length,
    'must name each locationId once',
  );

export const newProductSchema = z
  .object({
    id: idSchema,
    sku: nameSchema,
    name: nameSchema,
    price: amountSchema,
    active: z.boolean().optional(),
    openingStock: openingStockSchema
      .optional()
      .describe('Sets `onHand` at these locations. A product that never had stock is untracked.'),
  })
  .meta({ id: 'NewProduct' });
export type NewProduct = z.infer<typeof newProductSchema>;

export const productListQuerySchema = searchableListQuerySchema.extend({
  filter: z.enum(['active', 'inactive', 'low_stock']).meta({ id: 'ProductFilter' }).optional(),
  sku: nameSchema.optional().describe('Matches the whole SKU, ignoring case.'),
});
export type ProductListQuery = z.infer<typeof productListQuerySchema>;

export const productSummarySchema = z
  .object({
    id: z.string(),
    sku: z.string(),
    name: z.string(),
    price: moneySchema,
    active: z.boolean(),
    isLowStock: z.boolean(),
    available: countSchema.nullable().describe('Over all locations. Null if stock is untracked.'),
    stock: z.array(locationStockSchema),
  })
  .meta({ id: 'ProductSummary' });
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productPageSchema = createPageSchema(productSummarySchema);

export const productSchema = productSummarySchema
  .extend({
    unitsSold: countSchema.describe('Of all time, without cancelled orders.'),
    revenue: moneySchema.describe('The sum of those line totals.'),
  })
  .meta({ id: 'Product' });
export type ProductDetail = z.infer<typeof productSchema>;
