import { z } from 'zod';
import {
  addressSchema,
  amountSchema,
  createTextSchema,
  emailSchema,
  freeTextSchema,
  instantInputSchema,
  positiveAmountSchema,
} from '../../http/fields.ts';
import { MAX_STOCK_QUANTITY } from '../inventory/schemas.ts';
import { orderStatusSchema } from '../orders/schemas.ts';
import { MAX_LINE_COUNT } from '../sales-documents/schemas.ts';

// The objects are strict: a misspelled amount field would otherwise give wrong figures silently.

const MAX_LINE_QUANTITY = 1_000_000;

const shortTextSchema = createTextSchema(200);
const productNameSchema = createTextSchema(500).min(1);
const methodSchema = createTextSchema(100).nullish().describe('By default, "Online store".');
const currencySchema = createTextSchema(3).toUpperCase().describe("ISO 4217. Must be the store's.");

export const externalIdSchema = shortTextSchema.min(1);
export const skuSchema = shortTextSchema.min(1);

const identityFields = { externalId: externalIdSchema, updatedAt: instantInputSchema.optional() };
const contactFields = {
  externalId: shortTextSchema.nullish(),
  name: shortTextSchema.nullish(),
  email: emailSchema.or(z.literal('')).nullish(),
  phone: createTextSchema(40).nullish(),
};
const orderReferenceFields = {
  orderExternalId: externalIdSchema.nullish(),
  orderNumber: shortTextSchema.nullish().describe('Used when `orderExternalId` is absent.'),
};

const externalBuyerSchema = z.strictObject(contactFields).meta({ id: 'StorefrontBuyer' });

export const externalProductSchema = z.strictObject({
  ...identityFields,
  externalId: externalIdSchema.optional(),
  sku: skuSchema,
  name: productNameSchema,
  currency: currencySchema,
  price: amountSchema,
  active: z.boolean().optional(),
});

export const externalStockLevelSchema = z.strictObject({
  updatedAt: identityFields.updatedAt,
  sku: skuSchema,
  locationName: shortTextSchema.nullish().describe('By default, the first active location.'),
  onHand: z.int().min(-MAX_STOCK_QUANTITY).max(MAX_STOCK_QUANTITY),
});

/** An absent field keeps its stored value; null or an empty string clears it. */
export const externalCustomerSchema = z.strictObject({
  ...identityFields,
  ...contactFields,
  companyName: shortTextSchema.nullish(),
  billingAddress: addressSchema.nullish(),
  shippingAddress: addressSchema.nullish(),
  taxExempt: z.boolean().optional(),
  registeredAt: instantInputSchema.nullish().describe('When the customer opened an account.'),
});

const externalLineSchema = z
  .strictObject({
    sku: shortTextSchema.nullish(),
    name: productNameSchema,
    quantity: z.int().min(1).max(MAX_LINE_QUANTITY),
    unitPrice: amountSchema,
  })
  .meta({ id: 'StorefrontOrderLine' });

export const externalOrderSchema = z.strictObject({
  ...identityFields,
  number: shortTextSchema.min(1),
  createdAt: instantInputSchema,
  status: orderStatusSchema.optional(),
  customer: externalBuyerSchema.nullish(),
  billingAddress: addressSchema.nullish(),
  shippingAddress: addressSchema.nullish(),
  notes: freeTextSchema.nullish(),
  lines: z.array(externalLineSchema).max(MAX_LINE_COUNT),
  currency: currencySchema,
  subtotal: amountSchema
    .optional()
    .describe('Before the discount. By default, the sum of the lines.'),
  discountAmount: amountSchema.default(0),
  shippingAmount: amountSchema.default(0),
  tax: amountSchema.default(0),
  total: amountSchema.describe('What the buyer was charged, before refunds.'),
  paidAmount: amountSchema.default(0).describe('Everything paid so far, before refunds.'),
  paidAt: instantInputSchema.nullish(),
  paymentMethod: methodSchema,
  paymentReference: shortTextSchema.nullish(),
  refundedAmount: amountSchema.default(0).describe('Everything refunded so far.'),
  refundedAt: instantInputSchema.nullish(),
});

export const externalPaymentSchema = z.strictObject({
  ...identityFields,
  ...orderReferenceFields,
  customer: externalBuyerSchema.nullish().describe('The payer of a payment that names no order.'),
  currency: currencySchema,
  amount: positiveAmountSchema,
  method: methodSchema,
  reference: shortTextSchema.nullish(),
  receivedAt: instantInputSchema,
});

export const externalFailedPaymentSchema = z.strictObject({
  externalId: externalIdSchema,
  ...orderReferenceFields,
  reason: shortTextSchema.nullish(),
  failedAt: instantInputSchema,
});

export const externalRefundSchema = z.strictObject({
  externalId: externalIdSchema,
  ...orderReferenceFields,
  currency: currencySchema,
  amount: positiveAmountSchema,
  reason: freeTextSchema.nullish(),
  refundedAt: instantInputSchema,
});

export type ExternalBuyer = z.infer<typeof externalBuyerSchema>;
export type ExternalProduct = z.infer<typeof externalProductSchema>;
export type ExternalStockLevel = z.infer<typeof externalStockLevelSchema>;
export type ExternalCustomer = z.infer<typeof externalCustomerSchema>;
export type ExternalOrder = z.infer<typeof externalOrderSchema>;
export type ExternalPayment = z.infer<typeof externalPaymentSchema>;
export type ExternalFailedPayment = z.infer<typeof externalFailedPaymentSchema>;
export type ExternalRefund = z.infer<typeof externalRefundSchema>;
export type OrderReference = Pick<ExternalPayment, keyof typeof orderReferenceFields>;
