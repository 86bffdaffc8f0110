import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/states/Spinner';

/** The fields of a TanStack infinite query result that paging reads. */
export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** For `onEndReached`. A page that failed is left to the footer's Retry. */
export function loadNextPage(paging: Paging): void {
  if (paging.hasNextPage && !paging.isFetchingNextPage && !paging.isFetchNextPageError) {
    paging.fetchNextPage();
  }
}

export function PagingFooter({ paging }: { paging: Paging }): ReactElement | null {
  if (paging.isFetchingNextPage) {
    return (
      <View className="py-5">
        <Spinner accessibilityLabel="Loading more" />
      </View>
    );
  }
  if (!paging.isFetchNextPageError) return null;
  return (
    <View className="pt-3">
      <Notice
        tone="danger"
        message="Couldn't load more."
        action={{ label: 'Retry', onPress: paging.fetchNextPage }}
      />
    </View>
  );
}
