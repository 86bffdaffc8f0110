import { parseErrorResponse, RequestError } from '@/api';
import { createQueryClient } from '@/api/queryClient';
import { buildMessage } from '@tests/support/buildMessage';

import { cacheMessage, fetchOlderMessages, fetchThread, getThreadKey } from './threadCache';

const mockListMessages = jest.fn();
jest.mock('@/api/generated', () => ({
  ...jest.requireActual('@/api/generated'),
  listMessages: async ({ query }: { query: object }) => ({ data: await mockListMessages(query) }),
}));

const threadKey = getThreadKey('ada');

function buildThread(sequences: number[], nextCursor: string | null = null) {
  return { items: sequences.map((sequence) => buildMessage(sequence)), nextCursor };
}

function createCache(thread: ReturnType<typeof buildThread>) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(threadKey, thread);
  return queryClient;
}

test('a message that arrives twice is cached once', async () => {
  const queryClient = createCache(buildThread([1]));

  await cacheMessage(queryClient, buildMessage(2));
  await cacheMessage(queryClient, buildMessage(2));

  expect(queryClient.getQueryData(threadKey)).toEqual(buildThread([2, 1]));
});

test('a message after a gap invalidates the thread instead of joining it', async () => {
  const queryClient = createCache(buildThread([1]));

  await cacheMessage(queryClient, buildMessage(3));

  expect(queryClient.getQueryState(threadKey)).toMatchObject({
    data: buildThread([1]),
    isInvalidated: true,
  });
});

test('a refetch asks only for the messages after the last id', async () => {
  const queryClient = createCache(buildThread([41, 40], 'before-40'));
  mockListMessages.mockResolvedValueOnce(buildThread([43, 42]));

  expect(await fetchThread(queryClient, 'ada')).toEqual(buildThread([43, 42, 41, 40], 'before-40'));
  expect(mockListMessages).toHaveBeenLastCalledWith({ afterId: 'message-41' });
});

test('a refetch keeps a message that arrived while it was running', async () => {
  const queryClient = createCache(buildThread([]));
  mockListMessages.mockImplementationOnce(async () => {
    await cacheMessage(queryClient, buildMessage(1));
    return buildThread([]);
  });

  expect(await fetchThread(queryClient, 'ada')).toEqual(buildThread([1]));
});

test('more missed messages than a page holds replace the thread', async () => {
  const queryClient = createCache(buildThread([1]));
  mockListMessages.mockResolvedValueOnce(buildThread([90, 89], 'before-89'));

  expect(await fetchThread(queryClient, 'ada')).toEqual(buildThread([90, 89], 'before-89'));
});

test('a cached message that the server no longer has is dropped', async () => {
  const queryClient = createCache(buildThread([2, 1]));
  const body = { code: 'not_found', message: '', details: { recordType: 'message' } };
  mockListMessages
    .mockRejectedValueOnce(new RequestError(parseErrorResponse(404, body)))
    .mockResolvedValueOnce(buildThread([1]));

  expect(await fetchThread(queryClient, 'ada')).toEqual(buildThread([1]));
});

test('an older page that is requested twice is added once', async () => {
  const queryClient = createCache(buildThread([3], 'before-3'));
  const olderPage = buildThread([2, 1]);
  mockListMessages.mockResolvedValueOnce(olderPage).mockResolvedValueOnce(olderPage);

  await Promise.all([
    fetchOlderMessages(queryClient, 'ada'),
    fetchOlderMessages(queryClient, 'ada'),
  ]);

  expect(queryClient.getQueryData(threadKey)).toEqual(buildThread([3, 2, 1]));
});
