import type { ChatEvent } from '../modules/chat/announce-chat-event.ts';
import { getMessage } from '../modules/chat/get-message.ts';
import { countUnreadMessagesPerUser } from '../modules/chat/unread-messages.ts';
import { forceReconnection, getLocalSockets, type Realtime } from './local-sockets.ts';
import { getCustomerRoom, getTeamRoom, getUserRoom } from './rooms.ts';

/** Every process receives every event, so each one emits only to its own sockets. */
export function relayChatEvent(realtime: Realtime, event: ChatEvent): void {
  const { storeId, conversationId } = event;
  const rooms = [getTeamRoom(storeId), getCustomerRoom(storeId, conversationId)];
  const recipients = rooms.flatMap((room) => getLocalSockets(realtime, room));
  if (recipients.length === 0) return;

  realtime.queues.addTask(`relay:${storeId}:${conversationId}`, async () => {
    try {
      await emitChatEvent(realtime, event, rooms);
    } catch (error) {
      recipients.forEach(forceReconnection);
      throw error;
    }
  });
}

async function emitChatEvent(realtime: Realtime, event: ChatEvent, rooms: string[]): Promise<void> {
  if (event.type === 'message') {
    const message = await getMessage(realtime.database, event.storeId, event.messageId);
    for (const namespace of realtime.namespaces) {
      namespace.local.to(rooms).emit('message:new', message);
    }
    if (message.senderType === 'user') return;
  }
  await emitUnreadCounts(realtime, event);
}

async function emitUnreadCounts(
  { database, namespaces }: Realtime,
  event: ChatEvent,
): Promise<void> {
  const { storeId, conversationId } = event;
  const counts = await countUnreadMessagesPerUser(database, storeId, conversationId);
  for (const { userId, unread } of counts) {
    if (event.type === 'read' && userId !== event.userId) continue;
    for (const namespace of namespaces) {
      namespace.local
        .to(getUserRoom(storeId, userId))
        .emit('conversation:unread', { conversationId, unread });
    }
  }
}
