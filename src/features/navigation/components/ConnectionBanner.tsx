import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsOnline, type QueryState } from '@/api';
import { OfflineBanner } from '@/components/ui';
import { useUnsentEntries } from '@/features/offline';
import { formatCount, useFormatters } from '@/utils';

export interface ConnectionBannerProps {
  /** The screen's main query, whose age the banner states. */
  query?: Pick<QueryState, 'dataUpdatedAt'>;
  hasUnsentLink?: boolean;
  /** Also appears online, when the server rejected an entry in the background. */
  reportsRejections?: boolean;
}

function openUnsentList(): void {
  router.push('/unsent');
}

export function ConnectionBanner({
  query,
  hasUnsentLink = true,
  reportsRejections = false,
}: ConnectionBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const entries = useUnsentEntries();
  const { formatTimestamp } = useFormatters();

  if (isOnline) {
    const rejectedCount = entries.filter((entry) => entry.status === 'rejected').length;
    if (!reportsRejections || rejectedCount === 0) return null;
    return (
      <OfflineBanner
        icon="warning-outline"
        message={`${formatCount(rejectedCount, 'record')} couldn't be sent`}
        action={{ label: 'Review', onPress: openUnsentList }}
      />
    );
  }

  const message = query?.dataUpdatedAt
    ? `Offline · showing data from ${formatTimestamp(query.dataUpdatedAt)}`
    : 'Offline';
  const action =
    hasUnsentLink && entries.length > 0
      ? { label: `${entries.length} unsent`, onPress: openUnsentList }
      : undefined;
  return <OfflineBanner message={message} action={action} />;
}
