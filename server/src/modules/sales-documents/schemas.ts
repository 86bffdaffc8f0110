import { z } from 'zod';
import {
  addressSchema,
  amountSchema,
  countSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  moneySchema,
} from '../../http/fields.ts';

export const MAX_LINE_COUNT = 500;

const lineInputSchema = z
  .object({ productId: idSchema, quantity: z.int().min(1).max(9999), unitPrice: amountSchema })
  .meta({ id: 'LineInput' });

const documentAddressSchema = addressSchema
  .nullish()
  .describe("If absent, the customer's. Null means none.");

/** What the editor sends for an order or a quote. */
export const documentInputSchema = z.object({
  customerId: idSchema,
  lines: z.array(lineInputSchema).min(1).max(MAX_LINE_COUNT),
  discountAmount: amountSchema.optional(),
  shippingAmount: amountSchema.optional(),
  billingAddress: documentAddressSchema,
  shippingAddress: documentAddressSchema,
  notes: freeTextSchema.optional().describe('Internal: never shown to the customer.'),
  expectedTotal: amountSchema
    .optional()
    .describe('The total that the user saw. Another total answers 409.'),
});

export type DocumentInput = z.infer<typeof documentInputSchema>;

const lineSchema = z
  .object({
    id: z.string(),
    orderId: z.string().optional().describe("Only on an order's line."),
    quoteId: z.string().optional().describe("Only on a quote's line."),
    productId: z.string().nullable().describe('Null on an external line with no known product.'),
    productName: z.string(),
    sku: z.string(),
    quantity: countSchema,
    unitPrice: moneySchema,
    lineTotal: moneySchema,
  })
  .meta({ id: 'OrderLine' });

const documentCustomerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    taxExempt: z.boolean(),
    isGuest: z.boolean(),
    orderCount: countSchema,
    amountDue: moneySchema.describe("The sum over the customer's invoices."),
  })
  .meta({ id: 'DocumentCustomer' });

/** The fields of an order's or a quote's list row. */
export const documentSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  itemCount: countSchema,
  total: moneySchema,
  createdAt: instantSchema,
});

/** The fields that an order's or a quote's detail adds to its list row. */
export const documentDetailSchema = z.object({
  version: countSchema,
  customer: documentCustomerSchema,
  lines: z.array(lineSchema),
  subtotal: moneySchema,
  discountAmount: moneySchema,
  shippingAmount: moneySchema,
  taxRatePpm: countSchema,
  tax: moneySchema,
  billingAddress: z.string().nullable(),
  shippingAddress: z.string().nullable(),
  notes: z.string(),
});
