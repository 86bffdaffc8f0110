import type { ReactElement } from 'react';

import { Card, EmptyState, Icon, Row, SectionHeader } from '@/components/ui';

interface RecentSearchListProps {
  searches: string[];
  onSelect: (query: string) => void;
  onClear: () => void;
}

export function RecentSearchList({
  searches,
  onSelect,
  onClear,
}: RecentSearchListProps): ReactElement {
  if (searches.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Find anything"
        message="Search orders, quotes, invoices, customers, companies and products by name, number, phone, e-mail or SKU."
      />
    );
  }
  return (
    <>
      <SectionHeader
        title="Recent searches"
        action={{ label: 'Clear', accessibilityLabel: 'Clear recent searches', onPress: onClear }}
      />
      <Card>
        {searches.map((query) => (
          <Row
            key={query}
            leading={<Icon name="time-outline" tone="muted" />}
            title={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </Card>
    </>
  );
}
