import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import {
  getCustomerQueryKey,
  getOrderQueryKey,
  getQuoteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

import type { CreatedRecord, EntryKind, QueueEntry, RecordsByKind } from './queueEntry';

const MAX_SENT_ENTRIES = 30;

const DETAIL_QUERY_KEYS = {
  order: getOrderQueryKey,
  quote: getQuoteQueryKey,
  customer: getCustomerQueryKey,
};

/** A queue entry, or with `sentAt`, one that the server has accepted. */
export type LocalEntry = QueueEntry & { sentAt?: number };

/**
 * The connection can drop between a send and the refetch of its list. The list then keeps showing
 * the entry from here; otherwise the record would look lost and be entered again.
 */
export const sentEntriesOptions = queryOptions<Required<LocalEntry>[]>({
  queryKey: ['sentEntries'],
  queryFn: skipToken,
});

export function cacheSentEntry(
  queryClient: QueryClient,
  entry: QueueEntry,
  record: CreatedRecord,
): void {
  queryClient.setQueryData(DETAIL_QUERY_KEYS[entry.kind]({ path: { id: entry.id } }), record);
  queryClient.setQueryData(sentEntriesOptions.queryKey, (sentEntries = []) =>
    [{ ...entry, sentAt: Date.now() }, ...sentEntries.filter(({ id }) => id !== entry.id)].slice(
      0,
      MAX_SENT_ENTRIES,
    ),
  );
}

/** Returns the server's record for an entry that has been sent. */
export function getSentRecord<Kind extends EntryKind>(
  queryClient: QueryClient,
  kind: Kind,
  id: string,
): RecordsByKind[Kind] | undefined {
  return queryClient.getQueryData<RecordsByKind[Kind]>(DETAIL_QUERY_KEYS[kind]({ path: { id } }));
}
