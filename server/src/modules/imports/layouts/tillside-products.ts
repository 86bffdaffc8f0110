import { defineLayout } from './layout.ts';
import { CURRENCY_COLUMN } from './shared-columns.ts';

export const tillsideProducts = defineLayout({
  name: 'tillside',
  entityType: 'products',
  columns: {
    sku: { headers: ['SKU', 'Product SKU', 'Product code'], example: 'DRL-18V' },
    name: { headers: ['Name', 'Product', 'Product name', 'Title'], example: 'Cordless drill 18V' },
    price: { headers: ['Price', 'Unit price'], type: 'number', example: '189.00' },
    currency: CURRENCY_COLUMN,
    active: { headers: ['Active'], example: 'Yes' },
    onHand: { headers: ['Stock', 'On hand', 'Quantity', 'Qty'], type: 'number', example: '42' },
    locationName: { headers: ['Location', 'Location name'] },
  },
  requiredKeys: [['sku'], ['name'], ['price']],
  createReader: () => (cells) => ({
    sku: cells.getIdentifier('sku'),
    name: cells.getText('name'),
    price: cells.getAmount('price'),
    currency: cells.getCurrency(),
    active: cells.getBoolean('active'),
    onHand: cells.getInteger('onHand'),
    locationName: cells.getText('locationName'),
  }),
});
