import { ApiError } from '../../http/api-error.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { Payment } from '../payments/tables.ts';

export function assertWithinUnapplied({ id, voidedAt, unapplied }: Payment, amount: number): void {
  if (voidedAt) throw new ApiError('payment_voided', `payment with id=${id} is voided`);
  if (amount > unapplied) {
    throw new ApiError('exceeds_unapplied', `amount=${amount} exceeds unapplied=${unapplied}`, {
      details: { unapplied },
    });
  }
}

export function assertWithinAmountDue(invoice: Invoice, amount: number): void {
  const { amountDue, number: invoiceNumber } = invoice;
  assertNotVoid(invoice);
  if (amount > amountDue) {
    throw new ApiError('exceeds_amount_due', `amount=${amount} exceeds amountDue=${amountDue}`, {
      details: { amountDue, invoiceNumber },
    });
  }
}

export function assertNotVoid({ id, voidedAt, number: invoiceNumber }: Invoice): void {
  if (voidedAt) {
    throw new ApiError('invoice_void', `invoice with id=${id} is void`, {
      details: { invoiceNumber },
    });
  }
}
