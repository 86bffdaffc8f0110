import type { DefaultEventsMap, Namespace, Server, Socket } from 'socket.io';
import type { Context } from '../context.ts';
import type { ConversationUnread, Message, MessageState } from '../modules/chat/schemas.ts';

interface ClientEvents {
  'message:send': (payload: unknown) => void;
}

interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:state': (state: MessageState) => void;
  'conversation:unread': (unread: ConversationUnread) => void;
  'records:changed': () => void;
  'notifications:changed': () => void;
}

/** Who is at the other end of a socket. */
export interface Principal {
  storeId: string;
  /** The room of this user's or this customer's sockets. It receives `message:state`. */
  ownRoom: string;
  sharedRooms: string[];
  /** Throws an ApiError once the access has ended. Called after each `access` change. */
  authorize: (context: Context) => Promise<unknown>;
  /** Authorizes, validates and stores the untrusted payload of `message:send`. */
  sendMessage: (context: Context, payload: unknown) => Promise<Message>;
}

/** One kind of client, with its own kind of token. */
export interface NamespaceDefinition {
  path: string;
  /** Throws an ApiError unless `token`, from the handshake, grants access. */
  authenticate: (context: Context, token: string) => Promise<Principal>;
}

interface SocketData {
  principal: Principal;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type SocketNamespace = Namespace<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
