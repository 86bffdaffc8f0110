import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import type { ClientSocket, SocketNamespace } from './socket-types.ts';
import type { TaskQueues } from './task-queues.ts';

/** The realtime state of one server process. */
export interface Realtime extends Dependencies {
  namespaces: SocketNamespace[];
  queues: TaskQueues;
}

/** Returns this process's sockets in `room`, of every namespace. */
export function getLocalSockets({ namespaces }: Realtime, room: string): ClientSocket[] {
  return namespaces.flatMap(({ adapter, sockets }) =>
    [...(adapter.rooms.get(room) ?? [])].flatMap((socketId) => sockets.get(socketId) ?? []),
  );
}

/** Closes the transport. The client then reconnects, authenticates and fetches what it missed. */
export function forceReconnection(socket: ClientSocket): void {
  socket.conn.close();
}

/** Disconnects `socket` if its access has ended. */
export function recheckAccess(realtime: Realtime, socket: ClientSocket): void {
  const { database, clock, queues } = realtime;
  queues.addTask(`access:${socket.id}`, async () => {
    try {
      await socket.data.principal.authorize({ database, now: clock.getNow() });
    } catch (error) {
      if (error instanceof ApiError) {
        socket.disconnect(true);
        return;
      }
      forceReconnection(socket);
      throw error;
    }
  });
}
