import { z } from 'zod';
import {
  countSchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  moneySchema,
} from '../../http/fields.ts';
import { fileFields } from '../../http/multipart.ts';
import { REASON_MESSAGES } from './rejections.ts';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_LISTED_REJECTION_COUNT = 100;

export const entityTypeSchema = z
  .enum(['products', 'customers', 'orders', 'payments'])
  .meta({ id: 'ImportEntityType' });
export const dateOrderSchema = z.enum(['day_first', 'month_first']).meta({ id: 'DateOrder' });
export const decimalSeparatorSchema = z.enum(['point', 'comma']).meta({ id: 'DecimalSeparator' });
const layoutNameSchema = z
  .enum(['tillside', 'shopify', 'woocommerce'])
  .meta({ id: 'ImportLayout' });

export const templateParamsSchema = z.object({ entityType: entityTypeSchema });

// Strict, because a misspelled `dryRun` would otherwise commit the import.
export const importRequestSchema = z.strictObject({
  ...fileFields,
  entityType: entityTypeSchema,
  dryRun: z.stringbool().optional().describe('`true` reports the outcome and stores nothing.'),
  id: idSchema.optional().describe('Client-generated, for `GET /api/imports/{id}`.'),
  dateOrder: dateOrderSchema.optional(),
  decimalSeparator: decimalSeparatorSchema.optional(),
});

const rejectionSchema = z
  .object({
    reason: z.enum(Object.keys(REASON_MESSAGES)).meta({ id: 'ImportRejectionReason' }),
    row: countSchema.nullable().describe('1-based, as a spreadsheet numbers it.'),
    column: z.string().nullable(),
    value: z.string().nullable(),
    message: z.string().describe('Technical text, not meant for end users.'),
  })
  .meta({ id: 'ImportRejection' });

const reportSchema = z.object({
  layout: layoutNameSchema.nullable(),
  progress: z.number().describe('The processed fraction of the rows, from 0 to 1.'),
  createdCount: countSchema,
  updatedCount: countSchema,
  unchangedCount: countSchema,
  rejectedCount: countSchema,
  skippedRowCount: countSchema.describe(
    'Rows of a product export that have no price of their own.',
  ),
  totalAmount: moneySchema.describe('The sum of the accepted prices, order totals or payments.'),
  firstDate: calendarDateSchema.nullable(),
  lastDate: calendarDateSchema.nullable(),
  ignoredColumns: z.array(z.string()).describe('The unknown columns of a Tillside layout.'),
  fileRejection: rejectionSchema.nullable().describe('Why no record could be read.'),
  rejections: z.array(rejectionSchema).describe(`The first ${MAX_LISTED_REJECTION_COUNT}.`),
});

export const importRunSchema = z
  .object({
    id: z.string(),
    entityType: entityTypeSchema,
    fileName: z.string(),
    dryRun: z.boolean(),
    status: z
      .enum(['running', 'previewed', 'imported', 'rejected', 'interrupted'])
      .describe('Only `imported` has stored records.'),
    startedAt: instantSchema,
    ...reportSchema.shape,
  })
  .meta({ id: 'ImportRun' });

export const latestImportSchema = z.object({ run: importRunSchema.nullable() });

export type EntityType = z.infer<typeof entityTypeSchema>;
export type DateOrder = z.infer<typeof dateOrderSchema>;
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;
export type LayoutName = z.infer<typeof layoutNameSchema>;
export type ImportRequest = z.infer<typeof importRequestSchema>;
export type Conventions = Pick<ImportRequest, 'dateOrder' | 'decimalSeparator'>;
export type ImportReport = z.infer<typeof reportSchema>;
export type ImportRun = z.infer<typeof importRunSchema>;
