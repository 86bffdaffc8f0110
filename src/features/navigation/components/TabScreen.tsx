import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { getUnreadCountsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { HeaderButton, Screen, TabHeader } from '@/components/layout';

import { ConnectionBanner, type ConnectionBannerProps } from './ConnectionBanner';
import { SearchButton } from './SearchButton';

interface TabScreenProps extends Pick<ConnectionBannerProps, 'query'> {
  title: string;
  children?: ReactNode;
}

export function TabScreen({ title, query, children }: TabScreenProps): ReactElement {
  const { data: unreadCounts } = useQuery(getUnreadCountsOptions());

  return (
    <Screen>
      <TabHeader
        title={title}
        leading={
          <HeaderButton
            icon="chatbubbles-outline"
            accessibilityLabel="Chats"
            badgeCount={unreadCounts?.messages}
            onPress={() => router.push('/chats')}
          />
        }
        trailing={
          <>
            <HeaderButton
              icon="notifications-outline"
              accessibilityLabel="Notifications"
              badgeCount={unreadCounts?.notifications}
              onPress={() => router.push('/notifications')}
            />
            <SearchButton />
          </>
        }
      />
      <ConnectionBanner query={query} reportsRejections />
      {children}
    </Screen>
  );
}
