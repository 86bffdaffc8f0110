import type { Invoice } from './tables.ts';

export const PAYMENT_STATUSES = ['unpaid', 'paid', 'partially_paid', 'failed'] as const;
export const DISPLAYED_PAYMENT_STATUSES = [
  ...PAYMENT_STATUSES,
  'cancelled',
  'refunded',
  'written_off',
] as const;
export const INVOICE_STATUSES = ['open', 'partially_paid', 'paid', 'void'] as const;

type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
type DisplayedPaymentStatus = (typeof DISPLAYED_PAYMENT_STATUSES)[number];

export type InvoiceBalance = Pick<
  Invoice,
  | 'total'
  | 'appliedTotal'
  | 'refundedTotal'
  | 'writtenOffTotal'
  | 'amountDue'
  | 'paymentFailed'
  | 'voidedAt'
>;

/** The sum of an invoice's credit notes. */
export function getCreditedTotal(invoice: InvoiceBalance): number {
  return invoice.refundedTotal + invoice.writtenOffTotal;
}

export function computeAmountDue(invoice: InvoiceBalance): number {
  return invoice.voidedAt ? 0 : invoice.total - getCreditedTotal(invoice) - invoice.appliedTotal;
}

export function getInvoiceStatus(invoice: InvoiceBalance): InvoiceStatus {
  if (invoice.voidedAt) return 'void';
  if (invoice.amountDue === 0) return 'paid';
  return invoice.appliedTotal > 0 ? 'partially_paid' : 'open';
}

export function getPaymentStatus(invoice: InvoiceBalance): PaymentStatus {
  if (invoice.amountDue === 0) return 'paid';
  if (invoice.paymentFailed) return 'failed';
  return invoice.appliedTotal > 0 ? 'partially_paid' : 'unpaid';
}

/** Like `getPaymentStatus`, but says why nothing is due when the reason is not a payment. */
export function getDisplayedPaymentStatus(invoice: InvoiceBalance): DisplayedPaymentStatus {
  if (invoice.voidedAt) return 'cancelled';
  if (invoice.total > 0 && getCreditedTotal(invoice) === invoice.total) {
    return invoice.refundedTotal >= invoice.writtenOffTotal ? 'refunded' : 'written_off';
  }
  return getPaymentStatus(invoice);
}
