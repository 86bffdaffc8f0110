import type { Server as HttpServer } from 'node:http';
import type { Dependencies } from '../dependencies.ts';
import { CHAT_EVENT_CHANNEL, type ChatEvent } from '../modules/chat/announce-chat-event.ts';
import { STORE_CHANGE_CHANNEL, type StoreChange } from '../modules/stores/announce-change.ts';
import { createSocketServer } from './create-socket-server.ts';
import { listenToChannels } from './listen-to-channels.ts';
import { forceReconnection, type Realtime } from './local-sockets.ts';
import { namespaceDefinitions } from './namespaces.ts';
import { relayChatEvent } from './relay-chat-event.ts';
import { createStoreChangeRelay } from './relay-store-changes.ts';
import { serveNamespace } from './serve-namespace.ts';
import { TaskQueues } from './task-queues.ts';

/** Serves Socket.IO on `httpServer`. Resolves with the function that stops both. */
export async function startRealtime(
  httpServer: HttpServer,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  const { logger } = dependencies;
  const queues = new TaskQueues((error) => logger.error({ err: error }, 'Realtime task failed'));
  const realtime: Realtime = { ...dependencies, namespaces: [], queues };
  const relayStoreChange = createStoreChangeRelay(realtime);

  const stopListening = await listenToChannels(dependencies, {
    handlersByChannel: {
      [STORE_CHANGE_CHANNEL]: (payload) => relayStoreChange(JSON.parse(payload) as StoreChange),
      [CHAT_EVENT_CHANNEL]: (payload) => relayChatEvent(realtime, JSON.parse(payload) as ChatEvent),
    },
    onReconnect: () => {
      for (const { sockets } of realtime.namespaces) sockets.forEach(forceReconnection);
    },
  });

  const socketServer = createSocketServer(httpServer, dependencies);
  for (const definition of namespaceDefinitions) {
    const namespace = socketServer.io.of(definition.path);
    realtime.namespaces.push(namespace);
    serveNamespace(realtime, namespace, definition);
  }

  return async () => {
    await Promise.all([socketServer.close(), stopListening()]);
    await queues.waitUntilIdle();
  };
}
