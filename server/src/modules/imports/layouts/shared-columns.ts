import type { Cells, Column, RecordInput } from './layout.ts';

export const CURRENCY_COLUMN: Column = { headers: ['Currency', 'Currency code'] };

export const BUYER_COLUMNS = {
  customerName: { headers: ['Customer name', 'Customer'], example: 'Quay Workshop' },
  email: {
    headers: ['E-mail', 'E-mail address', 'Customer e-mail'],
    example: 'orders@quay.example',
  },
  phone: { headers: ['Phone', 'Phone number', 'Telephone', 'Customer phone'] },
  customerId: { headers: ['Customer ID'] },
} satisfies Record<string, Column>;

export function readBuyer(cells: Cells<keyof typeof BUYER_COLUMNS>): RecordInput {
  return {
    externalId: cells.getIdentifier('customerId'),
    name: cells.getText('customerName'),
    email: cells.getText('email'),
    phone: cells.getIdentifier('phone'),
  };
}
