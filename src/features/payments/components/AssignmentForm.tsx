import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import type { AllocationProposal, ProposedInvoice } from '@/api/generated';
import { ActionBar, FormBody } from '@/components/layout';
import { Button, Card, MetadataText, Notice, SectionHeader } from '@/components/ui';
import { describeUnappliedLimit } from '@/features/ledger';
import { useFormatters } from '@/utils';

import { useAssignmentForm } from '../hooks/useAssignmentForm';
import { AssignedPaymentCard } from './AssignedPaymentCard';
import { AssignmentRow } from './AssignmentRow';

const STRATEGY_MESSAGES: Record<AllocationProposal['strategy'], string> = {
  exact_match: 'The first invoice matches this amount exactly.',
  oldest_first: 'Filled in oldest first. Change any amount.',
};

export function AssignmentForm({ proposal }: { proposal: AllocationProposal }): ReactElement {
  const { payment, invoices, strategy, hasMoreInvoices } = proposal;
  const { control, assignedTotal, isSaving, getAmount, setAmount, submitForm } =
    useAssignmentForm(proposal);
  const remainder = payment.unapplied - assignedTotal;
  const isEmpty = assignedTotal === 0;

  function toggleInvoice(invoice: ProposedInvoice): void {
    // With no remainder the invoice is still checked; the action bar then shows the excess.
    const availableAmount = remainder > 0 ? remainder : payment.unapplied;
    setAmount(invoice, getAmount(invoice) > 0 ? 0 : Math.min(invoice.amountDue, availableAmount));
  }

  function toggleProposal(): void {
    for (const invoice of invoices) setAmount(invoice, isEmpty ? invoice.proposedAmount : 0);
  }

  return (
    <FormBody
      footer={
        <AssignmentBar
          unapplied={payment.unapplied}
          assignedTotal={assignedTotal}
          isSaving={isSaving}
          onSubmit={submitForm}
        />
      }
    >
      <AssignedPaymentCard payment={payment} />
      <Notice message={STRATEGY_MESSAGES[strategy]} />
      <SectionHeader
        title="Open invoices"
        action={{ label: isEmpty ? 'Fill in' : 'Clear', onPress: toggleProposal }}
      />
      <Card>
        {invoices.map((invoice) => (
          <AssignmentRow
            key={invoice.id}
            control={control}
            invoice={invoice}
            amount={getAmount(invoice)}
            showsCustomer={invoice.customerId !== payment.customerId}
            onToggle={() => toggleInvoice(invoice)}
          />
        ))}
      </Card>
      {hasMoreInvoices && (
        <MetadataText>
          These are the oldest invoices. To pay a newer one, open it and assign the payment there.
        </MetadataText>
      )}
    </FormBody>
  );
}

interface AssignmentBarProps {
  unapplied: number;
  assignedTotal: number;
  isSaving: boolean;
  onSubmit: () => unknown;
}

function AssignmentBar({
  unapplied,
  assignedTotal,
  isSaving,
  onSubmit,
}: AssignmentBarProps): ReactElement {
  const { formatMoney } = useFormatters();
  const offlineReason = useOfflineReason('assign payments');
  const remainder = unapplied - assignedTotal;
  const disabledReason =
    remainder < 0 ? describeUnappliedLimit(formatMoney(unapplied)) : offlineReason;

  return (
    <ActionBar
      disabledReason={disabledReason}
      total={
        remainder < 0
          ? { label: 'Over by', amount: -remainder, tone: 'danger' }
          : { label: 'Left unapplied', amount: remainder }
      }
    >
      <Button
        label={assignedTotal > 0 ? `Assign ${formatMoney(assignedTotal)}` : 'Choose invoices'}
        loading={isSaving}
        disabled={assignedTotal === 0 || disabledReason !== undefined}
        onPress={onSubmit}
      />
    </ActionBar>
  );
}
