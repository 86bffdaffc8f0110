import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { PagedList } from '@/api';
import type { PaymentSummary, PaymentTotals } from '@/api/generated';
import { getPaymentTotalsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState, FilterChips, type Action, type SummaryMetric } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { openPaymentEditor, TotalsCard } from '@/features/ledger';
import { PagedListBody } from '@/features/navigation';
import { formatCount } from '@/utils';

import { PaymentRow } from './PaymentRow';

const RECORD_ACTION: Action = {
  label: 'Record payment',
  icon: 'add',
  onPress: () => openPaymentEditor(),
};

interface PaymentListProps {
  list: PagedList<PaymentSummary>;
  filter: 'unassigned' | undefined;
  onFilterChange: (filter: 'all' | 'unassigned') => void;
}

function EmptyPayments({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { canManagePayments } = usePermissions();
  return isFiltered ? (
    <EmptyState
      icon="checkmark-circle-outline"
      title="No payments to assign"
      message="Payments with unapplied money appear here."
    />
  ) : (
    <EmptyState
      icon="wallet-outline"
      title="No payments yet"
      message="The money that customers pay you appears here."
      action={canManagePayments ? RECORD_ACTION : undefined}
    />
  );
}

export function PaymentList({ list, filter, onFilterChange }: PaymentListProps): ReactElement {
  const totals = useQuery(getPaymentTotalsOptions());

  function getMetrics({ unapplied, unappliedCount, appliedTotal }: PaymentTotals): SummaryMetric[] {
    return [
      {
        icon: 'wallet-outline',
        label: 'Unapplied',
        amount: unapplied,
        caption: `${unappliedCount > 0 ? formatCount(unappliedCount, 'payment') : 'Nothing'} to assign`,
        onPress: () => onFilterChange('unassigned'),
      },
      {
        icon: 'checkmark-circle-outline',
        label: 'Applied',
        amount: appliedTotal,
        caption: 'All time',
      },
    ];
  }

  return (
    <PagedListBody
      list={list}
      relatedQueries={[totals]}
      getKey={(payment) => payment.id}
      renderItem={(payment) => <PaymentRow payment={payment} />}
      header={
        <>
          <TotalsCard query={totals} getMetrics={getMetrics} />
          <FilterChips
            accessibilityLabel="Filter payments"
            options={[
              { value: 'all', label: 'All' },
              { value: 'unassigned', label: 'To assign', count: totals.data?.unappliedCount },
            ]}
            value={filter ?? 'all'}
            onChange={onFilterChange}
          />
        </>
      }
      emptyState={<EmptyPayments isFiltered={filter !== undefined} />}
      hasFloatingButton
    />
  );
}
