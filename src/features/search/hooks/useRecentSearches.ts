import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';

import { getCacheKey, logStorageError, parseStoredJson } from '@/api';
import { useSession } from '@/features/auth';

const MAX_SEARCH_COUNT = 8;
const storedSearchesSchema = z.array(z.string());

interface RecentSearches {
  /** Newest first. Undefined until they have been read from storage. */
  recentSearches: string[] | undefined;
  addSearch: (query: string) => void;
  clearSearches: () => void;
}

async function readSearches(storageKey: string): Promise<string[]> {
  return parseStoredJson(storedSearchesSchema, await AsyncStorage.getItem(storageKey)) ?? [];
}

/** The signed-in user's searches on this device. Signing out removes them. */
export function useRecentSearches(): RecentSearches {
  const storageKey = getCacheKey(useSession().user, 'recent-searches');
  const [recentSearches, setRecentSearches] = useState<string[]>();

  useEffect(() => {
    readSearches(storageKey).then(setRecentSearches, logStorageError);
  }, [storageKey]);

  // Reads storage again, because another search screen in the stack may have written to it.
  const updateSearches = useCallback(
    (getNextSearches: (searches: string[]) => string[]) => {
      readSearches(storageKey)
        .then(getNextSearches)
        .then((searches) => {
          setRecentSearches(searches);
          return AsyncStorage.setItem(storageKey, JSON.stringify(searches));
        })
        .catch(logStorageError);
    },
    [storageKey],
  );

  const addSearch = useCallback(
    (query: string) =>
      updateSearches((searches) => {
        const otherSearches = searches.filter(
          (other) => other.toLowerCase() !== query.toLowerCase(),
        );
        return [query, ...otherSearches].slice(0, MAX_SEARCH_COUNT);
      }),
    [updateSearches],
  );

  return { recentSearches, addSearch, clearSearches: () => updateSearches(() => []) };
}
