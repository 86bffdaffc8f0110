import { type Cells, type Column, defineLayout, joinParts, type RecordInput } from './layout.ts';

const columns = {
  handle: { headers: ['Handle', 'URL handle'] },
  name: { headers: ['Title'] },
  status: { headers: ['Status'] },
  option1: { headers: ['Option1 Value'] },
  option2: { headers: ['Option2 Value'] },
  option3: { headers: ['Option3 Value'] },
  sku: { headers: ['Variant SKU', 'SKU'] },
  price: { headers: ['Variant Price', 'Price'], type: 'number' },
  onHand: { headers: ['Variant Inventory Qty', 'Inventory quantity'], type: 'number' },
  tracker: { headers: ['Variant Inventory Tracker', 'Inventory tracker'] },
} satisfies Record<string, Column>;

type VariantCells = Cells<keyof typeof columns>;

/** The values that only the first row of a product has. */
interface Parent {
  title: string;
  active: boolean | undefined;
}

const ACTIVE_BY_STATUS = { active: true, unlisted: true, draft: false, archived: false };

function readOptions(cells: VariantCells): string[] {
  return (['option1', 'option2', 'option3'] as const)
    .flatMap((key) => cells.getText(key) ?? [])
    .filter((option) => option.toLowerCase() !== 'default title');
}

/** Shopify exports zero, or the negated sales, for a variant whose stock it does not track. */
function readStock(cells: VariantCells): number | undefined {
  const onHand = cells.getInteger('onHand');
  const isUntracked = cells.hasColumn('tracker') && !cells.getText('tracker');
  return isUntracked && onHand !== undefined && onHand <= 0 ? undefined : onHand;
}

function readVariant(
  cells: VariantCells,
  parentsByHandle: Map<string, Parent>,
): RecordInput | null {
  const handle = cells.getIdentifier('handle')?.toLowerCase();
  if (!handle) throw cells.createError('required', 'handle');
  const title = cells.getText('name');
  if (title && !parentsByHandle.has(handle)) {
    parentsByHandle.set(handle, { title, active: cells.getChoice('status', ACTIVE_BY_STATUS) });
  }

  const options = readOptions(cells);
  const sku = cells.getIdentifier('sku');
  const price = cells.getAmount('price');
  const isImageRow = !title && !sku && price === undefined && options.length === 0;
  if (isImageRow) return null;

  const parent = parentsByHandle.get(handle);
  return {
    sku: sku ?? [handle, ...options].join('-').toLowerCase().replaceAll(' ', '-'),
    name: parent && joinParts(' - ', [parent.title, options.join(' / ')]),
    price,
    currency: cells.getCurrency(),
    active: parent?.active,
    onHand: readStock(cells),
  };
}

export const shopifyProducts = defineLayout({
  name: 'shopify',
  entityType: 'products',
  columns,
  requiredKeys: [['handle'], ['name'], ['price']],
  createReader: () => {
    const parentsByHandle = new Map<string, Parent>();
    return (cells) => readVariant(cells, parentsByHandle);
  },
});
