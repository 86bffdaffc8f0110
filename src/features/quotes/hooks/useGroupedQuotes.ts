import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePagedList, type PagedList } from '@/api';
import type { QuoteGroup, QuoteStatus, QuoteSummary } from '@/api/generated';
import {
  countQuotesOptions,
  listQuotesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { isOpenStatus } from '../quoteStatuses';

type QuoteList = PagedList<QuoteSummary>;

export type GroupedItem = { key: string } & (
  | { type: 'header'; group: QuoteGroup; isExpanded: boolean; onToggle: () => void }
  | { type: 'quote'; quote: QuoteSummary }
  | { type: 'footer'; group: QuoteGroup; list: QuoteList }
);

interface GroupedQuotes {
  /** All groups as one list. It has no next page, because each group's footer loads its own. */
  groupedList: PagedList<GroupedItem>;
  /** The group that a new quote joins. */
  inProgressList: QuoteList;
}

function useStatusList(status: QuoteStatus, enabled: boolean): QuoteList {
  return usePagedList(listQuotesInfiniteOptions({ query: { status } }), { enabled });
}

function listGroupContent(group: QuoteGroup, list: QuoteList): GroupedItem[] {
  // While the groups refetch, a quote that changed its status can be in two of them.
  const rows = list.items.map((quote): GroupedItem => ({
    type: 'quote',
    key: `${group.status}-${quote.id}`,
    quote,
  }));
  const isComplete = list.data !== undefined && !list.hasNextPage;
  return isComplete
    ? rows
    : [...rows, { type: 'footer', key: `${group.status}-footer`, group, list }];
}

/** Groups quotes by status. Only expanded groups are loaded: at first, those of open quotes. */
export function useGroupedQuotes(): GroupedQuotes {
  const counts = useQuery(countQuotesOptions());
  const [userExpansion, setUserExpansion] = useState<Partial<Record<QuoteStatus, boolean>>>({});
  const groups = counts.data?.groups.filter(({ count }) => count > 0) ?? [];
  const hasOnlyClosedQuotes =
    groups.length > 0 && !groups.some(({ status }) => isOpenStatus(status));
  const isExpanded = (status: QuoteStatus): boolean =>
    userExpansion[status] ?? (isOpenStatus(status) || hasOnlyClosedQuotes);

  const lists: Record<QuoteStatus, QuoteList> = {
    in_progress: useStatusList('in_progress', true),
    sent: useStatusList('sent', isExpanded('sent')),
    accepted: useStatusList('accepted', isExpanded('accepted')),
    converted: useStatusList('converted', isExpanded('converted')),
    expired: useStatusList('expired', isExpanded('expired')),
    cancelled: useStatusList('cancelled', isExpanded('cancelled')),
  };

  const items = groups.flatMap((group): GroupedItem[] => {
    const { status } = group;
    const onToggle = (): void =>
      setUserExpansion({ ...userExpansion, [status]: !isExpanded(status) });
    return [
      { type: 'header', key: status, group, isExpanded: isExpanded(status), onToggle },
      ...(isExpanded(status) ? listGroupContent(group, lists[status]) : []),
    ];
  });
  const visibleLists = groups
    .filter(({ status }) => isExpanded(status))
    .map(({ status }) => lists[status]);
  // A group's footer reports the failure of its first or next page.
  const staleList = visibleLists.find(
    (list) => list.data && list.error && !list.isFetchNextPageError,
  );
  const queries = [counts, ...visibleLists];

  return {
    inProgressList: lists.in_progress,
    groupedList: {
      items,
      data: counts.data,
      dataUpdatedAt: counts.dataUpdatedAt,
      error: counts.error ?? staleList?.error,
      isFetching: queries.some((query) => query.isFetching),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
      isPlaceholderData: false,
      hasNextPage: false,
      isFetchingNextPage: false,
      isFetchNextPageError: false,
      fetchNextPage: () => Promise.resolve(),
    },
  };
}
