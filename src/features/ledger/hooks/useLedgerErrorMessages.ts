import type { ErrorMessages } from '@/api';
import { useFormatters } from '@/utils';

export function describeUnappliedLimit(formattedAmount: string): string {
  return `Only ${formattedAmount} of this payment is unapplied.`;
}

export function useLedgerErrorMessages(): ErrorMessages {
  const { formatMoney } = useFormatters();
  return {
    exceeds_unapplied: ({ unapplied }) => describeUnappliedLimit(formatMoney(Number(unapplied))),
    exceeds_amount_due: ({ amountDue, invoiceNumber }) =>
      `Only ${formatMoney(Number(amountDue))} is due on ${invoiceNumber}.`,
    exceeds_applied: ({ appliedTotal }) =>
      `Only ${formatMoney(Number(appliedTotal))} is paid on this order.`,
    invoice_void: ({ invoiceNumber }) => `${invoiceNumber} is void: its order was cancelled.`,
    payment_voided: 'This payment was voided.',
    payment_refunded: "Part of this payment was refunded, so it can't be voided.",
    customer_mismatch: 'The payment and the invoice must belong to the same customer or company.',
  };
}
