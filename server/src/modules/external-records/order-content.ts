import { sumBy } from 'es-toolkit/math';
import { createInputError } from '../../http/api-error.ts';
import { MAX_AMOUNT } from '../../http/fields.ts';
import type { Order, OrderLine } from '../orders/tables.ts';
import { normalizeSku } from '../products/derive-product-columns.ts';
import type { Product } from '../products/tables.ts';
import type { DocumentTotals } from '../sales-documents/totals.ts';
import type { ExternalOrder } from './schemas.ts';

export type LineContent = Omit<OrderLine, 'storeId' | 'id' | 'orderId' | 'stockQuantity'>;

/** What a delivery replaces, apart from the buyer and the status. */
export interface OrderContent {
  fields: DocumentTotals &
    Pick<Order, 'number' | 'createdAt' | 'billingAddress' | 'shippingAddress' | 'notes'>;
  lines: LineContent[];
}

/** Keeps the totals as they were sent: prices may include tax, and fees may have no line. */
export function buildOrderContent(
  record: ExternalOrder,
  productsBySku: Map<string, Product>,
): OrderContent {
  const lines = record.lines.map(({ sku, name, quantity, unitPrice }, position) => ({
    position,
    productId: productsBySku.get(normalizeSku(sku ?? ''))?.id ?? null,
    productName: name,
    sku: sku ?? '',
    quantity,
    unitPrice,
    lineTotal: quantity * unitPrice,
  }));
  const linesTotal = sumBy(lines, (line) => line.lineTotal);
  if (linesTotal > MAX_AMOUNT)
    throw createInputError({ lines: `must add up to at most ${MAX_AMOUNT}` });

  const { number, createdAt, discountAmount, shippingAmount, tax, total } = record;
  const fields = {
    number,
    createdAt,
    billingAddress: record.billingAddress || null,
    shippingAddress: record.shippingAddress || null,
    notes: record.notes ?? '',
    itemCount: sumBy(lines, (line) => line.quantity),
    subtotal: record.subtotal ?? linesTotal,
    discountAmount,
    shippingAmount,
    // The rate is unknown, and can differ between lines.
    taxRatePpm: 0,
    tax,
    total,
  };
  return { fields, lines };
}
