import { z } from 'zod';
import { amountSchema, idSchema, moneySchema, nameSchema } from '../../http/fields.ts';

export const newProductSchema = z
  .object({
    id: idSchema,
    sku: nameSchema,
    name: nameSchema,
    price: amountSchema,
    active: z.boolean().optional(),
  })
  .meta({ id: 'NewProduct' });

export type NewProduct = z.infer<typeof newProductSchema>;

export const productSchema = z
  .object({
    id: z.string(),
    sku: z.string(),
    name: z.string(),
    price: moneySchema,
    active: z.boolean(),
  })
  .meta({ id: 'Product' });
