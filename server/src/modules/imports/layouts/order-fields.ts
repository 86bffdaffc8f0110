import type { Cells, RecordInput } from './layout.ts';

const PAYMENT_STATES = {
  paid: 'paid',
  partiallypaid: 'partially_paid',
  refunded: 'refunded',
  partiallyrefunded: 'partially_refunded',
  unpaid: 'unpaid',
  pending: 'unpaid',
  authorized: 'unpaid',
  due: 'unpaid',
  overdue: 'unpaid',
  expired: 'unpaid',
  failed: 'unpaid',
  voided: 'unpaid',
} as const;

type OrderKey =
  | 'externalId'
  | 'number'
  | 'createdAt'
  | 'discountAmount'
  | 'shippingAmount'
  | 'tax'
  | 'paidAt'
  | 'paymentMethod'
  | 'paymentReference'
  | 'notes';

export interface LineInput {
  sku: string | undefined;
  name: string | undefined;
  quantity: number | undefined;
  unitPrice: number | undefined;
}

/** Reads the fields that all order layouts hold in the same form. */
export function readOrderFields(cells: Cells<OrderKey>): RecordInput {
  const number = cells.getIdentifier('number');
  if (!number) throw cells.createError('required', 'number');
  return {
    externalId: cells.getIdentifier('externalId') ?? number,
    number,
    createdAt: cells.getInstant('createdAt'),
    currency: cells.getCurrency(),
    discountAmount: cells.getAmount('discountAmount'),
    shippingAmount: cells.getAmount('shippingAmount'),
    tax: cells.getAmount('tax'),
    paidAt: cells.getInstant('paidAt'),
    paymentMethod: cells.getText('paymentMethod'),
    paymentReference: cells.getIdentifier('paymentReference'),
    notes: cells.getMultilineText('notes'),
  };
}

export function readLine(cells: Cells<keyof LineInput>): LineInput {
  const sku = cells.getIdentifier('sku');
  return {
    sku,
    name: cells.getText('name') ?? sku,
    quantity: cells.getInteger('quantity'),
    unitPrice: cells.getAmount('unitPrice'),
  };
}

export function readPaymentState(
  cells: Cells<'paymentStatus'>,
): (typeof PAYMENT_STATES)[keyof typeof PAYMENT_STATES] {
  return cells.getChoice('paymentStatus', PAYMENT_STATES) ?? 'unpaid';
}

export function readRefundedAmount(
  cells: Cells<'paymentStatus' | 'refundedAmount'>,
  paidAmount: number,
): number {
  const refundedAmount = cells.getAmount('refundedAmount');
  if (refundedAmount !== undefined) return refundedAmount;
  const state = readPaymentState(cells);
  if (state === 'partially_refunded') throw cells.createError('required', 'refundedAmount');
  return state === 'refunded' ? paidAmount : 0;
}
