import { io, type Socket } from 'socket.io-client';

import type { ConversationUnread, Message, MessageState, NewMessage } from '@/api/generated';

export interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:state': (state: MessageState) => void;
  'conversation:unread': (unread: ConversationUnread) => void;
  'records:changed': () => void;
  'notifications:changed': () => void;
}

export interface ClientEvents {
  'message:send': (message: NewMessage) => void;
}

export type RealtimeSocket = Socket<ServerEvents, ClientEvents>;

export interface SocketService {
  /** Starts one connection attempt. The caller reconnects, because that needs a fresh token. */
  openSocket: (baseUrl: string, accessToken: string) => RealtimeSocket;
}

export const serverSocketService: SocketService = {
  openSocket: (baseUrl, accessToken) =>
    io(baseUrl, {
      transports: ['websocket'],
      auth: { token: accessToken },
      reconnection: false,
      forceNew: true,
    }),
};
