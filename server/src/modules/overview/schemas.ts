import { z } from 'zod';
import { calendarDateSchema, countSchema, moneySchema } from '../../http/fields.ts';
import { chartSchema } from '../charts/schemas.ts';
import { salesFiguresSchema } from '../metrics/schemas.ts';

const attentionSchema = z
  .object({
    overdueInvoiceCount: countSchema,
    overdueAmount: moneySchema,
    oldestDueDate: calendarDateSchema.nullable().describe('Among the overdue invoices.'),
    failedPaymentCount: countSchema,
    unassignedPaymentCount: countSchema.describe('Payments with any unapplied amount.'),
    unappliedAmount: moneySchema,
    expiringQuoteCount: countSchema,
    expiringQuoteTotal: moneySchema,
    lowStockCount: countSchema,
  })
  .meta({ id: 'Attention', description: 'What needs attention now, whatever the period.' });
export type Attention = z.infer<typeof attentionSchema>;

const onboardingSchema = z
  .object({ hasProducts: z.boolean(), hasCustomers: z.boolean() })
  .meta({ id: 'Onboarding' });
export type Onboarding = z.infer<typeof onboardingSchema>;

export const overviewSchema = salesFiguresSchema
  .extend({
    chart: chartSchema,
    liveVisitors: countSchema.nullable().describe('Null until traffic is set up.'),
    attention: attentionSchema,
    onboarding: onboardingSchema.nullable().describe('Null once the store has an order.'),
  })
  .meta({ id: 'Overview' });
export type Overview = z.infer<typeof overviewSchema>;
