import { z } from 'zod';

import type { LocationSummary } from '@/api/generated';
import { normalizeDigits } from '@/utils';

export const MAX_QUANTITY_LENGTH = 9;

const quantityTextSchema = z
  .string()
  .trim()
  .overwrite(normalizeDigits)
  .regex(/^\d*$/, 'Enter a whole number');

/** Its output is the request body without `id`. */
export const productFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name'),
  sku: z.string().trim().min(1, 'Enter a SKU'),
  price: z.number('Enter a price').nullable().pipe(z.number('Enter a price')),
  active: z.boolean(),
  /** Quantities by location id. */
  openingStock: z.record(z.string(), quantityTextSchema.optional()).transform((quantities) =>
    Object.entries(quantities)
      .filter(([, text]) => text)
      .map(([locationId, text]) => ({ locationId, onHand: Number(text) })),
  ),
});

export type ProductFormValues = z.input<typeof productFormSchema>;
export type ProductInput = z.output<typeof productFormSchema>;

export function createProductFormValues(locations: LocationSummary[]): ProductFormValues {
  return {
    name: '',
    sku: '',
    price: null,
    active: true,
    openingStock: Object.fromEntries(locations.map(({ id }) => [id, ''])),
  };
}
