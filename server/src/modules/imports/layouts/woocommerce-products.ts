import { type Cells, type Column, defineLayout, type RecordInput } from './layout.ts';

const columns = {
  externalId: { headers: ['ID'] },
  type: { headers: ['Type'] },
  sku: { headers: ['SKU'] },
  name: { headers: ['Name'] },
  active: { headers: ['Published'] },
  onHand: { headers: ['Stock'], type: 'number' },
  price: { headers: ['Regular price'], type: 'number' },
} satisfies Record<string, Column>;

/** 0 is private, -1 a draft and 2 pending review. */
const ACTIVE_BY_PUBLISHED = { 1: true, true: true, 0: false, false: false, '-1': false, 2: false };

function readProduct(cells: Cells<keyof typeof columns>): RecordInput | null {
  const price = cells.getAmount('price');
  // A parent has no price, and WooCommerce does not sell any other product without one.
  if (price === undefined) return null;

  const externalId = cells.getIdentifier('externalId');
  const hasParentStock = cells.getText('onHand')?.toLowerCase() === 'parent';
  return {
    externalId,
    // The storefront API derives the same SKU.
    sku: cells.getIdentifier('sku') ?? (externalId && `id-${externalId}`),
    name: cells.getText('name'),
    price,
    currency: cells.getCurrency(),
    active: cells.getChoice('active', ACTIVE_BY_PUBLISHED),
    onHand: hasParentStock ? undefined : cells.getInteger('onHand'),
  };
}

export const woocommerceProducts = defineLayout({
  name: 'woocommerce',
  entityType: 'products',
  columns,
  requiredKeys: [['type'], ['name'], ['price'], ['sku', 'externalId']],
  createReader: () => readProduct,
});
