/** @import { Message } from '../../../../src/modules/chat/schemas.ts' */
/** @import { Attachment } from '../../../../src/modules/media/schemas.ts' */
import { createElement, createIcon, getElement } from '../dom.js';
import { formatCalendarDate, formatFileSize, formatMoney, formatTime } from './formatters.js';
import { settings } from './settings.js';

/** @type {(text: string) => HTMLElement} */
export function createTextBubble(text) {
  return createElement('p', { className: 'bubble', dir: 'auto' }, text);
}

/** @type {(content: { icon: string, title: string, metadata: string, path?: string }) => HTMLElement} */
function createLinkBubble({ icon, title, metadata, path }) {
  const link = path === undefined ? {} : { href: settings.basePath + path };
  const description = createElement(
    'div',
    {},
    createElement('p', {}, title),
    createElement('p', { className: 'metadata' }, metadata),
  );
  return createElement(
    'a',
    { ...link, className: 'bubble file-bubble' },
    createIcon(icon),
    description,
  );
}

/** @type {(file: { name: string, bytes: number, url?: string }) => HTMLElement} */
export function createFileBubble({ name, bytes, url }) {
  const metadata = formatFileSize(bytes);
  return createLinkBubble({ icon: 'document-attach-outline', title: name, metadata, path: url });
}

/** @type {(quote: NonNullable<Message['quote']>) => HTMLElement} */
function createQuoteBubble({ id, number, total, expiresAt }) {
  return createLinkBubble({
    icon: 'document-text-outline',
    title: `Quote ${number}\n${formatMoney(total)}`,
    metadata: `Valid through ${formatCalendarDate(expiresAt)}`,
    path: `/quotes/${id}`,
  });
}

/** @type {(photo: Attachment) => void} */
function openPhotoViewer({ url, name }) {
  const photoUrl = settings.basePath + url;
  // A new element, because a reused one shows the previous photo until this one has loaded.
  getElement('#photo-viewer img', HTMLImageElement).replaceWith(
    createElement('img', { src: photoUrl, alt: name }),
  );
  getElement('#photo-viewer a', HTMLAnchorElement).href = photoUrl;
  getElement('#photo-viewer', HTMLDialogElement).showModal();
}

/** @type {(attachment: Attachment) => HTMLElement} */
function createAttachmentView(attachment) {
  const { thumbnailUrl, name, width, height } = attachment;
  if (thumbnailUrl === null || width === null || height === null) {
    return createFileBubble(attachment);
  }
  const thumbnail = createElement('img', {
    className: 'photo',
    loading: 'lazy',
    src: settings.basePath + thumbnailUrl,
    alt: `Photo ${name}`,
    width,
    height,
  });
  return createElement('button', { onclick: () => openPhotoViewer(attachment) }, thumbnail);
}

/** @type {(message: Message) => HTMLElement} */
export function createMessageView({ senderType, senderName, sentAt, quote, attachments, text }) {
  const isOwn = senderType === 'customer';
  const time = formatTime(sentAt);
  const status = isOwn ? `${time} · Sent` : `${senderName} · ${time}`;

  const view = createElement('div', { className: isOwn ? 'message own' : 'message' });
  if (quote) view.append(createQuoteBubble(quote));
  view.append(...attachments.map(createAttachmentView));
  if (text) view.append(createTextBubble(text));
  view.append(createElement('p', { className: 'message-status' }, status));
  return view;
}
