import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import type { Company } from '@/api/generated';
import { getCompanyOptions } from '@/api/generated/@tanstack/react-query.gen';
import { HeaderButton, ScrollBody } from '@/components/layout';
import { Button, Card, CardSection, DetailField, ProfileHeader } from '@/components/ui';
import { useSession } from '@/features/auth';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { CustomerRow } from '@/features/pickers';
import { formatCount } from '@/utils';

import { CompanyActionBar } from '../components/CompanyActionBar';
import { RecentDocuments } from '../components/RecentDocuments';
import { RecordSection } from '../components/RecordSection';
import { SalesSummary } from '../components/SalesSummary';

const VISIBLE_CONTACT_COUNT = 5;

function CompanyCard({ company }: { company: Company }): ReactElement {
  const { store } = useSession();
  const dayCount = company.paymentTermsDays ?? store.paymentTermsDays;
  return (
    <Card>
      <CardSection>
        <ProfileHeader
          name={company.name}
          tone="info"
          metadata={formatCount(company.contactCount, 'contact')}
        />
      </CardSection>
      <DetailField icon="id-card-outline" label="Tax ID" value={company.taxId} />
      <DetailField
        icon="calendar-outline"
        label={company.paymentTermsDays === null ? "The store's payment terms" : 'Payment terms'}
        value={dayCount === 0 ? 'Due on receipt' : `Due in ${formatCount(dayCount, 'day')}`}
      />
    </Card>
  );
}

function ContactSection({ company }: { company: Company }): ReactElement {
  const { id, contacts, contactCount } = company;
  const addAction = {
    label: 'Add contact',
    onPress: () => router.push(`/customers/new?companyId=${id}`),
  };
  return (
    <>
      <RecordSection
        title="Contacts"
        emptyText="Add a contact to start this company's orders and quotes."
        action={contactCount > 0 ? addAction : undefined}
      >
        {contacts.slice(0, VISIBLE_CONTACT_COUNT).map((contact) => (
          <CustomerRow
            key={contact.id}
            customer={contact}
            hidesCompany
            onPress={() => router.push(`/customers/${contact.id}`)}
          />
        ))}
      </RecordSection>
      {contactCount > VISIBLE_CONTACT_COUNT && (
        <Button
          variant="text"
          label={`See all ${formatCount(contactCount, 'contact')}`}
          onPress={() => router.push(`/companies/${id}/contacts`)}
        />
      )}
    </>
  );
}

export function CompanyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const company = useQuery(getCompanyOptions({ path: { id } }));

  return (
    <DetailScreen
      title="Company"
      query={company}
      headerActions={
        company.data && (
          <HeaderButton
            icon="create-outline"
            accessibilityLabel="Edit company"
            onPress={() => router.push(`/companies/${id}/edit`)}
          />
        )
      }
    >
      <QueryContent query={company} recordName="company">
        {(data) => (
          <>
            <ScrollBody onRefresh={() => refreshQueries(company)}>
              <CompanyCard company={data} />
              <SalesSummary sales={data} />
              <ContactSection company={data} />
              {data.contactCount > 0 && <RecentDocuments documents={data} />}
            </ScrollBody>
            <CompanyActionBar company={data} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
