import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsOnline } from '@/api';
import type { Message } from '@/api/generated';
import { markConversationReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useIsInForeground } from '@/features/realtime';

import { invalidateChatSummaries } from './useChatEvents';

/** Marks the customer's `messages` as read while the user can see them. */
export function useMarkRead(conversationId: string, messages: Message[]): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    ...markConversationReadMutation(),
    onSuccess: () => invalidateChatSummaries(queryClient),
  });
  const canMarkRead = isFocused && isInForeground && isOnline;
  const sequence = messages.find((message) => message.senderType === 'customer')?.sequence;

  useEffect(() => {
    if (canMarkRead && sequence) markRead({ path: { id: conversationId }, body: { sequence } });
  }, [canMarkRead, conversationId, sequence, markRead]);
}
