import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePagedList } from '@/api';
import {
  listInvoicesInfiniteOptions,
  listPaymentsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { Toolbar } from '@/components/layout';
import { FloatingButton, SegmentedControl } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { InvoiceList, parseInvoiceFilter } from '@/features/invoices';
import { openPaymentEditor } from '@/features/ledger';
import { TabScreen } from '@/features/navigation';

import { PaymentList } from '../components/PaymentList';

const VIEW_OPTIONS = [
  { value: 'payments', label: 'Payments' },
  { value: 'invoices', label: 'Invoices' },
] as const;

function changeFilter(filter: string): void {
  router.setParams({ filter });
}

export function PaymentsScreen(): ReactElement {
  const params = useLocalSearchParams<{ view?: string; filter?: string }>();
  const { canManagePayments } = usePermissions();
  const paymentFilter = params.filter === 'unassigned' ? params.filter : undefined;
  const invoiceFilter = parseInvoiceFilter(params.filter);
  const view = params.view === 'invoices' && !paymentFilter ? 'invoices' : 'payments';

  const payments = usePagedList(listPaymentsInfiniteOptions({ query: { filter: paymentFilter } }), {
    enabled: view === 'payments',
  });
  const invoices = usePagedList(listInvoicesInfiniteOptions({ query: { filter: invoiceFilter } }), {
    enabled: view === 'invoices',
  });

  return (
    <TabScreen title="Payments" query={view === 'payments' ? payments : invoices}>
      <Toolbar>
        <SegmentedControl
          options={VIEW_OPTIONS}
          value={view}
          onChange={(nextView) => router.setParams({ view: nextView, filter: 'all' })}
        />
      </Toolbar>
      {/* The keys make each filter's list start at its top. */}
      {view === 'payments' ? (
        <PaymentList
          key={paymentFilter}
          list={payments}
          filter={paymentFilter}
          onFilterChange={changeFilter}
        />
      ) : (
        <InvoiceList
          key={invoiceFilter}
          list={invoices}
          filter={invoiceFilter}
          onFilterChange={changeFilter}
        />
      )}
      {canManagePayments && (
        <FloatingButton accessibilityLabel="Record payment" onPress={() => openPaymentEditor()} />
      )}
    </TabScreen>
  );
}
