import type { ReactElement } from 'react';

import { describeError, useIsOnline, type PagedList } from '@/api';
import type { QuoteGroup, QuoteSummary } from '@/api/generated';
import { Button, ListSkeleton, Notice } from '@/components/ui';

import { QUOTE_STATUSES } from '../quoteStatuses';

interface GroupFooterProps {
  group: QuoteGroup;
  list: PagedList<QuoteSummary>;
}

/** Represents the quotes of a group that are not loaded yet. */
export function GroupFooter({ group, list }: GroupFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const hasFirstPage = list.data !== undefined;
  const hasFailed = hasFirstPage ? list.isFetchNextPageError : Boolean(list.error);

  if (!isOnline) {
    const message = `Reconnect to see ${hasFirstPage ? 'more' : 'these'} quotes.`;
    return <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  if (hasFailed && !list.isFetching) {
    const onPress = hasFirstPage ? list.fetchNextPage : list.refetch;
    return (
      <Notice
        tone="danger"
        message={describeError(list.error)}
        action={{ label: 'Retry', onPress }}
      />
    );
  }
  if (!hasFirstPage) return <ListSkeleton rowCount={Math.min(group.count, 3)} />;
  return (
    <Button
      variant="text"
      label="Show more"
      accessibilityLabel={`Show more ${QUOTE_STATUSES[group.status].label.toLowerCase()} quotes`}
      loading={list.isFetchingNextPage}
      onPress={list.fetchNextPage}
    />
  );
}
