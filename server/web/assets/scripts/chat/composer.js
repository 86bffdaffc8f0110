import { createElement, createIcon, getElement } from '../dom.js';
import { formatFileSize } from './formatters.js';
import { hasUnsentMessages, sendMessage } from './outbox.js';
import { socket } from './requests.js';
import { settings } from './settings.js';

const DRAFT_KEY = `draft:${settings.conversationId}`;

const form = getElement('#composer', HTMLFormElement);
const textInput = getElement('#message-input', HTMLTextAreaElement);
const fileInput = getElement('#file-input', HTMLInputElement);
const sendButton = getElement('#send', HTMLButtonElement);
const errorView = getElement('#composer-error', HTMLElement);

/** @type {File[]} */
let selectedFiles = [];

/** @type {() => void} */
function updateSendButton() {
  const isEmpty = textInput.value.trim() === '' && selectedFiles.length === 0;
  sendButton.disabled = isEmpty || !socket.connected;
}

/** @type {() => void} */
function handleTextChange() {
  textInput.style.height = 'auto';
  const borderHeight = textInput.offsetHeight - textInput.clientHeight;
  textInput.style.height = `${textInput.scrollHeight + borderHeight}px`;
  updateSendButton();
  sessionStorage.setItem(DRAFT_KEY, textInput.value);
}

/** @type {(file: File) => HTMLElement} */
function createFileChip(file) {
  const removeButton = createElement(
    'button',
    {
      type: 'button',
      className: 'icon-button',
      ariaLabel: `Remove ${file.name}`,
      onclick: () => setSelectedFiles(selectedFiles.filter((other) => other !== file)),
    },
    createIcon('close-outline'),
  );
  return createElement('li', {}, createElement('span', {}, file.name), removeButton);
}

/** @type {(files: File[], problems?: string[]) => void} */
function setSelectedFiles(files, problems = []) {
  selectedFiles = files;
  errorView.textContent = problems.join(' ');
  getElement('#selected-files', HTMLElement).replaceChildren(...files.map(createFileChip));
  updateSendButton();
}

/** @type {(file: File) => string | undefined} */
function findFileProblem({ name, size }) {
  if (size === 0) return `${name} is empty.`;
  if (size <= settings.maxUploadBytes) return undefined;
  return `${name} is over the ${formatFileSize(settings.maxUploadBytes)} limit.`;
}

/** @type {() => void} */
function addPickedFiles() {
  const { maxAttachmentCount } = settings;
  const pickedFiles = [...(fileInput.files ?? [])];
  const problems = pickedFiles.flatMap((file) => findFileProblem(file) ?? []);
  const files = [...selectedFiles, ...pickedFiles.filter((file) => !findFileProblem(file))];
  if (files.length > maxAttachmentCount) {
    problems.push(`A message can have up to ${maxAttachmentCount} attachments.`);
  }
  setSelectedFiles(files.slice(0, maxAttachmentCount), problems);
  // Otherwise picking the same file again fires no event.
  fileInput.value = '';
}

/** @type {(event: Event) => void} */
function submitMessage(event) {
  event.preventDefault();
  sendMessage(textInput.value.trim(), selectedFiles);
  textInput.value = '';
  setSelectedFiles([]);
  handleTextChange();
}

/**
 * On a touch keyboard Enter inserts a line break.
 * @type {(event: KeyboardEvent) => void}
 */
function submitOnEnter(event) {
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
  if (window.matchMedia('(pointer: coarse)').matches) return;
  event.preventDefault();
  sendButton.click();
}

/** @type {() => void} */
export function initializeComposer() {
  textInput.value ||= sessionStorage.getItem(DRAFT_KEY) ?? '';
  handleTextChange();

  textInput.addEventListener('input', handleTextChange);
  textInput.addEventListener('keydown', submitOnEnter);
  fileInput.addEventListener('change', addPickedFiles);
  getElement('#attach', HTMLButtonElement).addEventListener('click', () => fileInput.click());
  // Keeps the focus in the field, so that a phone's keyboard stays open.
  sendButton.addEventListener('mousedown', (event) => event.preventDefault());
  form.addEventListener('submit', submitMessage);
  socket.on('connect', updateSendButton).on('disconnect', updateSendButton);
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsentMessages() || selectedFiles.length > 0) event.preventDefault();
  });
}
