import type { Order } from '@/api/generated';
import { formatPercent } from '@/utils';

const PPM_DENOMINATOR = 1_000_000;

/** An amount is null while its field is empty, and NaN while its text is not an amount. */
export interface TotalsInput {
  lines: { quantity: number; unitPrice: number | null }[];
  discountAmount: number | null;
  shippingAmount: number | null;
}

export type Totals = Pick<Order, 'subtotal' | 'tax' | 'total'>;

export function computeLineTotal({ quantity, unitPrice }: TotalsInput['lines'][number]): number {
  return quantity * (unitPrice || 0);
}

export function computeSubtotal(lines: TotalsInput['lines']): number {
  return lines.reduce((sum, line) => sum + computeLineTotal(line), 0);
}

/** The server's formula, repeated here for offline use. totals-cases.json tests both. */
export function computeTotals(input: TotalsInput, taxRatePpm: number): Totals {
  const subtotal = computeSubtotal(input.lines);
  // The form rejects a discount above the subtotal; until then the total stays non-negative.
  const taxableAmount = Math.max(0, subtotal - (input.discountAmount || 0));
  const tax = computeTax(taxableAmount, taxRatePpm);
  return { subtotal, tax, total: taxableAmount + (input.shippingAmount || 0) + tax };
}

/** Rounds half up. The product can exceed 2^53, hence BigInt. */
function computeTax(taxableAmount: number, taxRatePpm: number): number {
  const scaledTax = BigInt(taxableAmount) * BigInt(taxRatePpm);
  return Number((scaledTax + BigInt(PPM_DENOMINATOR / 2)) / BigInt(PPM_DENOMINATOR));
}

/** Returns "Tax 8.875%". An external order has a tax amount but no rate. */
export function formatTaxLabel(taxRatePpm: number): string {
  return taxRatePpm === 0 ? 'Tax' : `Tax ${formatPercent(taxRatePpm / PPM_DENOMINATOR, 4)}`;
}
