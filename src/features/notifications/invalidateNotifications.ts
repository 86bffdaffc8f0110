import type { QueryClient } from '@tanstack/react-query';

import {
  getUnreadCountsQueryKey,
  listNotificationsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

export async function invalidateNotifications(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getUnreadCountsQueryKey() }),
    queryClient.invalidateQueries({ queryKey: listNotificationsInfiniteQueryKey() }),
  ]);
}
