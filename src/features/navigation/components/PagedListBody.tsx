import type { ReactElement } from 'react';

import { refreshQueries, useIsOnline, type PagedList, type QueryState } from '@/api';
import { ListBody, type ListBodyProps } from '@/components/layout';
import { ListSkeleton } from '@/components/ui';

import { useQueryView } from '../hooks/useQueryView';
import { QueryFallback } from './QueryFallback';
import { RefetchErrorNotice } from './RefetchErrorNotice';

interface PagedListBodyProps<Item> extends Omit<
  ListBodyProps<Item>,
  'items' | 'paging' | 'onRefresh'
> {
  list: PagedList<Item>;
  /** Other queries on the screen, such as chip counts, that pull to refresh also refetches. */
  relatedQueries?: QueryState[];
}

/** A paged list with pull to refresh and its loading, error and offline states. */
export function PagedListBody<Item>({
  list,
  relatedQueries = [],
  emptyState,
  ...listBodyProps
}: PagedListBodyProps<Item>): ReactElement {
  const view = useQueryView(list);
  const isOnline = useIsOnline();
  const hasData = view === 'data';
  const query: QueryState = { ...list, refetch: () => refreshQueries(list, ...relatedQueries) };

  return (
    <>
      {hasData && !list.isFetchNextPageError && (
        <RefetchErrorNotice query={query} className="px-4 pt-3" />
      )}
      <ListBody
        {...listBodyProps}
        items={hasData ? list.items : []}
        emptyState={
          hasData ? (
            emptyState
          ) : (
            <QueryFallback view={view} query={query} skeleton={<ListSkeleton />} />
          )
        }
        paging={hasData && isOnline ? list : undefined}
        onRefresh={query.refetch}
      />
    </>
  );
}
