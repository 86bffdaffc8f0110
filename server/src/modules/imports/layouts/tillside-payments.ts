import { hashText } from '../../external-records/external-versions.ts';
import { type Cells, type Column, defineLayout, type RecordInput } from './layout.ts';
import { BUYER_COLUMNS, CURRENCY_COLUMN, readBuyer } from './shared-columns.ts';

export const DERIVED_ID_PREFIX = 'csv:';

const columns = {
  receivedAt: {
    headers: ['Date', 'Payment date', 'Received at'],
    type: 'date',
    example: '2025-01-31',
  },
  amount: { headers: ['Amount', 'Payment amount'], type: 'number', example: '387.00' },
  currency: CURRENCY_COLUMN,
  orderNumber: { headers: ['Order number', 'Order', 'Order no'], example: 'WEB-1001' },
  method: { headers: ['Method', 'Payment method'], example: 'Card' },
  reference: { headers: ['Reference', 'Payment reference'] },
  ...BUYER_COLUMNS,
  status: { headers: ['Status', 'Payment status'] },
  orderExternalId: { headers: ['Order ID'] },
  externalId: { headers: ['Payment ID', 'Transaction ID', 'External ID'] },
} satisfies Record<string, Column>;

const RECEIVED_STATUSES = {
  paid: true,
  received: true,
  completed: true,
  succeeded: true,
  success: true,
  captured: true,
  settled: true,
};

function readPayment(cells: Cells<keyof typeof columns>): RecordInput {
  // Rejects a failed, pending or refunded transaction, which must not count as money received.
  cells.getChoice('status', RECEIVED_STATUSES);

  const identity = {
    orderExternalId: cells.getIdentifier('orderExternalId'),
    orderNumber: cells.getIdentifier('orderNumber'),
    receivedAt: cells.getInstant('receivedAt'),
    amount: cells.getAmount('amount'),
    reference: cells.getIdentifier('reference'),
  };
  const { orderExternalId, orderNumber, receivedAt, amount, reference } = identity;
  const payer =
    orderNumber ?? orderExternalId ?? cells.getText('email') ?? cells.getIdentifier('customerId');
  // Parsed values, so that the id depends neither on the row's position nor on its spelling.
  const content = JSON.stringify([payer, receivedAt, amount, reference]).toLowerCase();
  return {
    ...identity,
    externalId: cells.getIdentifier('externalId') ?? DERIVED_ID_PREFIX + hashText(content),
    customer: readBuyer(cells),
    currency: cells.getCurrency(),
    method: cells.getText('method'),
  };
}

export const tillsidePayments = defineLayout({
  name: 'tillside',
  entityType: 'payments',
  columns,
  requiredKeys: [
    ['amount'],
    ['receivedAt'],
    ['orderNumber', 'orderExternalId', 'email', 'customerId'],
  ],
  createReader: () => readPayment,
});
