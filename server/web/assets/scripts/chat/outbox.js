import { createElement, getElement } from '../dom.js';
import { receiveMessage } from './connection.js';
import { createFileBubble, createTextBubble } from './message-views.js';
import { emitMessage, RequestError, uploadFile } from './requests.js';
import { settings } from './settings.js';

/**
 * @typedef {object} OutgoingMessage
 * @property {string} id The same in every attempt, so that the server stores the message once.
 * @property {string} text
 * @property {File[]} files
 * @property {string[]} attachmentIds Those of the files that are already uploaded.
 * @property {HTMLElement} view
 * @property {HTMLElement} statusView
 */

/** @type {Record<string, string>} */
const FAILURE_REASONS = {
  no_response: 'Check your connection.',
  rate_limited: "You've sent a lot in a short time. Try again later.",
  payload_too_large: 'A file is too large.',
  invalid_file: "A file is damaged, or is a kind of photo that can't be sent.",
  invalid_input: "The text or a file's name can't be sent.",
};

const outgoingList = getElement('#outgoing-messages', HTMLElement);

/**
 * Returns a version 4 UUID. `crypto.randomUUID` does not exist over plain HTTP.
 * @type {() => string}
 */
function generateId() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () => {
    const [randomByte = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (randomByte % 16).toString(16);
  });
}

/** @type {(message: OutgoingMessage) => Promise<void>} */
async function uploadRemainingFiles({ files, attachmentIds, statusView }) {
  for (const file of files.slice(attachmentIds.length)) {
    const progressBar = createElement('progress', { value: 0, ariaLabel: file.name });
    const position = files.length > 1 ? ` ${attachmentIds.length + 1} of ${files.length}` : '';
    statusView.replaceChildren(progressBar, `Uploading${position}…`);
    attachmentIds.push(await uploadFile(file, (ratio) => (progressBar.value = ratio)));
  }
}

/** @type {(message: OutgoingMessage, code: string) => void} */
function showFailure(message, code) {
  const className = 'text-button';
  message.statusView.replaceChildren(
    createElement('p', { className: 'failure' }, `Not sent. ${FAILURE_REASONS[code] ?? ''}`),
    createElement('button', { className, onclick: () => message.view.remove() }, 'Remove'),
    createElement('button', { className, onclick: () => attemptDelivery(message) }, 'Retry'),
  );
}

/** @type {(message: OutgoingMessage) => Promise<void>} */
async function attemptDelivery(message) {
  const { id, text, attachmentIds, statusView } = message;
  const { conversationId } = settings;
  try {
    await uploadRemainingFiles(message);
    statusView.replaceChildren('Sending…');
    receiveMessage(await emitMessage({ id, conversationId, text, attachmentIds }));
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    // The server deletes an upload that stays unsent, so the next attempt uploads it again.
    if (error.code === 'not_found') message.attachmentIds = [];
    showFailure(message, error.code);
  }
}

/** @type {(text: string, files: File[]) => void} */
export function sendMessage(text, files) {
  const id = generateId();
  const statusView = createElement('div', { className: 'message-status' });
  const view = createElement('div', { id, className: 'message own' });
  view.append(...files.map(({ name, size }) => createFileBubble({ name, bytes: size })));
  if (text) view.append(createTextBubble(text));
  view.append(statusView);
  outgoingList.append(view);
  // In the reversed scroller, 0 is the bottom.
  getElement('#scroller', HTMLElement).scrollTop = 0;
  void attemptDelivery({ id, text, files, attachmentIds: [], view, statusView });
}

/** @type {() => boolean} */
export function hasUnsentMessages() {
  return outgoingList.childElementCount > 0;
}
