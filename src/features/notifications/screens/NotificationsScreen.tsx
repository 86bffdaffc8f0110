import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import {
  getUnreadCountsOptions,
  listNotificationsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { HeaderButton } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useSession } from '@/features/auth';
import { DetailScreen, PagedListBody } from '@/features/navigation';

import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { UnreadHeader } from '../components/UnreadHeader';
import { useOpenNotification } from '../hooks/useOpenNotification';

export function NotificationsScreen(): ReactElement {
  const notifications = usePagedList(listNotificationsInfiniteOptions());
  const unreadCounts = useQuery(getUnreadCountsOptions());
  const { pushEnabled } = useSession().user;
  const openNotification = useOpenNotification();
  const [newest] = notifications.items;

  return (
    <DetailScreen
      title="Notifications"
      query={notifications}
      headerActions={
        <HeaderButton
          icon="settings-outline"
          accessibilityLabel="Notification settings"
          onPress={() => router.push('/notification-settings')}
        />
      }
    >
      <PagedListBody
        list={notifications}
        relatedQueries={[unreadCounts]}
        getKey={(notification) => notification.id}
        renderItem={(item) => <NotificationRow notification={item} onOpen={openNotification} />}
        header={
          <>
            {pushEnabled && notifications.data && <PermissionNotice />}
            {newest && unreadCounts.data && (
              <UnreadHeader
                unreadCount={unreadCounts.data.notifications}
                createdUntil={newest.createdAt}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No notifications"
            message="New orders, failed payments, expiring quotes, messages and low stock appear here for 30 days."
          />
        }
      />
    </DetailScreen>
  );
}
