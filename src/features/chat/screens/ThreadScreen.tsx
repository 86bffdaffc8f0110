import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getConversationOptions } from '@/api/generated/@tanstack/react-query.gen';
import { HeaderButton, KeyboardAvoidingBody } from '@/components/layout';
import { PortalLinkNotice } from '@/features/documents';
import { DetailScreen, QueryContent } from '@/features/navigation';

import { Composer } from '../components/composer/Composer';
import { LatestOrderCard } from '../components/LatestOrderCard';
import { MessageList } from '../components/MessageList';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { useDraftParameter } from '../hooks/useDraft';
import { useThread } from '../hooks/useThread';

export function ThreadScreen(): ReactElement {
  const { customerId, draft } = useLocalSearchParams<{ customerId: string; draft?: string }>();
  const conversation = useQuery(getConversationOptions({ path: { id: customerId } }));
  const thread = useThread(customerId);
  useDraftParameter(customerId, draft);
  const latestOrder = conversation.data?.latestOrder;
  const screenQuery = { ...thread, refetch: () => refreshQueries(thread, conversation) };

  return (
    <DetailScreen
      title={conversation.data?.customerName ?? 'Chat'}
      query={thread}
      headerActions={
        conversation.data && (
          <HeaderButton
            icon="person-outline"
            accessibilityLabel="Open customer"
            onPress={() => router.push(`/customers/${customerId}`)}
          />
        )
      }
    >
      <KeyboardAvoidingBody key={customerId}>
        {latestOrder && <LatestOrderCard order={latestOrder} />}
        {conversation.data && (
          <PortalLinkNotice customer={{ id: customerId, name: conversation.data.customerName }} />
        )}
        <QueryContent query={screenQuery} recordName="customer" skeleton={<ThreadSkeleton />}>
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
