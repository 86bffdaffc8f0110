import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';
import { toApiError } from '../http/error-handler.ts';
import { idParamsSchema } from '../http/fields.ts';
import type { MessageState } from '../modules/chat/schemas.ts';
import { type Realtime, recheckAccess } from './local-sockets.ts';
import { getStoreRoom } from './rooms.ts';
import type { ClientSocket, NamespaceDefinition, SocketNamespace } from './socket-types.ts';

const MAX_PENDING_MESSAGE_COUNT = 1000;

const handshakeSchema = z.object({ token: z.string().min(1) });

export function serveNamespace(
  realtime: Realtime,
  namespace: SocketNamespace,
  { authenticate }: NamespaceDefinition,
): void {
  const { database, clock } = realtime;

  async function authenticateSocket(socket: ClientSocket): Promise<void> {
    const token = handshakeSchema.safeParse(socket.handshake.auth).data?.token;
    if (!token) throw new ApiError('unauthenticated', 'The handshake has no auth.token');
    socket.data.principal = await authenticate({ database, now: clock.getNow() }, token);
  }

  namespace.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error: unknown) => {
        const apiError = reportError(realtime, error);
        next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
      },
    );
  });

  namespace.on('connection', (socket) => {
    const { storeId, ownRoom, sharedRooms } = socket.data.principal;
    void socket.join([getStoreRoom(storeId), ownRoom, ...sharedRooms]);
    // An `access` change during the handshake found the socket in no room.
    recheckAccess(realtime, socket);
    socket.on('message:send', (payload) => receiveMessage(realtime, socket, payload));
  });
}

/** Stores a socket's messages one at a time, so that they keep the order in which it sent them. */
function receiveMessage(realtime: Realtime, socket: ClientSocket, payload: unknown): void {
  const { database, clock, queues } = realtime;
  const { principal } = socket.data;
  const queueKey = `send:${socket.id}`;

  if (queues.countTasks(queueKey) >= MAX_PENDING_MESSAGE_COUNT) {
    const error = new ApiError(
      'rate_limited',
      `The socket has pendingMessageCount=${MAX_PENDING_MESSAGE_COUNT}`,
    );
    socket.emit('message:state', createFailedState(payload, error));
    return;
  }

  queues.addTask(queueKey, async () => {
    try {
      const message = await principal.sendMessage({ database, now: clock.getNow() }, payload);
      // Through the adapter: the sender may have reconnected to another process meanwhile.
      socket.nsp
        .to(principal.ownRoom)
        .emit('message:state', { state: 'sent', id: message.id, message });
    } catch (error) {
      socket.emit('message:state', createFailedState(payload, reportError(realtime, error)));
    }
  });
}

function createFailedState(payload: unknown, error: ApiError): MessageState {
  const id = idParamsSchema.safeParse(payload).data?.id ?? null;
  return { state: 'failed', id, error: error.toJSON() };
}

/** Logs an unexpected error, and returns what the client may know of it. */
function reportError({ logger }: Realtime, error: unknown): ApiError {
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') logger.error({ err: error }, 'Socket request failed');
  return apiError;
}
