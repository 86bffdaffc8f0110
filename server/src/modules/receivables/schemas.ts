import { z } from 'zod';
import { countSchema, moneySchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { customerContactSchema } from '../ledger/schemas.ts';
import { unappliedPaymentsSchema } from '../payments/schemas.ts';

const agingSchema = z
  .object({
    notDue: moneySchema,
    days1To30: moneySchema,
    days31To60: moneySchema,
    days61To90: moneySchema,
    over90Days: moneySchema,
  })
  .meta({ id: 'Aging', description: 'The amount due, by days since the due date.' });

export const receivableTotalsSchema = z
  .object({
    amountDue: moneySchema,
    openCount: countSchema,
    overdueAmount: moneySchema,
    overdueCount: countSchema,
    daysOverdue: countSchema.describe('Of the oldest open invoice.'),
    aging: agingSchema,
  })
  .meta({ id: 'ReceivableTotals' });
export type ReceivableTotals = z.infer<typeof receivableTotalsSchema>;

const receivableSummarySchema = receivableTotalsSchema
  .extend({ customer: customerContactSchema })
  .meta({ id: 'ReceivableSummary' });
export type ReceivableSummary = z.infer<typeof receivableSummarySchema>;

export const receivablePageSchema = createPageSchema(receivableSummarySchema);

export const receivableSchema = receivableSummarySchema
  .extend({ unappliedPayments: unappliedPaymentsSchema })
  .meta({ id: 'Receivable' });
export type Receivable = z.infer<typeof receivableSchema>;
