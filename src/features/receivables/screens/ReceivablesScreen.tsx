import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import {
  getReceivableTotalsOptions,
  listReceivablesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState, SectionHeader } from '@/components/ui';
import { DetailScreen, PagedListBody } from '@/features/navigation';

import { AgingCard, AgingSkeleton } from '../components/AgingCard';
import { ReceivableRow } from '../components/ReceivableRow';

export function ReceivablesScreen(): ReactElement {
  const receivables = usePagedList(listReceivablesInfiniteOptions());
  const totals = useQuery(getReceivableTotalsOptions());

  return (
    <DetailScreen title="Receivables" query={receivables}>
      <PagedListBody
        list={receivables}
        relatedQueries={[totals]}
        getKey={({ customer }) => customer.id}
        renderItem={(receivable) => <ReceivableRow receivable={receivable} />}
        header={
          <>
            {totals.data ? (
              <AgingCard totals={totals.data} />
            ) : (
              totals.isFetching && <AgingSkeleton />
            )}
            {receivables.items.length > 0 && (
              <SectionHeader title="Customers" trailingText="Largest balance first" />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="checkmark-circle-outline"
            title="Nobody owes you anything"
            message="Customers with open invoices appear here."
          />
        }
      />
    </DetailScreen>
  );
}
