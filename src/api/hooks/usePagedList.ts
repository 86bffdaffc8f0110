import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

/** The state of a query that the screen wrappers render. Any `useQuery` result fits. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  isPlaceholderData: boolean;
  refetch: () => Promise<unknown>;
}

/** `data` is the first page, for the totals and counts that a list response may carry. */
export interface PagedList<Item, FirstPage = unknown> extends QueryState<FirstPage> {
  items: Item[];
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListOptions {
  enabled?: boolean;
  /** Keeps the previous rows on screen while a changed search text loads. */
  keepPreviousItems?: boolean;
}

type GeneratedOptions<ListPage, Failure, Key extends QueryKey, PageParam> = Pick<
  UseInfiniteQueryOptions<ListPage, Failure, InfiniteData<ListPage>, Key, PageParam>,
  'queryKey' | 'queryFn'
>;

function getPagingOptions<PageParam>(): {
  initialPageParam: PageParam;
  getNextPageParam: (page: Page) => PageParam | null;
} {
  return {
    // The generated query function takes a cursor, or an object of overrides for the request.
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam | null,
  };
}

/** Fills the cache that `usePagedList` reads, unless it is fresh. */
export async function fetchPagedList<
  ListPage extends Page,
  Failure,
  Key extends QueryKey,
  PageParam,
>(
  queryClient: QueryClient,
  generatedOptions: GeneratedOptions<ListPage, Failure, Key, PageParam>,
): Promise<void> {
  await queryClient.infiniteQuery({ ...generatedOptions, ...getPagingOptions<PageParam>() });
}

/** Reads a keyset-paged list through its generated `...InfiniteOptions`. */
export function usePagedList<ListPage extends Page, Failure, Key extends QueryKey, PageParam>(
  generatedOptions: GeneratedOptions<ListPage, Failure, Key, PageParam>,
  { enabled = true, keepPreviousItems = false }: PagedListOptions = {},
): PagedList<ListPage['items'][number], ListPage> {
  const query = useInfiniteQuery({
    ...generatedOptions,
    ...getPagingOptions<PageParam>(),
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
    enabled,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  return {
    items,
    data: pages?.[0],
    error: query.error,
    dataUpdatedAt: query.dataUpdatedAt,
    isFetching: query.isFetching,
    isPlaceholderData: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    refetch: () => query.refetch(),
    // By default this call would cancel a running refetch and leave the loaded pages out of date.
    fetchNextPage: async () => {
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      return query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
