import { createNotFoundError } from '../http/api-error.ts';
import { parseInput } from '../http/parse-input.ts';
import { type Message, newMessageSchema } from '../modules/chat/schemas.ts';
import { sendMessage } from '../modules/chat/send-message.ts';
import { authenticatePortalToken, type PortalContext } from '../modules/portal/portal-access.ts';
import { consumePortalRateLimit } from '../modules/portal/portal-rate-limits.ts';
import { getCustomerRoom } from './rooms.ts';
import type { NamespaceDefinition } from './socket-types.ts';

/** The customer portal's sockets. The handshake carries the token of a portal link. */
export const portalNamespace: NamespaceDefinition = {
  path: '/portal',
  authenticate: async (handshakeContext, token) => {
    const { store, customer } = await authenticatePortalToken(handshakeContext, token);
    return {
      storeId: store.id,
      ownRoom: getCustomerRoom(store.id, customer.id),
      sharedRooms: [],
      authorize: (context) => authenticatePortalToken(context, token),
      sendMessage: async (context, payload) =>
        sendCustomerMessage(await authenticatePortalToken(context, token), payload),
    };
  },
};

async function sendCustomerMessage(context: PortalContext, payload: unknown): Promise<Message> {
  await consumePortalRateLimit(context, 'portal_message');
  const message = parseInput(newMessageSchema, payload, 'payload');
  if (message.conversationId !== context.customer.id) {
    throw createNotFoundError('conversation', message.conversationId);
  }
  return sendMessage(context, message);
}
