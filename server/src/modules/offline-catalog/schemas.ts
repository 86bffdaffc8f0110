import { z } from 'zod';
import { countSchema, moneySchema } from '../../http/fields.ts';

const catalogCustomerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    companyName: z.string().nullable(),
    taxExempt: z.boolean(),
  })
  .meta({ id: 'CatalogCustomer' });

const catalogProductSchema = z
  .object({
    id: z.string(),
    sku: z.string(),
    name: z.string(),
    price: moneySchema,
    available: countSchema.nullable().describe('Over all locations. Null if stock is untracked.'),
  })
  .meta({ id: 'CatalogProduct' });

export const catalogSchema = z
  .object({ customers: z.array(catalogCustomerSchema), products: z.array(catalogProductSchema) })
  .meta({ id: 'Catalog' });

export type Catalog = z.infer<typeof catalogSchema>;
