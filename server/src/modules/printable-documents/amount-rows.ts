import { getCreditedTotal, type InvoiceBalance } from '../invoices/invoice-balance.ts';
import type { DocumentContent } from './document-fields.ts';

const taxRateFormat = new Intl.NumberFormat('en', { style: 'percent', maximumFractionDigits: 4 });

export interface AmountRow {
  label: string;
  amount: number;
}

export interface TotalBreakdown {
  /** They add up to the total. */
  chargeRows: AmountRow[];
  /** Tax that is part of the prices, and therefore not a row. */
  includedTax: number;
}

/** An external order keeps the totals that were sent, which may include tax or other charges. */
export function breakDownTotal(content: DocumentContent): TotalBreakdown {
  const { subtotal, discountAmount, shippingAmount, taxRatePpm, tax, total } = content;
  const remainder = total - (subtotal - discountAmount + shippingAmount);
  const addedTax = remainder === 0 ? 0 : tax;
  const taxLabel = taxRatePpm > 0 ? `Tax ${taxRateFormat.format(taxRatePpm / 1e6)}` : 'Tax';
  const optionalRows = omitZeroRows([
    { label: 'Discount', amount: -discountAmount },
    { label: 'Shipping', amount: shippingAmount },
    { label: taxLabel, amount: addedTax },
    { label: 'Adjustment', amount: remainder - addedTax },
  ]);
  return {
    chargeRows: [{ label: 'Subtotal', amount: subtotal }, ...optionalRows],
    includedTax: tax - addedTax,
  };
}

/** Returns the rows that lead from an invoice's total to its amount due. */
export function listSettlementRows(invoice: InvoiceBalance): AmountRow[] {
  if (invoice.voidedAt) return [{ label: 'Order cancelled', amount: -invoice.total }];
  return omitZeroRows([
    { label: 'Credits', amount: -getCreditedTotal(invoice) },
    // `appliedTotal` is net of refunds, whereas the customer's bank shows both movements.
    { label: 'Payments', amount: -(invoice.appliedTotal + invoice.refundedTotal) },
    { label: 'Refunds', amount: invoice.refundedTotal },
  ]);
}

export function omitZeroRows(rows: AmountRow[]): AmountRow[] {
  return rows.filter(({ amount }) => amount !== 0);
}
