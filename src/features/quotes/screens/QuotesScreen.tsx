import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, FloatingButton } from '@/components/ui';
import { PagedListBody, TabScreen } from '@/features/navigation';
import { LocalEntryRows, useLocalEntries } from '@/features/offline';

import { GroupFooter } from '../components/GroupFooter';
import { GroupHeader } from '../components/GroupHeader';
import { QuoteRow } from '../components/QuoteRow';
import { useGroupedQuotes, type GroupedItem } from '../hooks/useGroupedQuotes';

function openNewQuote(): void {
  router.push('/quotes/new');
}

function renderItem(item: GroupedItem): ReactElement {
  switch (item.type) {
    case 'header':
      return (
        <GroupHeader group={item.group} isExpanded={item.isExpanded} onToggle={item.onToggle} />
      );
    case 'quote':
      return <QuoteRow isGrouped quote={item.quote} />;
    case 'footer':
      return <GroupFooter group={item.group} list={item.list} />;
  }
}

export function QuotesScreen(): ReactElement {
  const { groupedList, inProgressList } = useGroupedQuotes();
  const localEntries = useLocalEntries('quote', inProgressList);

  return (
    <TabScreen title="Quotes" query={groupedList}>
      <PagedListBody
        list={groupedList}
        getKey={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={<LocalEntryRows entries={localEntries} />}
        emptyState={
          localEntries.length === 0 && (
            <EmptyState
              icon="document-text-outline"
              title="No quotes yet"
              message="Send a customer a price, then turn it into an order when they accept."
              action={{ label: 'New quote', icon: 'add', onPress: openNewQuote }}
            />
          )
        }
        hasFloatingButton
      />
      <FloatingButton accessibilityLabel="New quote" onPress={openNewQuote} />
    </TabScreen>
  );
}
