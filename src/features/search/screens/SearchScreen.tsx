import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { refreshQueries, type QueryState } from '@/api';
import {
  DetailHeader,
  KeyboardAvoidingBody,
  Screen,
  ScrollBody,
  Toolbar,
} from '@/components/layout';
import { ListSkeleton, SearchField } from '@/components/ui';
import { ConnectionBanner, navigateBack, QueryContent } from '@/features/navigation';
import { NoResultsState, useSearchText } from '@/features/pickers';

import { RecentSearchList } from '../components/RecentSearchList';
import { ResultGroups } from '../components/ResultGroups';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { countMatches, useStoreSearch, type StoreMatches } from '../hooks/useStoreSearch';

function SearchResults({
  query,
  search,
}: {
  query: string;
  search: QueryState<StoreMatches>;
}): ReactElement {
  // Placeholder data belongs to the previous text, so it says nothing about this one.
  const emptyState = search.isPlaceholderData ? <ListSkeleton /> : <NoResultsState query={query} />;
  return (
    <QueryContent query={search} skeleton={<ListSkeleton />}>
      {(matches) => (
        <ScrollBody key={query} onRefresh={() => refreshQueries(search)}>
          {countMatches(matches) > 0 ? (
            <ResultGroups query={query} matches={matches} />
          ) : (
            emptyState
          )}
        </ScrollBody>
      )}
    </QueryContent>
  );
}

export function SearchScreen(): ReactElement {
  const { fieldProps, query } = useSearchText();
  const search = useStoreSearch(query);
  const { recentSearches, addSearch, clearSearches } = useRecentSearches();
  const isFocused = useIsFocused();

  // The screen loses focus when a result opens.
  useEffect(() => {
    if (!isFocused && query) addSearch(query);
  }, [isFocused, query, addSearch]);

  function saveTypedSearch(): void {
    const text = fieldProps.value.trim();
    if (text) addSearch(text);
  }

  return (
    <Screen>
      <DetailHeader title="Search" onBack={navigateBack} />
      <ConnectionBanner />
      <Toolbar>
        <SearchField
          {...fieldProps}
          autoFocus
          placeholder="Search your store"
          isLoading={search.isFetching}
          onSubmitEditing={saveTypedSearch}
        />
      </Toolbar>
      <KeyboardAvoidingBody>
        {query ? (
          <SearchResults query={query} search={search} />
        ) : (
          <ScrollBody>
            {recentSearches && (
              <RecentSearchList
                searches={recentSearches}
                onSelect={fieldProps.onChangeText}
                onClear={clearSearches}
              />
            )}
          </ScrollBody>
        )}
      </KeyboardAvoidingBody>
    </Screen>
  );
}
