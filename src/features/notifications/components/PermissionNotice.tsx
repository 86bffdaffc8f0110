import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';

import { usePushPermission } from '../hooks/usePushPermission';

/** Offers the system's prompt, or with `explainsDenial` the way back from having declined it. */
export function PermissionNotice({
  explainsDenial = false,
}: {
  explainsDenial?: boolean;
}): ReactElement | null {
  const { status, requestPermission } = usePushPermission();

  if (status === 'undetermined') {
    return (
      <Notice
        icon="notifications-outline"
        title="Get alerts on this phone"
        message="Hear about new orders and messages without checking the app."
        action={{ label: 'Allow alerts', onPress: requestPermission }}
      />
    );
  }
  if (status !== 'denied' || !explainsDenial) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title="Alerts are blocked on this phone"
      message="Allow notifications for Tillside in your phone's settings. You'll still find them under the bell."
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
