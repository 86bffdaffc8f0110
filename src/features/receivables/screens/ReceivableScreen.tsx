import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import type { Receivable } from '@/api/generated';
import {
  getReceivableOptions,
  listInvoicesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Card, EmptyState, SectionHeader, TextLink } from '@/components/ui';
import { SharePdfButton } from '@/features/documents';
import { InvoiceRow } from '@/features/invoices';
import { CustomerContactRow, openAssignment, UnappliedPayments } from '@/features/ledger';
import { DetailScreen, PagedListBody, QueryContent } from '@/features/navigation';
import { useFormatters } from '@/utils';

import { AgingCard } from '../components/AgingCard';
import { ReceivableActionBar } from '../components/ReceivableActionBar';

function ReceivableOverview({ receivable }: { receivable: Receivable }): ReactElement {
  const { formatMoney } = useFormatters();
  const { customer, unappliedPayments, openCount } = receivable;
  return (
    <>
      <Card>
        <CustomerContactRow customer={customer} />
      </Card>
      <AgingCard totals={receivable} />
      <UnappliedPayments
        payments={unappliedPayments}
        customerId={customer.id}
        renderAssignControl={({ id, unapplied }) => (
          <TextLink
            label="Assign"
            accessibilityLabel={`Assign ${formatMoney(unapplied)}`}
            onPress={() => openAssignment(id)}
          />
        )}
      />
      {openCount > 0 && <SectionHeader title="Open invoices" />}
    </>
  );
}

export function ReceivableScreen(): ReactElement {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const query = useQuery(getReceivableOptions({ path: { customerId } }));
  const invoices = usePagedList(
    listInvoicesInfiniteOptions({ query: { customerId, filter: 'open' } }),
  );

  return (
    <DetailScreen
      title="Balance"
      query={query}
      headerActions={query.data && <SharePdfButton type="statement" id={customerId} />}
    >
      <QueryContent query={query} recordName="customer">
        {(receivable) => (
          <>
            <PagedListBody
              // When both refetches fail, `QueryContent` already shows the notice.
              list={query.isError && invoices.data ? { ...invoices, error: null } : invoices}
              relatedQueries={[query]}
              getKey={(invoice) => invoice.id}
              renderItem={(invoice) => <InvoiceRow hidesCustomer invoice={invoice} />}
              header={<ReceivableOverview receivable={receivable} />}
              emptyState={
                <EmptyState
                  icon="checkmark-circle-outline"
                  title="No open invoices"
                  message="This customer owes you nothing."
                />
              }
            />
            <ReceivableActionBar receivable={receivable} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
