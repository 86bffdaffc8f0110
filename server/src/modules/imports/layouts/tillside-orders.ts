import { sumBy } from 'es-toolkit/math';
import type { OrderStatus } from '../../orders/order-status.ts';
import { type Cells, type Column, defineLayout, type RecordInput } from './layout.ts';
import {
  type LineInput,
  readLine,
  readOrderFields,
  readPaymentState,
  readRefundedAmount,
} from './order-fields.ts';
import { BUYER_COLUMNS, CURRENCY_COLUMN, readBuyer } from './shared-columns.ts';

const columns = {
  number: { headers: ['Order number', 'Order', 'Order no', 'Number'], example: 'WEB-1001' },
  createdAt: { headers: ['Date', 'Order date', 'Created at'], type: 'date', example: '2025-01-31' },
  ...BUYER_COLUMNS,
  sku: { headers: ['SKU', 'Product SKU'], example: 'DRL-18V' },
  name: {
    headers: ['Product', 'Product name', 'Item', 'Item name'],
    example: 'Cordless drill 18V',
  },
  quantity: { headers: ['Quantity', 'Qty'], type: 'number', example: '2' },
  unitPrice: { headers: ['Unit price', 'Price'], type: 'number', example: '189.00' },
  discountAmount: { headers: ['Discount', 'Discount amount'], type: 'number' },
  shippingAmount: { headers: ['Shipping', 'Shipping amount'], type: 'number', example: '9.00' },
  tax: { headers: ['Tax', 'Taxes', 'Tax amount', 'VAT'], type: 'number' },
  total: { headers: ['Total', 'Order total'], type: 'number', example: '387.00' },
  currency: CURRENCY_COLUMN,
  status: { headers: ['Status', 'Order status'], example: 'Completed' },
  paymentStatus: { headers: ['Payment status', 'Financial status'], example: 'Paid' },
  paidAmount: { headers: ['Paid amount', 'Amount paid', 'Paid'], type: 'number' },
  paidAt: { headers: ['Payment date', 'Paid at'], type: 'date' },
  paymentMethod: { headers: ['Payment method'], example: 'Card' },
  paymentReference: { headers: ['Payment reference'] },
  refundedAmount: { headers: ['Refunded amount', 'Refunded'], type: 'number' },
  billingAddress: { headers: ['Billing address'] },
  shippingAddress: { headers: ['Shipping address'] },
  notes: { headers: ['Notes', 'Note'] },
  externalId: { headers: ['Order ID', 'External ID'] },
} satisfies Record<string, Column>;

type OrderCells = Cells<keyof typeof columns>;

const STATUSES: Record<string, OrderStatus> = {
  pending: 'pending',
  processing: 'processing',
  onhold: 'on_hold',
  completed: 'completed',
  fulfilled: 'completed',
  cancelled: 'cancelled',
  canceled: 'cancelled',
};

function getLineTotal({ quantity = 0, unitPrice = 0 }: LineInput): number {
  return quantity * unitPrice;
}

function readTotal(cells: OrderCells, lines: LineInput[]): number {
  const hasLineTotals =
    lines.length > 1 &&
    cells.splitRows().every((row) => {
      const rowTotal = row.getAmount('total');
      return Boolean(rowTotal) && rowTotal === getLineTotal(readLine(row));
    });
  const computedTotal =
    sumBy(lines, getLineTotal) -
    (cells.getAmount('discountAmount') ?? 0) +
    (cells.getAmount('shippingAmount') ?? 0) +
    (cells.getAmount('tax') ?? 0);
  if (hasLineTotals && lines.some((line) => getLineTotal(line) !== computedTotal)) {
    throw cells.createError('line_total', 'total');
  }
  return cells.getAmount('total') ?? computedTotal;
}

function readPaidAmount(cells: OrderCells, total: number): number {
  const state = readPaymentState(cells);
  const paidAmount = cells.getAmount('paidAmount');
  if (paidAmount !== undefined) return paidAmount;
  if (state === 'partially_paid') throw cells.createError('required', 'paidAmount');
  return state === 'unpaid' ? 0 : total;
}

function readOrder(cells: OrderCells): RecordInput {
  const fields = readOrderFields(cells);
  const lines = cells.splitRows().map(readLine);
  const total = readTotal(cells, lines);
  const paidAmount = readPaidAmount(cells, total);
  return {
    ...fields,
    status: cells.getChoice('status', STATUSES),
    customer: readBuyer(cells),
    billingAddress: cells.getMultilineText('billingAddress'),
    shippingAddress: cells.getMultilineText('shippingAddress'),
    lines,
    total,
    paidAmount,
    refundedAmount: readRefundedAmount(cells, paidAmount),
  };
}

export const tillsideOrders = defineLayout({
  name: 'tillside',
  entityType: 'orders',
  columns,
  requiredKeys: [['number'], ['createdAt'], ['name', 'sku'], ['quantity'], ['unitPrice']],
  groupKey: 'number',
  createReader: () => readOrder,
});
