import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getInvoiceOptions, getReceivableOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePermissions } from '@/features/auth';
import type { PaymentEditorParams } from '@/features/ledger';
import { EditorScreen, ForbiddenState, QueryContent } from '@/features/navigation';

import { PaymentForm } from '../components/PaymentForm';

function InvoicePaymentForm({ invoiceId }: { invoiceId: string }): ReactElement {
  const query = useQuery(getInvoiceOptions({ path: { id: invoiceId } }));
  return (
    <QueryContent query={query} recordName="invoice">
      {(invoice) => <PaymentForm customer={invoice.customer} invoice={invoice} />}
    </QueryContent>
  );
}

function CustomerPaymentForm({ customerId }: { customerId: string }): ReactElement {
  const query = useQuery(getReceivableOptions({ path: { customerId } }));
  return (
    <QueryContent query={query} recordName="customer">
      {({ customer }) => <PaymentForm customer={customer} />}
    </QueryContent>
  );
}

function RecordPaymentContent(): ReactElement {
  const { customerId, invoiceId } = useLocalSearchParams<PaymentEditorParams>();
  if (!usePermissions().canManagePayments) return <ForbiddenState />;
  if (invoiceId) return <InvoicePaymentForm invoiceId={invoiceId} />;
  return customerId ? <CustomerPaymentForm customerId={customerId} /> : <PaymentForm />;
}

export function RecordPaymentScreen(): ReactElement {
  return (
    <EditorScreen title="Record payment">
      <RecordPaymentContent />
    </EditorScreen>
  );
}
