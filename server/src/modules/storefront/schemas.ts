import { z } from 'zod';
import { countSchema, instantInputSchema } from '../../http/fields.ts';
import {
  externalCustomerSchema,
  externalFailedPaymentSchema,
  externalIdSchema,
  externalOrderSchema,
  externalPaymentSchema,
  externalProductSchema,
  externalRefundSchema,
  externalStockLevelSchema,
  skuSchema,
} from '../external-records/schemas.ts';

// A body is an external record without its id, which is in the path.

export const externalIdParamsSchema = z.object({ externalId: externalIdSchema });
export const skuParamsSchema = z.object({ sku: skuSchema });

const updatedAt = instantInputSchema.describe(
  'When the record last changed in the storefront. An older or repeated delivery changes nothing.',
);

export const productBodySchema = externalProductSchema
  .omit({ externalId: true })
  .extend({
    updatedAt,
    sku: skuSchema
      .or(z.literal(''))
      .nullish()
      .describe('By default, `id-` followed by the external id.'),
  })
  .meta({ id: 'StorefrontProduct' });

export const stockLevelBodySchema = externalStockLevelSchema
  .omit({ sku: true })
  .extend({ updatedAt })
  .meta({ id: 'StorefrontStockLevel' });

export const customerBodySchema = externalCustomerSchema
  .omit({ externalId: true })
  .extend({ updatedAt })
  .meta({ id: 'StorefrontCustomer', description: 'An absent field is kept; null clears it.' });

export const orderBodySchema = externalOrderSchema
  .omit({ externalId: true })
  .extend({ updatedAt })
  .meta({ id: 'StorefrontOrder' });

export const paymentBodySchema = externalPaymentSchema
  .omit({ externalId: true })
  .meta({ id: 'StorefrontPayment' });

export const failedPaymentBodySchema = externalFailedPaymentSchema
  .omit({ externalId: true })
  .meta({ id: 'StorefrontFailedPayment' });

export const refundBodySchema = externalRefundSchema
  .omit({ externalId: true })
  .meta({ id: 'StorefrontRefund' });

export const upsertResultSchema = z
  .object({
    outcome: z.enum(['created', 'updated', 'unchanged']),
    id: z.string().nullable().describe("The id of the affected record in the app's API."),
  })
  .meta({ id: 'StorefrontResult' });

export const storefrontStoreSchema = z
  .object({
    name: z.string(),
    currency: z.string(),
    currencyExponent: countSchema,
    locationNames: z
      .array(z.string())
      .describe('Of the active locations. The first is the default.'),
  })
  .meta({ id: 'StorefrontStore' });
