import { type Cells, type Column, defineLayout, joinParts, type RecordInput } from './layout.ts';

const columns = {
  externalId: { headers: ['ID'] },
  type: { headers: ['Type'] },
  sku: { headers: ['SKU'] },
  name: { headers: ['Name'] },
  active: { headers: ['Published'] },
  onHand: { headers: ['Stock'], type: 'number' },
  price: { headers: ['Regular price'], type: 'number' },
  attribute1: { headers: ['Attribute 1 value(s)'] },
  attribute2: { headers: ['Attribute 2 value(s)'] },
  attribute3: { headers: ['Attribute 3 value(s)'] },
  attribute4: { headers: ['Attribute 4 value(s)'] },
  attribute5: { headers: ['Attribute 5 value(s)'] },
} satisfies Record<string, Column>;

type ProductCells = Cells<keyof typeof columns>;

const ATTRIBUTE_KEYS = [
  'attribute1',
  'attribute2',
  'attribute3',
  'attribute4',
  'attribute5',
] as const;

/** 0 is private, -1 a draft and 2 pending review. */
const ACTIVE_BY_PUBLISHED = { 1: true, true: true, 0: false, false: false, '-1': false, 2: false };

/** Removes the export's apostrophe before a formula character, and its backslash before a comma. */
function readUnescapedText(cells: ProductCells, key: keyof typeof columns): string | undefined {
  return cells.getText(key)?.replaceAll(/^'(?=[=+@-])|\\(?=,)/g, '');
}

/** WooCommerce omits the attribute values from a variation's name when it has three or more. */
function readName(cells: ProductCells): string | undefined {
  const name = readUnescapedText(cells, 'name');
  if (!name || !cells.getText('type')?.toLowerCase().includes('variation')) return name;

  const values = ATTRIBUTE_KEYS.flatMap((key) => readUnescapedText(cells, key) ?? []);
  const suffixes = name.split(/ - |, /).slice(1);
  const valueList = values.join(', ');
  const hasValues =
    name.endsWith(` - ${valueList}`) || values.some((value) => suffixes.includes(value));
  return hasValues ? name : joinParts(' - ', [name, valueList]);
}

function readProduct(cells: ProductCells): RecordInput | null {
  const price = cells.getAmount('price');
  // A parent has no price, and WooCommerce does not sell any other product without one.
  if (price === undefined) return null;

  const externalId = cells.getIdentifier('externalId');
  const hasParentStock = cells.getText('onHand')?.toLowerCase() === 'parent';
  return {
    externalId,
    // The storefront API derives the same SKU.
    sku: cells.getIdentifier('sku') ?? (externalId && `id-${externalId}`),
    name: readName(cells),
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
