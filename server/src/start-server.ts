import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './create-app.ts';
import type { Dependencies } from './dependencies.ts';
import { startRealtime } from './realtime/start-realtime.ts';

export interface RunningServer {
  port: number;
  /** Stops accepting connections, disconnects the sockets, and waits for the requests in progress. */
  stop: () => Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
  middleware: RequestHandler[] = [],
): Promise<RunningServer> {
  const { port, host } = dependencies.configuration;
  const httpServer = createServer(
    // Socket.IO would drop every other request with an Upgrade header, such as an offer of HTTP/2.
    { shouldUpgradeCallback: ({ url = '' }) => url.startsWith('/socket.io/') },
    createApp(dependencies, middleware),
  );
  const stop = await startRealtime(httpServer, dependencies);
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: (httpServer.address() as AddressInfo).port, stop };
}
