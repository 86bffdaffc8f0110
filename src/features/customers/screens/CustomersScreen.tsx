import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import {
  listCompaniesInfiniteOptions,
  listCustomersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Toolbar } from '@/components/layout';
import { SearchField, SegmentedControl } from '@/components/ui';
import { DetailScreen } from '@/features/navigation';
import { useSearchText } from '@/features/pickers';

import { CompanyList } from '../components/CompanyList';
import { CustomerList } from '../components/CustomerList';

const VIEWS = [
  { value: 'customers', label: 'Customers' },
  { value: 'companies', label: 'Companies' },
] as const;

export function CustomersScreen(): ReactElement {
  const params = useLocalSearchParams<{ view?: string; query?: string }>();
  const view = VIEWS.find(({ value }) => value === params.view) ?? VIEWS[0];
  const showsCustomers = view.value === 'customers';
  const { fieldProps, query } = useSearchText(params.query);
  const customers = usePagedList(listCustomersInfiniteOptions({ query: { query } }), {
    keepPreviousItems: true,
    enabled: showsCustomers,
  });
  const companies = usePagedList(listCompaniesInfiniteOptions({ query: { query } }), {
    keepPreviousItems: true,
    enabled: !showsCustomers,
  });
  const visibleList = showsCustomers ? customers : companies;

  return (
    <DetailScreen title={view.label} query={visibleList}>
      <Toolbar>
        <SegmentedControl
          options={VIEWS}
          value={view.value}
          onChange={(value) => router.setParams({ view: value })}
        />
        <SearchField
          {...fieldProps}
          placeholder={`Search ${view.value}`}
          isLoading={visibleList.isFetching}
        />
      </Toolbar>
      {showsCustomers ? (
        <CustomerList list={customers} query={query} />
      ) : (
        <CompanyList list={companies} query={query} />
      )}
    </DetailScreen>
  );
}
