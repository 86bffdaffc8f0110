import { z } from 'zod';
import {
  countSchema,
  createTextSchema,
  freeTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  moneySchema,
  positiveAmountSchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  customerContactSchema,
  ledgerHistorySchema,
  paymentAllocationSchema,
} from '../ledger/schemas.ts';
import { ASSIGNMENTS } from './payment-balance.ts';

export const newPaymentSchema = z
  .object({
    id: idSchema,
    customerId: idSchema,
    amount: positiveAmountSchema,
    method: createTextSchema(100).min(1),
    reference: createTextSchema(200).optional(),
    receivedAt: instantInputSchema.optional().describe('By default, now.'),
    invoiceId: idSchema
      .optional()
      .describe('An invoice to pay at once. Any excess stays unapplied.'),
  })
  .meta({ id: 'NewPayment' });

export type NewPayment = z.infer<typeof newPaymentSchema>;

export const paymentListQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['unassigned'])
    .optional()
    .describe('`unassigned` lists the payments with any money left to assign.'),
  customerId: idSchema.optional(),
});
export type PaymentListQuery = z.infer<typeof paymentListQuerySchema>;

export const paymentVoidSchema = z.object({
  reason: freeTextSchema
    .min(1)
    .describe('`bounced`, in any letter case, also marks the orders that it paid as failed.'),
});

export const paymentSummarySchema = z
  .object({
    id: z.string(),
    customerId: z.string(),
    customerName: z.string(),
    amount: moneySchema,
    method: z.string(),
    reference: z.string().nullable(),
    receivedAt: instantSchema,
    appliedTotal: moneySchema,
    refundedTotal: moneySchema,
    unapplied: moneySchema,
    assignment: z.enum(ASSIGNMENTS).meta({ id: 'Assignment' }),
    voidedAt: instantSchema.nullable(),
  })
  .meta({ id: 'PaymentSummary' });
export type PaymentSummary = z.infer<typeof paymentSummarySchema>;

export const paymentPageSchema = createPageSchema(paymentSummarySchema);

export const unappliedPaymentsSchema = z
  .array(paymentSummarySchema)
  .describe('The oldest payments of the customer or their company with money left to assign.');

export const paymentSchema = paymentSummarySchema
  .extend({
    customer: customerContactSchema,
    authorName: z.string().nullable(),
    createdAt: instantSchema,
    allocations: z.array(paymentAllocationSchema),
    history: ledgerHistorySchema,
  })
  .meta({ id: 'Payment' });
export type PaymentDetail = z.infer<typeof paymentSchema>;

export const paymentTotalsSchema = z
  .object({ appliedTotal: moneySchema, unapplied: moneySchema, unappliedCount: countSchema })
  .meta({ id: 'PaymentTotals' });
export type PaymentTotals = z.infer<typeof paymentTotalsSchema>;
