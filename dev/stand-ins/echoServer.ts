import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Server } from 'socket.io';

import type { Message, NewMessage } from '@/api/generated';
import type { ClientEvents, ServerEvents, SocketService } from '@/services';
import { serverSocketService } from '@/services/socketService';

import { FIXED_LOGIN_RESULT } from './fixedAccountSignIn';

export interface EchoServer {
  url: string;
  /** For emitting scripted events and dropping connections. */
  io: Server<ClientEvents, ServerEvents>;
  /** Connects to this server, whatever the session's address is. */
  socketService: SocketService;
  close: () => Promise<void>;
}

/** Returns the stored message, followed by the customer's copy of it. */
function createExchange(input: NewMessage, sequence: number): [Message, Message] {
  const { id, conversationId, text = null } = input;
  const { user } = FIXED_LOGIN_RESULT;
  const message: Message = {
    id,
    conversationId,
    sequence,
    senderType: 'user',
    senderId: user.id,
    senderName: user.name,
    text,
    attachments: [],
    quote: null,
    sentAt: new Date().toISOString(),
    state: 'sent',
  };
  const echo: Message = {
    ...message,
    id: `echo-${id}`,
    sequence: sequence + 1,
    senderType: 'customer',
    senderId: conversationId,
    senderName: 'Echo',
  };
  return [message, echo];
}

/** Starts an in-process Socket.IO server that confirms each message and echoes its text. */
export async function startEchoServer(): Promise<EchoServer> {
  const httpServer = createServer();
  const io = new Server<ClientEvents, ServerEvents>(httpServer, { serveClient: false });
  const messages: Message[] = [];

  function storeMessage(input: NewMessage): Message {
    const thread = messages.filter(({ conversationId }) => conversationId === input.conversationId);
    const exchange = createExchange(input, thread.length + 1);
    messages.push(...exchange);
    for (const message of exchange) io.emit('message:new', message);
    return exchange[0];
  }

  io.on('connection', (socket) => {
    socket.on('message:send', (input) => {
      const message = messages.find(({ id }) => id === input.id) ?? storeMessage(input);
      socket.emit('message:state', { state: 'sent', id: input.id, message });
    });
  });

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return {
    url,
    io,
    socketService: {
      openSocket: (_baseUrl, accessToken) => serverSocketService.openSocket(url, accessToken),
    },
    close: () => io.close(),
  };
}
