import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Order, Quote } from '@/api/generated';
import { zCatalogCustomer } from '@/api/generated/zod.gen';
import { MAX_AMOUNT } from '@/utils';

import { computeSubtotal } from './totals';

export type DocumentKind = 'order' | 'quote';
export type SalesDocument = Order | Quote;

export const MAX_NOTE_LENGTH = 10_000;
export const MAX_ADDRESS_LENGTH = 1000;
const MAX_LINE_COUNT = 500;
const QUANTITY_MESSAGE = 'Enter a quantity from 1 to 9,999';

const amountSchema = z.number().min(0).max(MAX_AMOUNT, 'Enter a smaller amount').nullable();

const lineSchema = z.object({
  productId: z.string(),
  name: z.string(),
  sku: z.string(),
  quantity: z.number().min(1, QUANTITY_MESSAGE).max(9999, QUANTITY_MESSAGE),
  unitPrice: amountSchema.refine((amount) => amount !== null, 'Enter a price'),
});

const fieldsSchema = z.object({
  customer: zCatalogCustomer
    .nullable()
    .refine((customer) => customer !== null, 'Choose a customer'),
  lines: z
    .array(lineSchema)
    .min(1, 'Add at least one product')
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} products`)
    .refine(
      (lines) => computeSubtotal(lines) <= MAX_AMOUNT,
      'The total is too large. Lower a price or a quantity',
    ),
  discountAmount: amountSchema,
  shippingAmount: amountSchema,
  /** Null means the customer's address, and empty text means no address. */
  shippingAddress: z.string().nullable(),
  billingAddress: z.string().nullable(),
  notes: z.string(),
  /** Only an order sends it. Null means the store's default location. */
  locationId: z.string().nullable(),
  /** Only a quote sends it. */
  expiresAt: z.string(),
});

export type DocumentFormValues = z.input<typeof fieldsSchema>;
export type ValidDocumentValues = z.output<typeof fieldsSchema>;
export type DocumentForm = UseFormReturn<DocumentFormValues, unknown, ValidDocumentValues>;
export type DocumentControl = Control<DocumentFormValues, unknown, ValidDocumentValues>;

/** `getToday` is called at each validation, because the editor can stay open past midnight. */
export function createDocumentSchema(getToday: () => string): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ discountAmount, lines }) => (discountAmount ?? 0) <= computeSubtotal(lines), {
      path: ['discountAmount'],
      message: 'Enter a discount no larger than the subtotal',
    })
    .refine(({ expiresAt }) => expiresAt > getToday(), {
      path: ['expiresAt'],
      message: 'Choose an expiry date in the future',
    });
}
