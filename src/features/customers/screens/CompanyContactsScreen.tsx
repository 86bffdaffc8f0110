import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import { listCustomersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/ui';
import { DetailScreen, PagedListBody } from '@/features/navigation';
import { CustomerRow } from '@/features/pickers';

export function CompanyContactsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const contacts = usePagedList(listCustomersInfiniteOptions({ query: { companyId: id } }));

  return (
    <DetailScreen title="Contacts" query={contacts}>
      <PagedListBody
        list={contacts}
        getKey={(contact) => contact.id}
        renderItem={(contact) => (
          <CustomerRow
            customer={contact}
            hidesCompany
            onPress={() => router.push(`/customers/${contact.id}`)}
          />
        )}
        emptyState={<EmptyState icon="people-outline" title="No contacts yet" />}
      />
    </DetailScreen>
  );
}
