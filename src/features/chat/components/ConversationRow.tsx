import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ConversationSummary } from '@/api/generated';
import { Avatar, Badge, Card, CountBadge, SplitLine, Text, type BadgeProps } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useFormatters } from '@/utils';

import { useChatRuntime } from '../chatRuntime';
import { describeMessage } from '../describeMessage';
import { useDraft } from '../hooks/useDraft';
import { hasContent } from '../sending/drafts';

function useUnsentBadge(conversationId: string): BadgeProps | null {
  const { outbox } = useChatRuntime();
  const [draft] = useDraft(conversationId);
  const hasFailedMessage = useStore(outbox.messages, (messages) =>
    messages.some(
      (message) => message.conversationId === conversationId && message.state === 'failed',
    ),
  );
  if (hasFailedMessage) return { label: 'Not sent', tone: 'danger' };
  return hasContent(draft) ? { label: 'Draft', tone: 'neutral' } : null;
}

export function ConversationRow({
  conversation,
}: {
  conversation: ConversationSummary;
}): ReactElement {
  const { id, customerName, lastMessage, lastMessageAt, unread } = conversation;
  const preview = describeMessage(lastMessage, useSession().user.id);
  const timestamp = useFormatters().formatTimestamp(lastMessageAt);
  const unsentBadge = useUnsentBadge(id);
  const isUnread = unread > 0;
  const labelParts = [customerName, isUnread && `${unread} unread`, unsentBadge?.label, timestamp];

  return (
    <Card
      accessibilityLabel={[...labelParts, preview].filter(Boolean).join(', ')}
      onPress={() => router.push(`/chats/${id}`)}
    >
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        <Avatar name={customerName} />
        <View className="min-h-[46px] flex-1 justify-center gap-[3px]">
          <SplitLine
            trailing={
              <Text variant="metadata" tone={isUnread ? 'info' : 'muted'}>
                {timestamp}
              </Text>
            }
          >
            <Text variant={isUnread ? 'heading' : 'title'} numberOfLines={1}>
              {customerName}
            </Text>
          </SplitLine>
          <View className="flex-row items-center gap-2">
            <Text
              variant="label"
              weight={isUnread ? 'medium' : 'regular'}
              tone={isUnread ? 'default' : 'muted'}
              numberOfLines={1}
              className="flex-1"
            >
              {preview}
            </Text>
            {unsentBadge && <Badge {...unsentBadge} />}
            <CountBadge count={unread} />
          </View>
        </View>
      </View>
    </Card>
  );
}
