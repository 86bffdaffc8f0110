/** @import { Page } from '../../../../src/http/pagination.ts' */
/** @import { Message, MessageState, NewMessage } from '../../../../src/modules/chat/schemas.ts' */
import { io } from '/socket.io/socket.io.esm.min.js';
import { settings } from './settings.js';

const RESPONSE_TIMEOUT_MS = 15_000;
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

/** `code` is an error code of the API, or `no_response`. */
export class RequestError extends Error {
  constructor(code = 'no_response') {
    super(`Request failed with code=${code}`);
    this.code = code;
  }
}

export const socket = io('/portal', { transports: ['websocket'], auth: { token: settings.token } });

/** @type {(query: Record<string, string>) => Promise<Page<Message>>} */
export async function fetchMessagePage(query) {
  const response = await fetch(`${settings.basePath}/messages?${new URLSearchParams(query)}`, {
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  const body = await response.json();
  if (!response.ok) throw new RequestError(body.code);
  return body;
}

/** @type {(payload: NewMessage) => Promise<Message>} */
export function emitMessage(payload) {
  return new Promise((resolve, reject) => {
    // Socket.IO would buffer the event, and send it after the message was marked as failed.
    if (!socket.connected) throw new RequestError();

    const timer = setTimeout(() => {
      socket.off('message:state', handleState);
      reject(new RequestError());
    }, RESPONSE_TIMEOUT_MS);

    /** @type {(result: MessageState) => void} */
    function handleState(result) {
      if (result.id !== payload.id) return;
      clearTimeout(timer);
      socket.off('message:state', handleState);
      if (result.state === 'sent') resolve(result.message);
      else reject(new RequestError(result.error.code));
    }

    socket.on('message:state', handleState).emit('message:send', payload);
  });
}

/**
 * Resolves with the attachment's id. `fetch` reports no upload progress.
 * @type {(file: File, onProgress: (ratio: number) => void) => Promise<string>}
 */
export function uploadFile(file, onProgress) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const startTimer = () => setTimeout(() => request.abort(), UPLOAD_IDLE_TIMEOUT_MS);
    let timer = startTimer();

    request.upload.addEventListener('progress', ({ loaded, total }) => {
      clearTimeout(timer);
      timer = startTimer();
      if (total > 0) onProgress(loaded / total);
    });
    request.addEventListener('loadend', () => {
      clearTimeout(timer);
      if (request.status === 201) resolve(request.response.id);
      else reject(new RequestError(request.response?.code));
    });

    const body = new FormData();
    body.append('name', file.name);
    body.append('file', file);
    request.open('POST', `${settings.basePath}/media`);
    request.responseType = 'json';
    request.send(body);
  });
}
