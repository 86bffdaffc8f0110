import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { refreshQueries, useOfflineReason } from '@/api';
import type { NotificationPreference, NotificationPreferences } from '@/api/generated';
import { getNotificationPreferencesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { Card, DisabledReason, MetadataText, SectionHeader } from '@/components/ui';
import { DetailScreen, QueryContent } from '@/features/navigation';

import { PermissionNotice } from '../components/PermissionNotice';
import { PreferenceSwitch } from '../components/PreferenceSwitch';
import { usePushPermission } from '../hooks/usePushPermission';
import { NOTIFICATION_TYPES } from '../notificationTypes';

function PushSection({ pushEnabled }: Pick<NotificationPreferences, 'pushEnabled'>): ReactElement {
  const { status, requestPermission } = usePushPermission();
  return (
    <>
      {pushEnabled && <PermissionNotice explainsDenial />}
      <Card>
        <PreferenceSwitch
          icon="notifications-outline"
          tone="info"
          title="Push notifications"
          subtitle="Alerts wherever you're signed in"
          savedValue={pushEnabled}
          onEnable={status === 'undetermined' ? requestPermission : undefined}
        />
      </Card>
      <MetadataText>
        {pushEnabled
          ? "Alerts arrive right away while Tillside is open. When it's closed, your phone decides when to check, so they can be hours late."
          : "You won't get alerts. Notifications still appear under the bell."}
      </MetadataText>
    </>
  );
}

function TypeSwitch({ type, enabled }: NotificationPreference): ReactElement {
  const { icon, tone, settingTitle, settingSubtitle } = NOTIFICATION_TYPES[type];
  return (
    <PreferenceSwitch
      type={type}
      icon={icon}
      tone={tone}
      title={settingTitle}
      subtitle={settingSubtitle}
      savedValue={enabled}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const preferences = useQuery(getNotificationPreferencesOptions());
  const offlineReason = useOfflineReason('change these');

  return (
    <DetailScreen title="Notification settings" query={preferences}>
      <QueryContent query={preferences}>
        {({ pushEnabled, items }) => (
          <ScrollBody onRefresh={() => refreshQueries(preferences)}>
            <DisabledReason reason={offlineReason} />
            <PushSection pushEnabled={pushEnabled} />
            <SectionHeader title="Notify me about" />
            <Card>
              {items.map((preference) => (
                <TypeSwitch key={preference.type} {...preference} />
              ))}
            </Card>
          </ScrollBody>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
