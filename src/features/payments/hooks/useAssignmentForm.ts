import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation, useClientId } from '@/api';
import type { AllocationProposal, ProposedInvoice } from '@/api/generated';
import { createAllocationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useDiscardConfirmation } from '@/components/layout';
import { useLedgerErrorMessages } from '@/features/ledger';
import { navigateBack } from '@/features/navigation';
import { useFormatters, type Formatters } from '@/utils';

export const ASSIGNMENT_MUTATION_KEY = ['assignPayment'];

export interface AssignmentValues {
  /** By invoice id. */
  amounts: Record<string, number | null | undefined>;
}

interface AssignmentFormState {
  control: Control<AssignmentValues>;
  assignedTotal: number;
  isSaving: boolean;
  getAmount: (invoice: ProposedInvoice) => number;
  setAmount: (invoice: ProposedInvoice, amount: number) => void;
  submitForm: () => Promise<void>;
}

function createAssignmentSchema(
  invoices: ProposedInvoice[],
  { formatMoney }: Formatters,
): z.ZodType<AssignmentValues, AssignmentValues> {
  const amountSchemas = invoices.map(({ id, amountDue }) => {
    const schema = z
      .number('Enter an amount')
      .min(0, 'Enter an amount above zero')
      .max(amountDue, `Only ${formatMoney(amountDue)} is due`);
    return [id, schema.nullish()] as const;
  });
  return z.object({ amounts: z.object(Object.fromEntries(amountSchemas)) });
}

function getProposedValues(invoices: ProposedInvoice[]): AssignmentValues {
  const entries = invoices.map(({ id, proposedAmount }) => [id, proposedAmount || null] as const);
  return { amounts: Object.fromEntries(entries) };
}

export function useAssignmentForm({ payment, invoices }: AllocationProposal): AssignmentFormState {
  const formatters = useFormatters();
  const { clientId } = useClientId();
  const { control, formState, handleSubmit, reset, setValue } = useForm<AssignmentValues>({
    mode: 'onChange',
    resolver: zodResolver(createAssignmentSchema(invoices, formatters)),
    defaultValues: getProposedValues(invoices),
  });
  // A proposal's amounts depend on each other, so a refetched one is never merged with edits.
  const applyProposal = useEffectEvent((proposedInvoices: ProposedInvoice[]) => {
    if (!formState.isDirty) reset(getProposedValues(proposedInvoices));
  });
  useEffect(() => applyProposal(invoices), [invoices]);

  const amounts = useWatch({ control, name: 'amounts' });
  const { leaveWithoutConfirmation } = useDiscardConfirmation(formState.isDirty);

  const assignment = useApiMutation(
    { ...createAllocationMutation(), mutationKey: ASSIGNMENT_MUTATION_KEY },
    {
      errorMessages: useLedgerErrorMessages(),
      successMessage: 'Payment assigned',
      onSuccess: () => leaveWithoutConfirmation(navigateBack),
    },
  );

  const getAmount = (invoice: ProposedInvoice): number => amounts[invoice.id] || 0;
  const allocations = invoices
    .map((invoice) => ({ invoiceId: invoice.id, amount: getAmount(invoice) }))
    .filter(({ amount }) => amount > 0);

  return {
    control,
    assignedTotal: allocations.reduce((sum, { amount }) => sum + amount, 0),
    isSaving: assignment.isPending,
    getAmount,
    setAmount: ({ id }, amount) =>
      setValue(`amounts.${id}`, amount || null, { shouldDirty: true, shouldValidate: true }),
    submitForm: handleSubmit(() =>
      assignment.mutate({ body: { id: clientId, paymentId: payment.id, allocations } }),
    ),
  };
}
