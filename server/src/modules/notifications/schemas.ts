import { z } from 'zod';
import { countSchema, instantInputSchema, instantSchema, moneySchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';

export const NOTIFICATION_TYPES = [
  'new_order',
  'failed_payment',
  'quote_expiring',
  'new_chat_message',
  'low_stock',
] as const;

const orderFields = { orderId: z.string(), orderNumber: z.string(), customerName: z.string() };

/** The facts of a notification. The app puts them into words. */
export const notificationContentSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('new_order'), ...orderFields, total: moneySchema }),
    z.object({ type: z.literal('failed_payment'), ...orderFields, amountDue: moneySchema }),
    z.object({
      type: z.literal('quote_expiring'),
      quoteId: z.string(),
      quoteNumber: z.string(),
      customerName: z.string(),
      daysLeft: countSchema,
    }),
    z.object({
      type: z.literal('new_chat_message'),
      customerId: z.string(),
      customerName: z.string(),
      preview: z.string(),
    }),
    z.object({
      type: z.literal('low_stock'),
      productId: z.string(),
      productName: z.string(),
      available: countSchema,
    }),
  ])
  .meta({ id: 'NotificationContent' });

const notificationTypeSchema = z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' });

const notificationSchema = z
  .object({
    id: z.string(),
    content: notificationContentSchema,
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'UserNotification' });

export const notificationPageSchema = createPageSchema(notificationSchema).meta({
  id: 'NotificationPage',
});

export const readAllSchema = z.object({
  createdUntil: instantInputSchema
    .optional()
    .describe('`createdAt` of the newest notification on screen. Later ones stay unread.'),
});

export const preferencesSchema = z
  .object({
    pushEnabled: z.boolean().describe('When false, notifications are listed but not delivered.'),
    items: z.array(
      z
        .object({ userId: z.string(), type: notificationTypeSchema, enabled: z.boolean() })
        .meta({ id: 'NotificationPreference' }),
    ),
  })
  .meta({ id: 'NotificationPreferences' });

export const preferenceChangesSchema = z
  .object({
    pushEnabled: z.boolean().optional(),
    preference: z.object({ type: notificationTypeSchema, enabled: z.boolean() }).optional(),
  })
  .meta({ id: 'NotificationPreferenceChanges' });

export const batchRequestSchema = z.object({
  acknowledgedBatchNumber: z
    .int32()
    .min(0)
    .describe('`batchNumber` of the last batch that the installation handled, or 0.'),
});

export const batchSchema = z
  .object({
    batchNumber: countSchema,
    items: z.array(notificationSchema).describe('The newest 30 of the batch, newest first.'),
    counts: z
      .array(z.object({ type: notificationTypeSchema, count: countSchema }))
      .describe('The size of the whole batch by type, largest first.'),
  })
  .meta({ id: 'NotificationBatch' });

export type NotificationType = z.infer<typeof notificationTypeSchema>;
export type NotificationContent = z.infer<typeof notificationContentSchema>;
export type UserNotification = z.infer<typeof notificationSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferenceChanges = z.infer<typeof preferenceChangesSchema>;
export type NotificationBatch = z.infer<typeof batchSchema>;
