import { z } from 'zod';
import {
  freeTextSchema,
  idSchema,
  instantSchema,
  moneySchema,
  positiveAmountSchema,
} from '../../http/fields.ts';
import { ledgerEntryType } from './tables.ts';

/** The body of a refund or a write-off. */
export const newCorrectionSchema = z
  .object({ id: idSchema, amount: positiveAmountSchema, reason: freeTextSchema.optional() })
  .meta({ id: 'NewCorrection' });
export type NewCorrection = z.infer<typeof newCorrectionSchema>;

export const customerContactSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    isGuest: z.boolean(),
  })
  .meta({ id: 'CustomerContact' });

export const paymentAllocationSchema = z
  .object({
    id: z.string(),
    paymentId: z.string(),
    paymentMethod: z.string(),
    paymentReference: z.string().nullable(),
    invoiceId: z.string(),
    invoiceNumber: z.string(),
    amount: moneySchema.describe('What remains after reversals; always positive.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'PaymentAllocation' });
export type PaymentAllocation = z.infer<typeof paymentAllocationSchema>;

const ledgerEntrySchema = z
  .object({
    id: z.string(),
    type: z.enum(ledgerEntryType.enumValues).meta({ id: 'LedgerEntryType' }),
    amount: moneySchema,
    paymentId: z.string().nullable(),
    paymentMethod: z.string().nullable(),
    paymentReference: z.string().nullable(),
    invoiceId: z.string().nullable(),
    invoiceNumber: z.string().nullable(),
    reason: z.string().nullable(),
    authorName: z.string().nullable().describe('Null when the storefront or an operator acted.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'LedgerEntry' });

export const ledgerHistorySchema = z.array(ledgerEntrySchema).describe('Newest first.');
