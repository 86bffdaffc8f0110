import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  moneySchema,
  versionSchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { DISPLAYED_PAYMENT_STATUSES, PAYMENT_STATUSES } from '../invoices/invoice-balance.ts';
import { ledgerEntryType } from '../ledger/tables.ts';
import { metricSchema, periodQuerySchema } from '../metrics/schemas.ts';
import {
  documentDetailSchema,
  documentInputSchema,
  documentSummarySchema,
} from '../sales-documents/schemas.ts';
import { ORDER_STATUSES } from './order-status.ts';
import { orderEventType, orderSource } from './tables.ts';

export const orderStatusSchema = z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' });

const orderInputSchema = documentInputSchema.extend({
  locationId: idSchema
    .optional()
    .describe('Where stock is reserved. For a new order, by default the first active location.'),
});

export const newOrderSchema = orderInputSchema.extend({ id: idSchema }).meta({ id: 'NewOrder' });
export type NewOrder = z.infer<typeof newOrderSchema>;

export const orderUpdateSchema = orderInputSchema
  .extend({ version: versionSchema })
  .meta({ id: 'OrderUpdate' });
export type OrderUpdate = z.infer<typeof orderUpdateSchema>;

export const statusChangeSchema = z.object({ status: orderStatusSchema });

export const newNoteSchema = z.object({ id: idSchema, text: freeTextSchema.min(1) });
export type NewNote = z.infer<typeof newNoteSchema>;

export const orderListQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...periodQuerySchema.partial().shape,
  status: z.enum(['unpaid', 'on_hold', 'failed_payment']).meta({ id: 'OrderFilter' }).optional(),
  metric: metricSchema.optional().describe('Lists the orders that add up to this figure.'),
  customerId: idSchema.optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const orderSummarySchema = documentSummarySchema
  .extend({
    status: orderStatusSchema,
    paymentStatus: z.enum(PAYMENT_STATUSES).meta({ id: 'PaymentStatus' }),
    displayedPaymentStatus: z.enum(DISPLAYED_PAYMENT_STATUSES).meta({
      id: 'DisplayedPaymentStatus',
      description: 'For a badge: `paid` only if money settled the order.',
    }),
    subtotal: moneySchema,
    tax: moneySchema,
    amountDue: moneySchema,
    notes: z.string(),
    quoteId: z.string().nullable(),
  })
  .meta({ id: 'OrderSummary' });
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const orderListItemSchema = orderSummarySchema
  .extend({
    contribution: moneySchema.optional().describe("The order's share of the requested `metric`."),
  })
  .meta({ id: 'OrderListItem' });
export type OrderListItem = z.infer<typeof orderListItemSchema>;

export const orderPageSchema = createPageSchema(orderListItemSchema);

export const orderCountsSchema = z
  .object({ unpaid: countSchema, onHold: countSchema, failedPayment: countSchema })
  .meta({ id: 'OrderCounts' });
export type OrderCounts = z.infer<typeof orderCountsSchema>;

const historyEntrySchema = z
  .object({
    id: z.string(),
    type: z.enum([...orderEventType.enumValues, ...ledgerEntryType.enumValues]),
    status: orderStatusSchema.nullable().describe('The new status of a `status_changed` entry.'),
    text: z.string().nullable().describe('A note, or the reason for a correction.'),
    amount: moneySchema.nullable(),
    paymentId: z.string().nullable(),
    authorName: z.string().nullable().describe('Null when the storefront or an operator acted.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'OrderHistoryEntry' });
export type OrderHistoryEntry = z.infer<typeof historyEntrySchema>;

export const orderSchema = orderSummarySchema
  .extend({
    ...documentDetailSchema.shape,
    source: z.enum(orderSource.enumValues),
    externalId: z.string().nullable(),
    locationId: z.string().nullable(),
    locationName: z.string().nullable(),
    quoteNumber: z.string().nullable(),
    invoiceId: z.string(),
    invoiceNumber: z.string(),
    dueDate: calendarDateSchema,
    appliedTotal: moneySchema,
    refundedTotal: moneySchema,
    writtenOffTotal: moneySchema,
    isEditable: z.boolean(),
    nextStatuses: z.array(orderStatusSchema).describe('The statuses that this user may set.'),
    history: z.array(historyEntrySchema).describe('Newest first.'),
  })
  .meta({ id: 'Order' });
export type OrderDetail = z.infer<typeof orderSchema>;
