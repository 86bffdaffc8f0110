import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  getUnreadCountsQueryKey,
  listConversationsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { useCoalescedRefresh, useSocketEvent } from '@/features/realtime';

import type { Outbox } from '../sending/Outbox';
import { cacheMessage } from '../threadCache';

export function invalidateChatSummaries(queryClient: QueryClient): void {
  for (const queryKey of [listConversationsQueryKey(), getUnreadCountsQueryKey()]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Keeps the cached threads, the conversation list and the header's badge current. */
export function useChatEvents(outbox: Outbox): void {
  const queryClient = useQueryClient();
  const requestRefresh = useCoalescedRefresh(() => invalidateChatSummaries(queryClient));

  useSocketEvent('conversation:unread', requestRefresh);
  useSocketEvent('message:new', (message) => {
    void cacheMessage(queryClient, message).then(() => outbox.removeMessage(message.id));
    requestRefresh();
  });
}
