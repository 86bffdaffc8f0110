import type { ReactElement } from 'react';

import { useApiMutation, useClientId, useIsOnline } from '@/api';
import type { Invoice, PaymentSummary } from '@/api/generated';
import { createAllocationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Spinner, TextLink } from '@/components/ui';
import { useLedgerErrorMessages } from '@/features/ledger';
import { useFormatters } from '@/utils';

interface AssignLinkProps {
  invoice: Invoice;
  payment: PaymentSummary;
}

/** Assigns as much of the payment as the invoice can take. */
export function AssignLink({ invoice, payment }: AssignLinkProps): ReactElement {
  const { formatMoney } = useFormatters();
  // One id is enough: a success settles the invoice or exhausts the payment, which removes the row.
  const { clientId } = useClientId();
  const isOnline = useIsOnline();
  const assignment = useApiMutation(createAllocationMutation(), {
    successMessage: 'Payment assigned',
    errorMessages: useLedgerErrorMessages(),
  });
  const amount = Math.min(payment.unapplied, invoice.amountDue);
  const body = {
    id: clientId,
    paymentId: payment.id,
    allocations: [{ invoiceId: invoice.id, amount }],
  };

  if (assignment.isPending) return <Spinner />;
  return (
    <TextLink
      label="Assign"
      accessibilityLabel={`Assign ${formatMoney(amount)} to ${invoice.number}`}
      disabled={!isOnline}
      onPress={() => assignment.mutate({ body })}
    />
  );
}
