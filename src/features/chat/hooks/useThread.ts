import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsOnline, type QueryState } from '@/api';
import type { Paging } from '@/components/layout';
import { useSocketEvent } from '@/features/realtime';

import { fetchOlderMessages, fetchThread, getThreadKey, type Thread } from '../threadCache';

export function useThread(conversationId: string): QueryState<Thread> {
  const queryClient = useQueryClient();
  const thread = useQuery({
    queryKey: getThreadKey(conversationId),
    queryFn: () => fetchThread(queryClient, conversationId),
    staleTime: 0,
  });
  useSocketEvent('connect', () => thread.refetch());
  return thread;
}

export function useOlderMessages(conversationId: string, { nextCursor }: Thread): Paging {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const request = useMutation({
    mutationFn: () => fetchOlderMessages(queryClient, conversationId),
  });

  return {
    hasNextPage: isOnline && nextCursor !== null,
    isFetchingNextPage: request.isPending,
    isFetchNextPageError: isOnline && request.isError,
    fetchNextPage: () => request.mutate(),
  };
}
