import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getConversationOptions } from '@/api/generated/@tanstack/react-query.gen';
import { HeaderButton, KeyboardAvoidingBody } from '@/components/layout';
import { DetailScreen, QueryContent } from '@/features/navigation';

import { Composer } from '../components/composer/Composer';
import { LatestOrderCard } from '../components/LatestOrderCard';
import { MessageList } from '../components/MessageList';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { useDraftParameter } from '../hooks/useDraft';
import { useThread } from '../hooks/useThread';

export function ThreadScreen(): ReactElement {
  const { customerId, draft } = useLocalSearchParams<{ customerId: string; draft?: string }>();
  const { data: conversation } = useQuery(getConversationOptions({ path: { id: customerId } }));
  const thread = useThread(customerId);
  useDraftParameter(customerId, draft);

  return (
    <DetailScreen
      title={conversation?.customerName ?? 'Chat'}
      query={thread}
      headerActions={
        conversation && (
          <HeaderButton
            icon="person-outline"
            accessibilityLabel="Open customer"
            onPress={() => router.push(`/customers/${customerId}`)}
          />
        )
      }
    >
      <KeyboardAvoidingBody key={customerId}>
        {conversation?.latestOrder && <LatestOrderCard order={conversation.latestOrder} />}
        <QueryContent query={thread} recordName="customer" skeleton={<ThreadSkeleton />}>
          {(data) => (
            <>
              <MessageList conversationId={customerId} thread={data} />
              <Composer conversationId={customerId} />
            </>
          )}
        </QueryContent>
      </KeyboardAvoidingBody>
    </DetailScreen>
  );
}
