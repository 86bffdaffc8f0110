/** @import { Message } from '../../../../src/modules/chat/schemas.ts' */
import { createElement, getElement } from '../dom.js';
import { formatDay } from './formatters.js';
import { createMessageView } from './message-views.js';
import { fetchMessagePage } from './requests.js';

// Two lists, so that a screen reader announces new messages but not the history.
const earlierList = getElement('#earlier-messages', HTMLElement);
const newList = getElement('#new-messages', HTMLElement);
const earlierButton = getElement('#load-earlier', HTMLButtonElement);

/** @type {Message[]} The displayed messages, oldest first, without a gap in `sequence`. */
const messages = [];
/** @type {string | null} */
let earlierCursor = null;
let lastSynchronization = Promise.resolve();

/** @type {(message: Message) => HTMLElement} */
function createDaySeparator({ sentAt }) {
  return createElement('p', { className: 'day-separator metadata' }, formatDay(sentAt));
}

/** @type {(message: Message, other: Message | undefined) => boolean} */
function isSameDay(message, other) {
  return other !== undefined && formatDay(message.sentAt) === formatDay(other.sentAt);
}

/**
 * An outgoing message's view has the message's id, and is replaced by the stored message.
 * @type {(message: Message) => void}
 */
function removeOutgoingView({ id }) {
  document.getElementById(id)?.remove();
}

/** @type {(message: Message) => void} */
function prependMessage(message) {
  if (isSameDay(message, messages[0])) document.querySelector('.day-separator')?.remove();
  removeOutgoingView(message);
  earlierList.prepend(createDaySeparator(message), createMessageView(message));
  messages.unshift(message);
}

/**
 * Ignores a message that is already displayed. Returns false if an earlier one is missing.
 * @type {(message: Message) => boolean}
 */
export function appendMessage(message) {
  const lastMessage = messages.at(-1);
  const expectedSequence = (lastMessage?.sequence ?? 0) + 1;
  if (message.sequence !== expectedSequence) return message.sequence < expectedSequence;

  if (!isSameDay(message, lastMessage)) newList.append(createDaySeparator(message));
  removeOutgoingView(message);
  newList.append(createMessageView(message));
  messages.push(message);
  return true;
}

/** @type {(query: Record<string, string>) => Promise<void>} */
async function loadEarlierMessages(query) {
  const { items, nextCursor } = await fetchMessagePage(query);
  const firstSequence = messages[0]?.sequence ?? Infinity;
  items.filter(({ sequence }) => sequence < firstSequence).forEach(prependMessage);
  earlierCursor = nextCursor;
  earlierButton.hidden = nextCursor === null;
}

/** @type {(afterId: string, cursor?: string) => Promise<Message[]>} Newest first. */
async function fetchMessagesAfter(afterId, cursor) {
  const { items, nextCursor } = await fetchMessagePage({ afterId, ...(cursor && { cursor }) });
  return nextCursor ? [...items, ...(await fetchMessagesAfter(afterId, nextCursor))] : items;
}

/** @type {() => Promise<void>} */
async function loadMissedMessages() {
  const lastMessage = messages.at(-1);
  if (lastMessage) (await fetchMessagesAfter(lastMessage.id)).reverse().forEach(appendMessage);
  else await loadEarlierMessages({});
  getElement('#thread-loading', HTMLElement).hidden = true;
  getElement('#thread-empty', HTMLElement).hidden = messages.length > 0;
}

/**
 * Loads the latest page, or the messages after the last displayed one. Calls run one at a time.
 * @type {() => Promise<void>}
 */
export function synchronizeThread() {
  lastSynchronization = lastSynchronization.then(loadMissedMessages, loadMissedMessages);
  return lastSynchronization;
}

earlierButton.addEventListener('click', async () => {
  if (earlierCursor === null) return;
  earlierButton.disabled = true;
  try {
    await loadEarlierMessages({ cursor: earlierCursor });
    earlierButton.textContent = 'Show earlier messages';
  } catch {
    earlierButton.textContent = "Couldn't load earlier messages. Try again";
  } finally {
    earlierButton.disabled = false;
  }
});
