import { router } from 'expo-router';

export type PaymentEditorParams = { customerId?: string; invoiceId?: string };

export function openPayment(paymentId: string): void {
  router.push(`/payments/${paymentId}`);
}

export function openAssignment(paymentId: string): void {
  router.push(`/payments/${paymentId}/assign`);
}

export function openInvoice(invoiceId: string): void {
  router.push(`/invoices/${invoiceId}`);
}

export function openPaymentEditor(params: PaymentEditorParams = {}): void {
  router.push({ pathname: '/payments/new', params });
}
