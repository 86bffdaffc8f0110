import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { toApiError, useApiMutation, useClientId } from '@/api';
import type { CustomerContact, Invoice, Payment, Receivable } from '@/api/generated';
import {
  createPaymentMutation,
  getReceivableOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useDiscardConfirmation } from '@/components/layout';
import type { ConfirmOptions } from '@/components/ui';
import { PAYMENT_METHODS, useLedgerErrorMessages } from '@/features/ledger';
import { navigateBack } from '@/features/navigation';
import { useFormatters } from '@/utils';

import { createPaymentFormSchema, type PaymentValues } from '../paymentFormSchema';

// The usual text says that nothing was saved, after which the payment would be entered twice.
const UNCONFIRMED_PAYMENT_WARNING: ConfirmOptions = {
  title: 'Leave this payment?',
  message: 'It may already be recorded. Check your payments before you enter it again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export interface PaymentTarget {
  customer?: CustomerContact;
  /** The payment is applied to it at once. */
  invoice?: Invoice;
}

interface PaymentFormState {
  form: UseFormReturn<PaymentValues>;
  /** What the chosen customer owes. It is not loaded when the target is an invoice. */
  receivable: Receivable | undefined;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

function usePrefilledForm({ customer, invoice }: PaymentTarget): UseFormReturn<PaymentValues> {
  const formatters = useFormatters();
  const amountDue = invoice?.amountDue;
  const form = useForm<PaymentValues>({
    resolver: zodResolver(createPaymentFormSchema(formatters)),
    defaultValues: {
      customerId: customer?.id ?? '',
      customerName: customer?.name ?? '',
      amount: amountDue,
      receivedAt: formatters.getToday(),
      method: PAYMENT_METHODS[0].name,
      reference: '',
    },
  });

  // A cached invoice may be out of date. After a submission the amount stays, so a retry is identical.
  const { dirtyFields, submitCount } = form.formState;
  const followsInvoice = !dirtyFields.amount && submitCount === 0;
  useEffect(() => {
    if (followsInvoice && amountDue !== undefined)
      form.resetField('amount', { defaultValue: amountDue });
  }, [form, followsInvoice, amountDue]);

  return form;
}

/** A 4xx response means that the request stored nothing. */
function isRejection(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== null && status < 500;
}

export function usePaymentForm(target: PaymentTarget): PaymentFormState {
  const invoiceId = target.invoice?.id;
  const { formatMoney, getToday, toNoonInstant } = useFormatters();
  const { clientId } = useClientId();
  const form = usePrefilledForm(target);
  const [mayBeRecorded, setMayBeRecorded] = useState(false);
  const { leaveWithoutConfirmation } = useDiscardConfirmation(
    form.formState.isDirty || mayBeRecorded,
    mayBeRecorded ? UNCONFIRMED_PAYMENT_WARNING : undefined,
  );

  const customerId = useWatch({ control: form.control, name: 'customerId' });
  const { data: receivable } = useQuery({
    ...getReceivableOptions({ path: { customerId } }),
    enabled: customerId !== '' && !invoiceId,
  });

  function leaveEditor({ id }: Payment): void {
    if (invoiceId) navigateBack();
    else router.replace(receivable?.openCount === 0 ? `/payments/${id}` : `/payments/${id}/assign`);
  }

  const creation = useApiMutation(createPaymentMutation(), {
    form,
    errorMessages: useLedgerErrorMessages(),
    successMessage: ({ unapplied }) =>
      invoiceId && unapplied > 0
        ? `Payment recorded, with ${formatMoney(unapplied)} unapplied`
        : 'Payment recorded',
    onSuccess: (payment) => leaveWithoutConfirmation(() => leaveEditor(payment)),
  });

  const submitForm = form.handleSubmit(({ amount, method, reference, receivedAt }) => {
    const body = {
      id: clientId,
      customerId,
      invoiceId,
      amount,
      method,
      reference: reference || undefined,
      receivedAt: receivedAt === getToday() ? undefined : toNoonInstant(receivedAt),
    };
    const hasUnconfirmedAttempt = mayBeRecorded;
    setMayBeRecorded(true);
    creation.mutate(
      { body },
      { onError: (error) => setMayBeRecorded(hasUnconfirmedAttempt || !isRejection(error)) },
    );
  });

  return { form, receivable, isSaving: creation.isPending, submitForm };
}
