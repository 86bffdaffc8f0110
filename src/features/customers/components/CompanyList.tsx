import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PagedList } from '@/api';
import type { CompanySummary } from '@/api/generated';
import { EmptyState, FloatingButton } from '@/components/ui';
import { PagedListBody } from '@/features/navigation';
import { CompanyRow, NoResultsState } from '@/features/pickers';

interface CompanyListProps {
  list: PagedList<CompanySummary>;
  query: string | undefined;
}

function openEditor(): void {
  router.push('/companies/new');
}

export function CompanyList({ list, query }: CompanyListProps): ReactElement {
  const emptyState = query ? (
    <NoResultsState query={query} />
  ) : (
    <EmptyState
      icon="business-outline"
      title="No companies yet"
      message="Group the customers who buy for one business, and give it its own payment terms."
      action={{ label: 'New company', icon: 'add', onPress: openEditor }}
    />
  );

  return (
    <>
      <PagedListBody
        scrollResetKey={query}
        list={list}
        getKey={(company) => company.id}
        renderItem={(company) => (
          <CompanyRow company={company} onPress={() => router.push(`/companies/${company.id}`)} />
        )}
        emptyState={emptyState}
        hasFloatingButton
      />
      <FloatingButton accessibilityLabel="Add company" onPress={openEditor} />
    </>
  );
}
