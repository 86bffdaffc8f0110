import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { markNotificationReadMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { AlertTarget } from '@/services';

import { invalidateNotifications } from '../invalidateNotifications';

/** Returns a function that opens a notification's record. Offline, the notification stays unread. */
export function useOpenNotification(): (target: AlertTarget) => void {
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMutation({
    ...markNotificationReadMutation(),
    onSuccess: () => invalidateNotifications(queryClient),
  });

  return ({ pathname, notificationId }) => {
    if (notificationId) markRead({ path: { id: notificationId } });
    router.navigate(pathname);
  };
}
