import { z } from 'zod';
import { countSchema, moneySchema } from '../../http/fields.ts';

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

export type NotificationContent = z.infer<typeof notificationContentSchema>;
