import { createStore } from 'zustand';

import { createApiError, RequestError } from '@/api';

import { Outbox } from './Outbox';
import type { OutgoingMessage } from './outgoingMessage';

function buildFile(name: string, overrides = {}) {
  return { uri: `file:///${name}`, name, mimeType: 'text/plain', bytes: 100, ...overrides };
}

function createOutbox(files: OutgoingMessage['files']) {
  const transport = {
    uploadFile: jest.fn().mockImplementation(({ file }) => ({ id: `upload-${file.name}` })),
    deliverMessage: jest.fn(),
  };
  const messages = createStore<OutgoingMessage[]>(() => [
    { id: 'message', conversationId: 'ada', text: '', files, createdAt: '', state: 'failed' },
  ]);
  return { outbox: new Outbox(messages, transport), ...transport };
}

test('a retry uploads only the files that are still missing', async () => {
  const { outbox, uploadFile, deliverMessage } = createOutbox([buildFile('a'), buildFile('b')]);
  uploadFile.mockResolvedValueOnce({ id: 'first-a' }).mockRejectedValueOnce(new Error('Dropped'));

  await outbox.sendMessage('message');
  await outbox.sendMessage('message');

  expect(deliverMessage.mock.lastCall[0].attachmentIds).toEqual(['first-a', 'upload-b']);
  expect(outbox.messages.getState()).toEqual([]);
});

test('an upload that the server has deleted is repeated', async () => {
  const { outbox, deliverMessage } = createOutbox([buildFile('a', { attachmentId: 'deleted' })]);
  deliverMessage.mockRejectedValueOnce(
    new RequestError({ ...createApiError('response'), details: { recordType: 'upload' } }),
  );

  await outbox.sendMessage('message');

  expect(deliverMessage.mock.lastCall[0].attachmentIds).toEqual(['upload-a']);
  expect(outbox.messages.getState()).toEqual([]);
});

test('progress is weighted by file size', async () => {
  const { outbox, uploadFile } = createOutbox([
    buildFile('a', { bytes: 600, attachmentId: 'uploaded' }),
    buildFile('b', { bytes: 400 }),
  ]);
  uploadFile.mockImplementation(({ onProgress }) => {
    onProgress(0.5);
    throw new Error('Dropped');
  });

  await outbox.sendMessage('message');

  expect(outbox.progress.getState()).toEqual({ message: 0.8 });
});

test('a second Retry during an attempt starts no other', async () => {
  const { outbox, uploadFile } = createOutbox([buildFile('a')]);

  await Promise.all([outbox.sendMessage('message'), outbox.sendMessage('message')]);

  expect(uploadFile).toHaveBeenCalledTimes(1);
});
