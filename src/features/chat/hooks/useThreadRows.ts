import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Message } from '@/api/generated';
import { useFormatters } from '@/utils';

import { useChatRuntime } from '../chatRuntime';
import { buildThreadRows, type ThreadRow } from '../threadRows';

export function useThreadRows(conversationId: string, messages: Message[]): ThreadRow[] {
  const { outbox } = useChatRuntime();
  const { toCalendarDate } = useFormatters();
  const storedIds = useMemo(() => new Set(messages.map((message) => message.id)), [messages]);
  const outgoingMessages = useStore(
    outbox.messages,
    useShallow((allMessages) =>
      allMessages.filter(
        (message) => message.conversationId === conversationId && !storedIds.has(message.id),
      ),
    ),
  );

  // A message whose confirmation was lost counts as failed until the history shows it.
  useEffect(() => storedIds.forEach((id) => outbox.removeMessage(id)), [storedIds, outbox]);

  return useMemo(
    () => buildThreadRows(messages, outgoingMessages, toCalendarDate),
    [messages, outgoingMessages, toCalendarDate],
  );
}
