import { sumBy } from 'es-toolkit/math';

const PPM_DENOMINATOR = 1_000_000n;

interface TotalsInput {
  lines: { quantity: number; unitPrice: number }[];
  discountAmount: number;
  shippingAmount: number;
  taxRatePpm: number;
}

export interface DocumentTotals {
  itemCount: number;
  subtotal: number;
  discountAmount: number;
  shippingAmount: number;
  taxRatePpm: number;
  tax: number;
  total: number;
}

/** The app's editor has the same formula, for offline use. totals-cases.json tests both. */
export function computeTotals({
  lines,
  discountAmount,
  shippingAmount,
  taxRatePpm,
}: TotalsInput): DocumentTotals {
  const itemCount = sumBy(lines, (line) => line.quantity);
  const subtotal = sumBy(lines, (line) => line.quantity * line.unitPrice);
  const tax = computeTax(subtotal - discountAmount, taxRatePpm);
  const total = subtotal - discountAmount + shippingAmount + tax;
  return { itemCount, subtotal, discountAmount, shippingAmount, taxRatePpm, tax, total };
}

/** Rounds half up. The product can exceed 2^53, hence BigInt. */
function computeTax(taxableAmount: number, taxRatePpm: number): number {
  const scaledTax = BigInt(taxableAmount) * BigInt(taxRatePpm);
  return Number((scaledTax + PPM_DENOMINATOR / 2n) / PPM_DENOMINATOR);
}
