import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeError, useIsOnline, type QueryState } from '@/api';
import { Notice } from '@/components/ui';
import { useFormatters } from '@/utils';

interface RefetchErrorNoticeProps {
  query: QueryState;
  className?: string;
}

/** Appears above cached data that could not be updated. Offline, the banner says so instead. */
export function RefetchErrorNotice({
  query,
  className,
}: RefetchErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { formatTimestamp } = useFormatters();
  if (!query.error || !isOnline) return null;

  return (
    <View className={className}>
      <Notice
        tone="warning"
        title={`Showing data from ${formatTimestamp(query.dataUpdatedAt)}`}
        message={query.isFetching ? 'Trying again…' : describeError(query.error)}
        action={
          query.isFetching ? undefined : { label: 'Retry', onPress: () => void query.refetch() }
        }
      />
    </View>
  );
}
