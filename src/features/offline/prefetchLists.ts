import type { QueryClient } from '@tanstack/react-query';

import { fetchPagedList } from '@/api';
import type { QuoteStatus } from '@/api/generated';
import {
  countOrdersOptions,
  countQuotesOptions,
  listLocationsOptions,
  listOrdersInfiniteOptions,
  listQuotesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

const OPEN_QUOTE_STATUSES: QuoteStatus[] = ['in_progress', 'sent', 'accepted'];

/**
 * Caches what the Orders tab, the Quotes tab and the order editor read first, so that they work
 * offline without an earlier visit. A failure is left for the screen that reads the query to report.
 */
export async function prefetchLists(queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([
    queryClient.query(listLocationsOptions()),
    queryClient.query(countOrdersOptions()),
    queryClient.query(countQuotesOptions()),
    fetchPagedList(queryClient, listOrdersInfiniteOptions({ query: {} })),
    ...OPEN_QUOTE_STATUSES.map((status) =>
      fetchPagedList(queryClient, listQuotesInfiniteOptions({ query: { status } })),
    ),
  ]);
}
