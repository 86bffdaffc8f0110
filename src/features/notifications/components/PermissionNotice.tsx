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
        message="Know when an order or a message comes in."
        action={{ label: 'Allow alerts', onPress: requestPermission }}
      />
    );
  }
  if (status !== 'denied' || !explainsDenial) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title="Alerts are blocked"
      message="Allow them in your phone's settings. The bell still lists everything."
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
