import { z } from 'zod';
import { countSchema, idSchema, moneySchema } from '../../http/fields.ts';
import { MAX_LINE_COUNT } from '../sales-documents/schemas.ts';

export const availabilityRequestSchema = z.object({
  productIds: z.array(idSchema).max(MAX_LINE_COUNT),
  locationId: idSchema.optional().describe('If absent, stock is summed over all locations.'),
});
export type AvailabilityRequest = z.infer<typeof availabilityRequestSchema>;

const productAvailabilitySchema = z
  .object({
    id: z.string(),
    price: moneySchema,
    active: z.boolean(),
    available: countSchema
      .nullable()
      .describe('On hand less reserved. Null if stock is untracked.'),
  })
  .meta({ id: 'ProductAvailability' });

export const availabilityListSchema = z.object({
  items: z.array(productAvailabilitySchema).describe('An unknown product id has no item.'),
});
export type AvailabilityList = z.infer<typeof availabilityListSchema>;
