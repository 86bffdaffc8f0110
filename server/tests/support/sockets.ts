import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { MessageState } from '../../src/modules/chat/schemas.ts';

/** Starts connecting a socket, which is closed when the test ends. */
export function createSocket(url: string, token?: unknown) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 20,
    reconnectionDelayMax: 200,
  });
  onTestFinished(() => {
    socket.disconnect();
  });
  return socket;
}

export async function connectSocket(url: string, token: string) {
  const socket = createSocket(url, token);
  await waitForEvent(socket, 'connect');
  return socket;
}

export function waitForEvent<Payload>(socket: Socket, eventName: string) {
  return new Promise<Payload>((resolve) => socket.once(eventName, resolve));
}

/** Resolves with the payloads of the next `eventCount` events. */
export function waitForEvents<Payload>(socket: Socket, eventName: string, eventCount: number) {
  const payloads: Payload[] = [];
  return new Promise<Payload[]>((resolve) => {
    socket.on(eventName, (payload) => {
      payloads.push(payload);
      if (payloads.length === eventCount) resolve([...payloads]);
    });
  });
}

/** Emits `message:send`, and resolves with the next `message:state`. */
export function emitMessage(socket: Socket, payload: unknown) {
  const state = waitForEvent<MessageState>(socket, 'message:state');
  socket.emit('message:send', payload);
  return state;
}
