import { createApiError, RequestError } from '@/api';
import type { Message, NewMessage } from '@/api/generated';
import type { RealtimeConnection } from '@/features/realtime';

const CONFIRMATION_TIMEOUT_MS = 15_000;

/** Emits `message`, again after each reconnection, until the server stores or rejects it. */
export async function emitMessage(
  connection: RealtimeConnection,
  message: NewMessage,
  signal: AbortSignal,
): Promise<Message> {
  const subscriptions: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function emitIfConnected(): void {
    connection.getConnectedSocket()?.emit('message:send', message);
  }

  try {
    return await new Promise<Message>((resolve, reject) => {
      const rejectAsAborted = (): void => reject(new RequestError(createApiError('network')));
      if (signal.aborted) return rejectAsAborted();
      signal.addEventListener('abort', rejectAsAborted);

      timer = setTimeout(() => {
        connection.restart();
        reject(new RequestError(createApiError('timeout')));
      }, CONFIRMATION_TIMEOUT_MS);

      subscriptions.push(
        connection.events.subscribe('connect', emitIfConnected),
        connection.events.subscribe('message:state', (result) => {
          if (result.id !== message.id) return;
          if (result.state === 'sent') return resolve(result.message);
          const { code, details = {} } = result.error;
          reject(new RequestError({ ...createApiError('response'), code, details }));
        }),
      );
      emitIfConnected();
    });
  } finally {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}
