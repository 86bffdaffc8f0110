import type { Quote } from '@/api/generated';
import { formatTaxLabel } from '@/features/sales-documents';
import type { Formatters } from '@/utils';

/** Returns a quote as plain text for its customer, and therefore without the internal note. */
export function formatQuoteText(
  quote: Quote,
  storeName: string,
  { formatFullDate, formatMoney }: Formatters,
): string {
  const heading = [`Quote ${quote.number} from ${storeName}`, `For ${quote.customerName}`];
  const lines = quote.lines.map(
    ({ productName, quantity, unitPrice, lineTotal }) =>
      `${productName}: ${quantity} × ${formatMoney(unitPrice)} = ${formatMoney(lineTotal)}`,
  );
  const totals = [
    `Subtotal: ${formatMoney(quote.subtotal)}`,
    quote.discountAmount > 0 && `Discount: ${formatMoney(-quote.discountAmount)}`,
    quote.shippingAmount > 0 && `Shipping: ${formatMoney(quote.shippingAmount)}`,
    quote.tax > 0 && `${formatTaxLabel(quote.taxRatePpm)}: ${formatMoney(quote.tax)}`,
    `Total: ${formatMoney(quote.total)}`,
  ].filter(Boolean);
  const validity = [`Valid through ${formatFullDate(quote.expiresAt)}`];
  return [heading, lines, totals, validity].map((paragraph) => paragraph.join('\n')).join('\n\n');
}
