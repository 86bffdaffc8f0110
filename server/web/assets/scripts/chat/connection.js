/** @import { Message } from '../../../../src/modules/chat/schemas.ts' */
import { getElement } from '../dom.js';
import { socket } from './requests.js';
import { appendMessage, synchronizeThread } from './thread.js';

const RETRY_DELAY_MS = 3000;
const ACCESS_ERROR_CODES = ['unauthenticated', 'integration_disabled'];

const banner = getElement('#connection-banner', HTMLElement);
/** @type {number | undefined} */
let retryTimer;

/** @type {() => Promise<void>} */
async function synchronizeWithRetry() {
  window.clearTimeout(retryTimer);
  if (!socket.connected) return;
  try {
    await synchronizeThread();
    banner.hidden = socket.connected;
  } catch {
    banner.hidden = false;
    retryTimer = window.setTimeout(synchronizeWithRetry, RETRY_DELAY_MS);
  }
}

/** @type {(message: Message) => void} */
export function receiveMessage(message) {
  if (!appendMessage(message)) void synchronizeWithRetry();
}

/** @type {(error: Error & { data?: { code: string } }) => void} */
function handleConnectionError({ data }) {
  // The server's page explains a revoked link or a disabled portal.
  if (data && ACCESS_ERROR_CODES.includes(data.code)) return location.reload();
  banner.hidden = false;
  // Socket.IO does not repeat a handshake that the server has rejected.
  if (!socket.active) window.setTimeout(() => socket.connect(), RETRY_DELAY_MS);
}

/** @type {() => void} */
export function listenToSocket() {
  socket.on('connect', synchronizeWithRetry);
  socket.on('message:new', receiveMessage);
  socket.on('connect_error', handleConnectionError);
  socket.on('disconnect', () => {
    banner.hidden = false;
    if (!socket.active) socket.connect();
  });
}
