import { z } from 'zod';
import {
  calendarDateSchema,
  countSchema,
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
  versionSchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  documentDetailSchema,
  documentInputSchema,
  documentSummarySchema,
} from '../sales-documents/schemas.ts';
import { EXPIRY_WARNING_DAYS, QUOTE_ACTIONS, QUOTE_STATUSES } from './quote-rules.ts';
import { quoteEventType } from './tables.ts';

const quoteStatusSchema = z.enum(QUOTE_STATUSES).meta({ id: 'QuoteStatus' });

const quoteInputSchema = documentInputSchema.extend({
  expiresAt: dateSchema.describe('The last valid day, after today in the store timezone.'),
});

export const newQuoteSchema = quoteInputSchema.extend({ id: idSchema }).meta({ id: 'NewQuote' });
export type NewQuote = z.infer<typeof newQuoteSchema>;

export const quoteUpdateSchema = quoteInputSchema
  .extend({ version: versionSchema })
  .meta({ id: 'QuoteUpdate' });
export type QuoteUpdate = z.infer<typeof quoteUpdateSchema>;

export const transitionInputSchema = z.object({ version: versionSchema.optional() });
export type TransitionInput = z.infer<typeof transitionInputSchema>;

export const conversionInputSchema = transitionInputSchema.extend({
  locationId: idSchema
    .optional()
    .describe('Where the order reserves stock. By default the first active location.'),
});
export type ConversionInput = z.infer<typeof conversionInputSchema>;

export const quoteListQuerySchema = pageQuerySchema.extend({
  status: quoteStatusSchema.optional(),
  customerId: idSchema.optional(),
  companyId: idSchema.optional(),
});
export type QuoteListQuery = z.infer<typeof quoteListQuerySchema>;

export const quoteSummarySchema = documentSummarySchema
  .extend({ status: quoteStatusSchema, expiresAt: calendarDateSchema })
  .meta({ id: 'QuoteSummary' });
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;

export const quotePageSchema = createPageSchema(quoteSummarySchema);

const quoteAggregateSchema = z
  .object({ count: countSchema, total: moneySchema })
  .meta({ id: 'QuoteAggregate' });
export type QuoteAggregate = z.infer<typeof quoteAggregateSchema>;

export const quoteCountsSchema = z
  .object({
    groups: z
      .array(quoteAggregateSchema.extend({ status: quoteStatusSchema }).meta({ id: 'QuoteGroup' }))
      .describe('One per status, in the order of the workflow.'),
    expiring: quoteAggregateSchema.describe(
      `Open quotes whose last valid day is at most ${EXPIRY_WARNING_DAYS} days away.`,
    ),
  })
  .meta({ id: 'QuoteCounts' });
export type QuoteCounts = z.infer<typeof quoteCountsSchema>;

const historyEntrySchema = z
  .object({
    id: z.string(),
    type: z.enum(quoteEventType.enumValues),
    authorName: z.string().nullable().describe('Null when the customer or the expiry job acted.'),
    createdAt: instantSchema,
  })
  .meta({ id: 'QuoteHistoryEntry' });
export type QuoteHistoryEntry = z.infer<typeof historyEntrySchema>;

export const quoteSchema = quoteSummarySchema
  .extend({
    ...documentDetailSchema.shape,
    sentAt: instantSchema.nullable(),
    orderId: z.string().nullable(),
    orderNumber: z.string().nullable(),
    permittedActions: z.array(z.enum(QUOTE_ACTIONS).meta({ id: 'QuoteAction' })),
    history: z.array(historyEntrySchema).describe('Newest first.'),
  })
  .meta({ id: 'Quote' });
export type QuoteDetail = z.infer<typeof quoteSchema>;
