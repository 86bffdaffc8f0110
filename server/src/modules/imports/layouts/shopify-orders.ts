import { sumBy } from 'es-toolkit/math';
import type { OrderStatus } from '../../orders/order-status.ts';
import {
  type Cells,
  type Column,
  defineLayout,
  normalizeKeyword,
  type RecordInput,
} from './layout.ts';
import {
  type LineInput,
  readLine,
  readOrderFields,
  readPaymentState,
  readRefundedAmount,
} from './order-fields.ts';
import { CURRENCY_COLUMN } from './shared-columns.ts';
import { readAddress } from './shopify-address.ts';

const columns = {
  number: { headers: ['Name'] },
  externalId: { headers: ['Id'] },
  createdAt: { headers: ['Created at'], type: 'date' },
  cancelledAt: { headers: ['Cancelled at'], type: 'date' },
  fulfillmentStatus: { headers: ['Fulfillment Status'] },
  email: { headers: ['Email'] },
  phone: { headers: ['Phone'] },
  sku: { headers: ['Lineitem sku'] },
  name: { headers: ['Lineitem name'] },
  quantity: { headers: ['Lineitem quantity'], type: 'number' },
  unitPrice: { headers: ['Lineitem price'], type: 'number' },
  lineDiscount: { headers: ['Lineitem discount'], type: 'number' },
  currency: CURRENCY_COLUMN,
  discountedSubtotal: { headers: ['Subtotal'], type: 'number' },
  discountAmount: { headers: ['Discount Amount'], type: 'number' },
  shippingAmount: { headers: ['Shipping'], type: 'number' },
  tax: { headers: ['Taxes'], type: 'number' },
  total: { headers: ['Total'], type: 'number' },
  paymentStatus: { headers: ['Financial Status'] },
  outstandingAmount: { headers: ['Outstanding Balance'], type: 'number' },
  paidAt: { headers: ['Paid at'], type: 'date' },
  paymentMethod: { headers: ['Payment Method'] },
  paymentReference: { headers: ['Payment Reference'] },
  refundedAmount: { headers: ['Refunded Amount'], type: 'number' },
  notes: { headers: ['Notes'] },
  billingName: { headers: ['Billing Name'] },
  billingPhone: { headers: ['Billing Phone'] },
  billingAddress1: { headers: ['Billing Address1'] },
  billingAddress2: { headers: ['Billing Address2'] },
  billingCity: { headers: ['Billing City'] },
  billingProvince: { headers: ['Billing Province'] },
  billingZip: { headers: ['Billing Zip'] },
  billingCountry: { headers: ['Billing Country'] },
  shippingName: { headers: ['Shipping Name'] },
  shippingAddress1: { headers: ['Shipping Address1'] },
  shippingAddress2: { headers: ['Shipping Address2'] },
  shippingCity: { headers: ['Shipping City'] },
  shippingProvince: { headers: ['Shipping Province'] },
  shippingZip: { headers: ['Shipping Zip'] },
  shippingCountry: { headers: ['Shipping Country'] },
} satisfies Record<string, Column>;

type OrderCells = Cells<keyof typeof columns>;

/** Adds the line discounts when Subtotal proves that Discount Amount does not include them. */
function readDiscountAmount(cells: OrderCells, lines: LineInput[]): number {
  const orderDiscount = cells.getAmount('discountAmount') ?? 0;
  const lineDiscount = sumBy(cells.splitRows(), (row) => row.getAmount('lineDiscount') ?? 0);
  if (lineDiscount === 0) return orderDiscount;

  const subtotal = sumBy(lines, ({ quantity = 0, unitPrice = 0 }) => quantity * unitPrice);
  const combinedDiscount = orderDiscount + lineDiscount;
  const isSeparate = cells.getAmount('discountedSubtotal') === subtotal - combinedDiscount;
  return isSeparate ? combinedDiscount : orderDiscount;
}

/**
 * The status `refunded` means that every payment was returned. For an order that is cancelled or has
 * an outstanding balance, that may be a deposit instead of `total`.
 */
function readPaidAmountBeforeRefund(cells: OrderCells, total: number): number {
  const isSettled =
    !cells.getInstant('cancelledAt') && (cells.getAmount('outstandingAmount') ?? 0) <= 0;
  return isSettled ? total : (cells.getAmount('refundedAmount') ?? total);
}

/** The financial status decides: a paid order can have a rounding rest as its outstanding balance. */
function readPaidAmount(cells: OrderCells, total: number): number {
  const state = readPaymentState(cells);
  if (state === 'refunded') return readPaidAmountBeforeRefund(cells, total);
  if (state !== 'partially_paid') return state === 'unpaid' ? 0 : total;
  const outstandingAmount = cells.getAmount('outstandingAmount');
  if (outstandingAmount === undefined) throw cells.createError('required', 'outstandingAmount');
  if (outstandingAmount > total) throw cells.createError('out_of_range', 'outstandingAmount');
  return total - outstandingAmount;
}

function readStatus(cells: OrderCells, paidAmount: number): OrderStatus {
  if (cells.getInstant('cancelledAt')) return 'cancelled';
  const fulfillmentStatus = normalizeKeyword(cells.getText('fulfillmentStatus') ?? '');
  if (fulfillmentStatus === 'fulfilled' || readPaymentState(cells) === 'refunded')
    return 'completed';
  if (fulfillmentStatus === 'onhold') return 'on_hold';
  return paidAmount > 0 || fulfillmentStatus === 'partial' ? 'processing' : 'pending';
}

function readOrder(cells: OrderCells): RecordInput {
  const rows = cells.splitRows();
  // Only the first row of an order has its total, so a second one begins a copy of the order.
  const [, repeatedRow] = rows.filter((row) => row.getText('total'));
  if (repeatedRow) throw repeatedRow.createError('duplicate', 'number');

  const fields = readOrderFields(cells);
  const total = cells.getAmount('total');
  if (total === undefined) throw cells.createError('required', 'total');
  const paidAmount = readPaidAmount(cells, total);
  const lines = rows.map(readLine);
  return {
    ...fields,
    status: readStatus(cells, paidAmount),
    customer: {
      name: cells.getText('billingName') ?? cells.getText('shippingName'),
      email: cells.getText('email'),
      phone: cells.getIdentifier('phone') ?? cells.getIdentifier('billingPhone'),
    },
    billingAddress: readAddress(cells, 'billing'),
    shippingAddress: readAddress(cells, 'shipping'),
    lines,
    discountAmount: readDiscountAmount(cells, lines),
    total,
    paidAmount,
    refundedAmount: readRefundedAmount(cells, paidAmount),
  };
}

/** Shopify's Subtotal is after the discount, so the subtotal is the sum of the lines instead. */
export const shopifyOrders = defineLayout({
  name: 'shopify',
  entityType: 'orders',
  columns,
  requiredKeys: [
    ['number'],
    ['createdAt'],
    ['paymentStatus'],
    ['total'],
    ['name'],
    ['quantity'],
    ['unitPrice'],
  ],
  groupKey: 'number',
  createReader: () => readOrder,
});
