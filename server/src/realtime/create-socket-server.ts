import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Pool, type PoolClient } from 'pg';
import { Server } from 'socket.io';
import type { Dependencies } from '../dependencies.ts';
import type { SocketServer } from './socket-types.ts';

/** Fits the longest valid message with every character escaped. */
const MAX_PACKET_BYTES = 100_000;
const CLOSE_RETRY_DELAY_MS = 10;
/** A suspended phone never answers the closing handshake, for which the default wait is 30 s. */
const CLOSING_HANDSHAKE_TIMEOUT_MS = 1000;

/** `close` disconnects the sockets, and closes `httpServer` once its requests have finished. */
export function createSocketServer(
  httpServer: HttpServer,
  dependencies: Dependencies,
): { io: SocketServer; close: () => Promise<void> } {
  const pool = createAdapterPool(dependencies);
  const io: SocketServer = new Server(httpServer, {
    // Long polling would need sticky sessions and CORS.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => {
        if (!pool.ending) dependencies.logger.warn({ err: error }, 'Socket.IO adapter failed');
      },
    }),
  });

  const upgradedConnections = trackUpgradedConnections(httpServer);

  async function close(): Promise<void> {
    const timer = setTimeout(() => {
      for (const connection of upgradedConnections) connection.destroy();
    }, CLOSING_HANDSHAKE_TIMEOUT_MS);
    await io.close();
    clearTimeout(timer);

    void pool.end();
    // An adapter that is closed while it connects keeps that connection until it is closed again.
    while (!pool.ended) {
      await delay(CLOSE_RETRY_DELAY_MS);
      await io.sockets.adapter.close();
    }
  }

  return { io, close };
}

function trackUpgradedConnections(httpServer: HttpServer): Set<Duplex> {
  const connections = new Set<Duplex>();
  httpServer.on('upgrade', (_request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  return connections;
}

function createAdapterPool({ configuration, logger }: Dependencies): Pool {
  const pool = new Pool({
    connectionString: configuration.databaseUrl,
    // One connection listens. A single other one publishes, which keeps packets in order.
    max: 2,
    connectionTimeoutMillis: 10_000,
  });
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Adapter connection lost'));
    // The adapter never releases a listening connection that it lost, which would exhaust the pool.
    client.on('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    });
  });
  return pool;
}
