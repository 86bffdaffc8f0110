import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOfflineReason, usePagedList } from '@/api';
import { listCompaniesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ActionRow, Card, DisabledReason, EmptyState } from '@/components/ui';
import { PagedListBody } from '@/features/navigation';

import { CompanyRow } from '../components/CompanyRow';
import { NoResultsState } from '../components/NoResultsState';
import { PickerLayout } from '../components/PickerLayout';
import { useSearchText } from '../hooks/useSearchText';
import { useCompanyRequest } from '../pickers';

export function CompanyPickerScreen(): ReactElement {
  const { requestId, submitChoice } = useCompanyRequest();
  const offlineReason = useOfflineReason('add a company');
  const search = useSearchText();
  const { query } = search;
  const companies = usePagedList(
    listCompaniesInfiniteOptions({ query: { query, sort: 'recent' } }),
    {
      keepPreviousItems: true,
    },
  );

  function openEditor(): void {
    router.push({
      pathname: '/companies/new',
      params: { requestId, searchText: search.fieldProps.value },
    });
  }

  return (
    <PickerLayout
      title="Choose company"
      searchLabel="Search companies"
      search={search}
      list={companies}
    >
      <PagedListBody
        scrollResetKey={query}
        list={companies}
        getKey={(company) => company.id}
        renderItem={(company) => (
          <CompanyRow company={company} onPress={() => submitChoice(company)} />
        )}
        header={
          <>
            <Card>
              <ActionRow
                icon="add-circle-outline"
                label="New company"
                disabled={offlineReason !== undefined}
                onPress={openEditor}
              />
            </Card>
            <DisabledReason reason={offlineReason} />
          </>
        }
        emptyState={
          query ? (
            <NoResultsState query={query} />
          ) : (
            <EmptyState
              icon="business-outline"
              title="No companies yet"
              message="Add the first one with New company."
            />
          )
        }
      />
    </PickerLayout>
  );
}
