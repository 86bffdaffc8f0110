import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  idSchema,
  instantSchema,
  moneySchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  customerContactSchema,
  ledgerHistorySchema,
  paymentAllocationSchema,
} from '../ledger/schemas.ts';
import { orderSummarySchema } from '../orders/schemas.ts';
import { unappliedPaymentsSchema } from '../payments/schemas.ts';
import { INVOICE_STATUSES } from './invoice-balance.ts';

export const invoiceListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['open', 'overdue', 'paid']).meta({ id: 'InvoiceFilter' }).optional(),
  customerId: idSchema.optional(),
});
export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;

export const invoiceSummarySchema = z
  .object({
    id: z.string(),
    number: z.string(),
    orderId: z.string(),
    customerId: z.string(),
    customerName: z.string(),
    createdAt: instantSchema,
    dueDate: calendarDateSchema,
    daysOverdue: countSchema.describe('0 through the due date, and when nothing is due.'),
    total: moneySchema,
    amountDue: moneySchema,
    status: z.enum(INVOICE_STATUSES).meta({ id: 'InvoiceStatus' }),
    displayedPaymentStatus: orderSummarySchema.shape.displayedPaymentStatus,
  })
  .meta({ id: 'InvoiceSummary' });
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const invoicePageSchema = createPageSchema(invoiceSummarySchema);

const writeOffSchema = z
  .object({
    id: z.string(),
    amount: moneySchema.describe('What remains after reversals; always positive.'),
    reason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'WriteOff' });

export const invoiceSchema = invoiceSummarySchema
  .extend({
    customer: customerContactSchema,
    orderNumber: z.string(),
    itemCount: countSchema,
    issueDate: calendarDateSchema,
    appliedTotal: moneySchema,
    refundedTotal: moneySchema,
    writtenOffTotal: moneySchema,
    creditedTotal: moneySchema.describe('`refundedTotal` plus `writtenOffTotal`.'),
    voidedAt: instantSchema.nullable(),
    allocations: z.array(paymentAllocationSchema),
    writeOffs: z.array(writeOffSchema),
    unappliedPayments: unappliedPaymentsSchema,
    history: ledgerHistorySchema,
  })
  .meta({ id: 'Invoice' });
export type InvoiceDetail = z.infer<typeof invoiceSchema>;
