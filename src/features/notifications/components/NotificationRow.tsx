import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UserNotification } from '@/api/generated';
import { RecordRow, Text } from '@/components/ui';
import type { AlertTarget } from '@/services';
import { useFormatters } from '@/utils';

import { describeNotification } from '../describeNotification';
import { NOTIFICATION_TYPES } from '../notificationTypes';

interface NotificationRowProps {
  notification: UserNotification;
  onOpen: (target: AlertTarget) => void;
}

export function NotificationRow({ notification, onOpen }: NotificationRowProps): ReactElement {
  const formatters = useFormatters();
  const { title, body, pathname } = describeNotification(notification, formatters);
  const { icon, tone } = NOTIFICATION_TYPES[notification.content.type];
  const timestamp = formatters.formatTimestamp(notification.createdAt);
  const isUnread = notification.readAt === null;

  return (
    <RecordRow
      icon={icon}
      tone={isUnread ? tone : 'neutral'}
      title={title}
      metadata={body}
      titleTrailing={
        <Text variant="metadata" tone={isUnread ? 'info' : 'muted'}>
          {timestamp}
        </Text>
      }
      metadataTrailing={isUnread && <View className="size-2.5 rounded-full bg-info" />}
      accessibilityLabel={[title, body, timestamp, isUnread ? 'Unread' : 'Read'].join(', ')}
      onPress={() => onOpen({ pathname, notificationId: notification.id })}
    />
  );
}
