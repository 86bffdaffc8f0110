import { z } from 'zod';
import { addressSchema, idSchema, nameSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';

export const locationUpdateSchema = z
  .object({ name: nameSchema, addressText: addressSchema.optional() })
  .meta({ id: 'LocationUpdate' });
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;

export const newLocationSchema = locationUpdateSchema
  .extend({ id: idSchema })
  .meta({ id: 'NewLocation' });
export type NewLocation = z.infer<typeof newLocationSchema>;

export const deactivationSchema = z.object({
  targetLocationId: idSchema
    .optional()
    .describe('Receives the stock and the open orders. Required if there are any.'),
});

const locationSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    addressText: z.string(),
    active: z.boolean(),
    isDefault: z
      .boolean()
      .describe('The first active location, which an order uses unless it names one.'),
  })
  .meta({ id: 'LocationSummary' });
export type LocationSummary = z.infer<typeof locationSummarySchema>;

export const locationPageSchema = createPageSchema(locationSummarySchema);

export const locationSchema = locationSummarySchema
  .extend({ hasStock: z.boolean(), hasOpenOrders: z.boolean() })
  .meta({ id: 'Location' });
export type LocationDetail = z.infer<typeof locationSchema>;
