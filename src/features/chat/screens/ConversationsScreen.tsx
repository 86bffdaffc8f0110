import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import { listConversationsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState, FloatingButton } from '@/components/ui';
import { DetailScreen, PagedListBody } from '@/features/navigation';
import { usePickCustomer } from '@/features/pickers';

import { ConversationRow } from '../components/ConversationRow';

export function ConversationsScreen(): ReactElement {
  const conversations = usePagedList(listConversationsInfiniteOptions());
  const pickCustomer = usePickCustomer();

  async function startChat(): Promise<void> {
    const customer = await pickCustomer({ excludePending: true });
    if (customer) router.push(`/chats/${customer.id}`);
  }

  return (
    <DetailScreen title="Chats" query={conversations}>
      <PagedListBody
        list={conversations}
        getKey={(conversation) => conversation.id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No chats yet"
            message="Your conversations with customers will appear here."
            action={{ label: 'Start a chat', icon: 'add', onPress: startChat }}
          />
        }
        hasFloatingButton
      />
      <FloatingButton accessibilityLabel="New chat" onPress={startChat} />
    </DetailScreen>
  );
}
