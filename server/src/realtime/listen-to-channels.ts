import { setTimeout as delay } from 'node:timers/promises';
import { Client, escapeIdentifier } from 'pg';
import type { Dependencies } from '../dependencies.ts';

const RECONNECTION_DELAY_MS = 500;

interface ListenerOptions {
  handlersByChannel: Record<string, (payload: string) => void>;
  /** PostgreSQL does not repeat the notifications that were sent while the connection was lost. */
  onReconnect: () => void;
}

/** Keeps one connection listening. Resolves with the function that closes it. */
export async function listenToChannels(
  { configuration, logger }: Dependencies,
  { handlersByChannel, onReconnect }: ListenerOptions,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let client: Client | undefined;
  let reconnection: Promise<void> | undefined;

  async function connectClient(): Promise<void> {
    client = new Client({
      connectionString: configuration.databaseUrl,
      connectionTimeoutMillis: 10_000,
      // The connection only receives, so nothing else would reveal that its peer is gone.
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('error', (error) => logger.warn({ err: error }, 'Listening connection lost'));
    client.on('notification', ({ channel, payload = '' }) => {
      try {
        handlersByChannel[channel]?.(payload);
      } catch (error) {
        logger.error({ err: error, channel }, 'Notification handler failed');
      }
    });
    try {
      await client.connect();
      for (const channel of Object.keys(handlersByChannel)) {
        await client.query(`listen ${escapeIdentifier(channel)}`);
      }
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => {
      reconnection = reconnectClient();
    });
  }

  async function reconnectClient(): Promise<void> {
    while (!isStopped) {
      try {
        await connectClient();
        onReconnect();
        return;
      } catch (error) {
        logger.warn({ err: error }, 'Listening connection cannot be restored yet');
        await delay(RECONNECTION_DELAY_MS);
      }
    }
  }

  await connectClient();
  return async () => {
    isStopped = true;
    await reconnection;
    await client?.end();
  };
}
