import { anyRoleAccess } from '../../http/access.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getConversation } from './get-conversation.ts';
import { listConversations } from './list-conversations.ts';
import { listMessages } from './list-messages.ts';
import { markConversationRead } from './mark-conversation-read.ts';
import {
  conversationPageSchema,
  conversationParamsSchema,
  conversationSchema,
  conversationUnreadSchema,
  messageListQuerySchema,
  messagePageSchema,
  readMarkSchema,
} from './schemas.ts';

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/conversations',
    operationId: 'listConversations',
    summary: 'List the conversations that have messages, most recent first',
    access: anyRoleAccess,
    query: pageQuerySchema,
    response: conversationPageSchema,
    handle: ({ context, query }) => listConversations(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/api/conversations/:id',
    operationId: 'getConversation',
    summary: "Get a customer's conversation, with the latest order",
    access: anyRoleAccess,
    params: conversationParamsSchema,
    response: conversationSchema,
    handle: ({ context, params }) => getConversation(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/api/conversations/:id/messages',
    operationId: 'listMessages',
    summary: "List a conversation's messages, newest first",
    access: anyRoleAccess,
    params: conversationParamsSchema,
    query: messageListQuerySchema,
    response: messagePageSchema,
    handle: ({ context, params, query }) => listMessages(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/api/conversations/:id/read',
    operationId: 'markConversationRead',
    summary: "Mark a conversation's messages as read by the user",
    access: anyRoleAccess,
    params: conversationParamsSchema,
    body: readMarkSchema,
    response: conversationUnreadSchema,
    handle: ({ context, params, body }) => markConversationRead(context, params.id, body.sequence),
  }),
];
