import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PagedList } from '@/api';
import type { InvoiceFilter, InvoiceSummary, ReceivableTotals } from '@/api/generated';
import { getReceivableTotalsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState, FilterChips, type SummaryMetric } from '@/components/ui';
import { TotalsCard } from '@/features/ledger';
import { PagedListBody } from '@/features/navigation';

import { EMPTY_FILTER_TEXTS } from '../invoiceFilters';
import { describeLateness } from '../invoiceStatuses';
import { InvoiceRow } from './InvoiceRow';

interface InvoiceListProps {
  list: PagedList<InvoiceSummary>;
  filter: InvoiceFilter | undefined;
  onFilterChange: (filter: InvoiceFilter | 'all') => void;
}

function EmptyInvoices({ filter }: Pick<InvoiceListProps, 'filter'>): ReactElement {
  return filter ? (
    <EmptyState icon="reader-outline" {...EMPTY_FILTER_TEXTS[filter]} />
  ) : (
    <EmptyState
      icon="reader-outline"
      title="No invoices yet"
      message="Each new order gets an invoice."
      action={{ label: 'New order', icon: 'add', onPress: () => router.push('/orders/new') }}
    />
  );
}

export function InvoiceList({ list, filter, onFilterChange }: InvoiceListProps): ReactElement {
  const totals = useQuery(getReceivableTotalsOptions());

  function getMetrics({
    amountDue,
    overdueAmount,
    daysOverdue,
  }: ReceivableTotals): SummaryMetric[] {
    return [
      {
        icon: 'time-outline',
        label: 'Outstanding',
        amount: amountDue,
        caption: 'See who owes what ›',
        onPress: () => router.push('/receivables'),
      },
      {
        icon: 'alert-circle-outline',
        label: 'Overdue',
        amount: overdueAmount,
        caption: daysOverdue > 0 ? `Up to ${describeLateness(daysOverdue)}` : 'Nothing is late',
        onPress: () => onFilterChange('overdue'),
      },
    ];
  }

  return (
    <PagedListBody
      list={list}
      relatedQueries={[totals]}
      getKey={(invoice) => invoice.id}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      header={
        <>
          <TotalsCard query={totals} getMetrics={getMetrics} />
          <FilterChips
            accessibilityLabel="Filter invoices"
            options={[
              { value: 'all', label: 'All' },
              { value: 'open', label: 'Open', count: totals.data?.openCount },
              { value: 'overdue', label: 'Overdue', count: totals.data?.overdueCount },
              { value: 'paid', label: 'Paid' },
            ]}
            value={filter ?? 'all'}
            onChange={onFilterChange}
          />
        </>
      }
      emptyState={<EmptyInvoices filter={filter} />}
      hasFloatingButton
    />
  );
}
