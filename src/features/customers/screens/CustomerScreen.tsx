import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries, useIsOnline } from '@/api';
import type { CatalogCustomer, Customer } from '@/api/generated';
import { getCustomerOptions } from '@/api/generated/@tanstack/react-query.gen';
import { HeaderButton, ScrollBody } from '@/components/layout';
import { Notice } from '@/components/ui';
import { PortalLinkCard } from '@/features/documents';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { useOfflineCustomer } from '@/features/offline';

import { CustomerActionBar } from '../components/CustomerActionBar';
import { ContactCard, ProfileCard } from '../components/CustomerCards';
import { RecentDocuments } from '../components/RecentDocuments';
import { SalesSummary } from '../components/SalesSummary';

function CustomerDetail({ customer }: { customer: Customer }): ReactElement {
  const openOrders = (): void => router.push(`/sales?customerId=${customer.id}`);
  return (
    <>
      <ProfileCard customer={customer} />
      <SalesSummary
        sales={customer}
        onPressSpent={openOrders}
        onPressBalance={() => router.push(`/receivables/${customer.id}`)}
      />
      <ContactCard customer={customer} />
      {!customer.isGuest && <PortalLinkCard customer={customer} />}
      <RecentDocuments documents={customer} hidesCustomer onSeeAllOrders={openOrders} />
    </>
  );
}

function CatalogCustomerDetail({ customer }: { customer: CatalogCustomer }): ReactElement {
  return (
    <ScrollBody>
      <ProfileCard customer={customer} />
      <ContactCard customer={customer} />
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="The balance, addresses, quotes and orders will appear when you reconnect."
      />
    </ScrollBody>
  );
}

export function CustomerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useQuery(getCustomerOptions({ path: { id } }));
  const isOnline = useIsOnline();
  const catalogCustomer = useOfflineCustomer(id);
  const isLoaded = customer.data !== undefined;
  const usesCatalog = !isOnline && !isLoaded && catalogCustomer !== undefined;

  return (
    <DetailScreen
      title="Customer"
      query={customer}
      headerActions={
        isLoaded && (
          <HeaderButton
            icon="create-outline"
            accessibilityLabel="Edit customer"
            onPress={() => router.push(`/customers/${id}/edit`)}
          />
        )
      }
    >
      {usesCatalog ? (
        <CatalogCustomerDetail customer={catalogCustomer} />
      ) : (
        <QueryContent query={customer} recordName="customer">
          {(data) => (
            <ScrollBody onRefresh={() => refreshQueries(customer)}>
              <CustomerDetail customer={data} />
            </ScrollBody>
          )}
        </QueryContent>
      )}
      {(isLoaded || usesCatalog) && <CustomerActionBar customerId={id} />}
    </DetailScreen>
  );
}
