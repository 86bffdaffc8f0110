import type { Query, QueryClient } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { z } from 'zod';

import { createCappedStorage } from './cappedStorage';
import type { Session } from './sessionStorage';
import { isCurrentSession } from './sessionStore';
import { getCacheKey, logStorageError } from './storage';

// AsyncStorage on Android holds 6 MB. The offline catalog takes 1.5 MB; the rest is the queue's.
const MAX_CACHE_BYTES = 2_000_000;
const MAX_QUERY_BYTES = 300_000;
const MAX_PERSISTED_PAGES = 5;

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });
const searchKeySchema = z.object({ query: z.object({ query: z.string().min(1) }) });

export interface QueryPersistence {
  /** Loads the stored queries, marked as stale. Never rejects. */
  restore: () => Promise<void>;
  /** Stores each query when its data changes. Returns the unsubscribe function. */
  subscribe: () => () => void;
}

/** The timestamp precedes the JSON, so that eviction can order items without parsing them. */
function serializeQuery(query: PersistedQuery): string {
  const pagedData = pagedDataSchema.safeParse(query.state.data).data;
  const data = pagedData
    ? {
        pages: pagedData.pages.slice(0, MAX_PERSISTED_PAGES),
        pageParams: pagedData.pageParams.slice(0, MAX_PERSISTED_PAGES),
      }
    : query.state.data;
  const { dataUpdatedAt } = query.state;
  return `${dataUpdatedAt} ${JSON.stringify({ ...query, state: { data, dataUpdatedAt } })}`;
}

function deserializeQuery(value: string): PersistedQuery {
  return JSON.parse(value.slice(value.indexOf(' '))) as PersistedQuery;
}

/** Each keystroke of a search is a query, and those would evict the lists and details. */
function shouldPersist(query: Query): boolean {
  return query.meta?.persist !== false && !searchKeySchema.safeParse(query.queryKey[0]).success;
}

export function createQueryPersistence(
  queryClient: QueryClient,
  { user, refreshToken }: Pick<Session, 'user' | 'refreshToken'>,
): QueryPersistence {
  const keyPrefix = getCacheKey(user, 'query');
  const persister = experimental_createQueryPersister({
    storage: createCappedStorage({
      keyPrefix,
      maxTotalBytes: MAX_CACHE_BYTES,
      maxItemBytes: MAX_QUERY_BYTES,
      getTimestamp: (value) => Number.parseInt(value, 10),
      isWritable: () => isCurrentSession(refreshToken),
    }),
    prefix: keyPrefix,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
    maxAge: Infinity,
    serialize: serializeQuery,
    deserialize: deserializeQuery,
  });

  return {
    restore: async () => {
      await persister.restoreQueries(queryClient).catch(logStorageError);
      await queryClient.invalidateQueries({ refetchType: 'none' });
    },
    subscribe: () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        const query = event.query as Query;
        if (shouldPersist(query)) persister.persistQuery(query).catch(logStorageError);
      }),
  };
}
