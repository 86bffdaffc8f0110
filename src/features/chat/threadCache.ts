import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { toApiError } from '@/api';
import { listMessages, type ListMessagesResponse, type Message } from '@/api/generated';
import { listMessagesQueryKey } from '@/api/generated/@tanstack/react-query.gen';

/** A conversation's latest messages, newest first and without gaps. `nextCursor` leads to older ones. */
export type Thread = ListMessagesResponse;

export function getThreadKey(conversationId: string): QueryKey {
  return listMessagesQueryKey({ path: { id: conversationId } });
}

function getCachedThread(queryClient: QueryClient, conversationId: string): Thread | undefined {
  return queryClient.getQueryData<Thread>(getThreadKey(conversationId));
}

function getLastSequence(thread: Thread): number {
  return thread.items[0]?.sequence ?? 0;
}

/** Returns null when messages are missing between `thread` and `newerMessages`. */
function joinNewerMessages(thread: Thread | undefined, newerMessages: Message[]): Thread | null {
  if (!thread) return null;
  const lastSequence = getLastSequence(thread);
  const newMessages = newerMessages.filter((message) => message.sequence > lastSequence);
  const oldestNewMessage = newMessages.at(-1);
  if (!oldestNewMessage) return thread;
  if (oldestNewMessage.sequence > lastSequence + 1) return null;
  return { ...thread, items: [...newMessages, ...thread.items] };
}

async function fetchPage(
  conversationId: string,
  query: { afterId?: string; cursor?: string } = {},
): Promise<Thread> {
  return (await listMessages({ path: { id: conversationId }, query })).data;
}

/** Fetches only what follows the last cached message. After a longer gap the thread starts anew. */
export async function fetchThread(
  queryClient: QueryClient,
  conversationId: string,
): Promise<Thread> {
  const afterId = getCachedThread(queryClient, conversationId)?.items[0]?.id;
  try {
    const page = await fetchPage(conversationId, { afterId });
    return joinNewerMessages(getCachedThread(queryClient, conversationId), page.items) ?? page;
  } catch (error) {
    // A server that was restored from a backup may not have the cached message.
    if (toApiError(error).details.recordType !== 'message') throw error;
    return fetchPage(conversationId);
  }
}

export async function fetchOlderMessages(
  queryClient: QueryClient,
  conversationId: string,
): Promise<void> {
  const cursor = getCachedThread(queryClient, conversationId)?.nextCursor;
  if (!cursor) return;
  const { items, nextCursor } = await fetchPage(conversationId, { cursor });
  queryClient.setQueryData<Thread>(getThreadKey(conversationId), (thread) =>
    thread?.nextCursor === cursor ? { items: [...thread.items, ...items], nextCursor } : undefined,
  );
}

/** Adds a message from the socket to its thread, or refetches the thread if that would leave a gap. */
export async function cacheMessage(queryClient: QueryClient, message: Message): Promise<void> {
  const queryKey = getThreadKey(message.conversationId);
  const cachedThread = getCachedThread(queryClient, message.conversationId);
  const thread = joinNewerMessages(cachedThread, [message]);
  if (thread) {
    if (thread !== cachedThread) queryClient.setQueryData(queryKey, thread);
    return;
  }
  // A running fetch may have read the conversation before this message existed.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
