import { z } from 'zod';
import { errorResponseSchema } from '../../http/api-error.ts';
import {
  calendarDateSchema,
  countSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  moneySchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { attachmentSchema } from '../media/schemas.ts';
import { orderSummarySchema } from '../orders/schemas.ts';

export const MAX_ATTACHMENT_COUNT = 5;

const conversationIdSchema = idSchema.describe("A conversation has its customer's id.");

export const conversationParamsSchema = z.object({ id: conversationIdSchema });

export const newMessageSchema = z
  .object({
    id: idSchema,
    conversationId: conversationIdSchema,
    text: freeTextSchema.optional(),
    attachmentIds: z
      .array(idSchema)
      .max(MAX_ATTACHMENT_COUNT)
      .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id')
      .optional()
      .describe("The sender's own unsent uploads, from POST /media."),
  })
  .refine(({ text = '', attachmentIds = [] }) => text !== '' || attachmentIds.length > 0, {
    path: ['text'],
    error: 'is required when attachmentIds is empty',
  })
  .meta({
    id: 'NewMessage',
    unusedIO: 'input',
    description: 'The payload of the socket event `message:send`.',
  });
export type NewMessage = z.infer<typeof newMessageSchema>;

const messageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    sequence: countSchema.describe('Counts from 1 in each conversation, without gaps.'),
    senderType: z.enum(['user', 'customer']),
    senderId: z.string(),
    senderName: z.string(),
    text: z.string().nullable(),
    attachments: z.array(attachmentSchema),
    quote: z
      .object({
        id: z.string(),
        number: z.string(),
        total: moneySchema,
        expiresAt: calendarDateSchema,
      })
      .meta({ id: 'MessageQuote', description: 'A quote as it was when it was sent.' })
      .nullable(),
    sentAt: instantSchema,
    state: z.literal('sent').describe('A message is `sending` or `failed` only on its client.'),
  })
  .meta({ id: 'Message', description: 'Also the payload of the socket event `message:new`.' });
export type Message = z.infer<typeof messageSchema>;

export const messageStateSchema = z
  .discriminatedUnion('state', [
    z.object({ state: z.literal('sent'), id: z.string(), message: messageSchema }),
    z.object({
      state: z.literal('failed'),
      id: z.string().nullable().describe('Null when the payload had no valid id.'),
      error: errorResponseSchema,
    }),
  ])
  .meta({ id: 'MessageState', description: 'The payload of the socket event `message:state`.' });
export type MessageState = z.infer<typeof messageStateSchema>;

export const messageListQuerySchema = pageQuerySchema.extend({
  afterId: idSchema.optional().describe('Lists only the messages that followed this one.'),
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

export const messagePageSchema = createPageSchema(messageSchema);

const unreadSchema = countSchema.describe(
  "The customer's messages that this user has not read, counted up to 100.",
);

export const conversationUnreadSchema = z
  .object({ conversationId: z.string(), unread: unreadSchema })
  .meta({
    id: 'ConversationUnread',
    description: 'Also the payload of the socket event `conversation:unread`.',
  });
export type ConversationUnread = z.infer<typeof conversationUnreadSchema>;

export const readMarkSchema = z.object({
  sequence: z.int32().min(1).describe('That of the newest message that the user has seen.'),
});

const conversationFields = {
  id: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  unread: unreadSchema,
};

const conversationSummarySchema = z
  .object({ ...conversationFields, lastMessageAt: instantSchema, lastMessage: messageSchema })
  .meta({ id: 'ConversationSummary' });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

export const conversationPageSchema = createPageSchema(conversationSummarySchema);

export const conversationSchema = z
  .object({
    ...conversationFields,
    lastMessageAt: instantSchema.nullable(),
    latestOrder: orderSummarySchema.nullable(),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;
