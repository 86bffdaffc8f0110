import { expect, test } from 'vitest';
import { createImportStore } from '../../../../tests/support/import-factories.ts';
import { listItems } from '../../../../tests/support/storefront-factories.ts';

const HEADER = 'SKU,Name,Price,Stock,Location,Active';

test('a changed price or stock counts as an update, and blank stock is untracked', async () => {
  const { store, importFile } = await createImportStore();
  await importFile('products', [HEADER, 'AXE,Axe,9,,,', 'DRL,Drill,189,4,,', 'SAW,Saw,24,0,,']);

  const run = await importFile('products', [
    HEADER,
    'axe,Axe,10,,,',
    'DRL,Drill,189,7,,',
    'SAW,Saw,24,0,,',
  ]);

  expect(run).toMatchObject({ createdCount: 0, updatedCount: 2, unchangedCount: 1 });
  expect(await listItems(store, 'products')).toMatchObject([
    { sku: 'AXE', price: 1000, available: null },
    { sku: 'DRL', available: 7 },
    { sku: 'SAW', available: 0 },
  ]);
});

test.each([
  ['drl,Other drill,5,,,', 'SKU', 'duplicate'],
  ['4.01E+12,Saw,5,,,', 'SKU', 'rounded_id'],
  [`SAW,${'x'.repeat(501)},5,,,`, 'Name', 'too_long'],
  ['SAW,Saw,-5,,,', 'Price', 'out_of_range'],
  ['SAW,Saw,0.125,,,', 'Price', 'too_many_decimals'],
  ['SAW,Saw,€5,,,', 'Price', 'currency_mismatch'],
  ['SAW,Saw,5k,,,', 'Price', 'invalid_amount'],
  ['SAW,Saw,5,1.5,,', 'Stock', 'invalid_integer'],
  ['SAW,Saw,5,1,Moon,', 'Location', 'unknown_location'],
  ['SAW,Saw,5,,,maybe', 'Active', 'invalid_boolean'],
])('product row %# is rejected', async (row, column, reason) => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('products', [HEADER, 'DRL,Drill,189.00,,,', row]);

  expect(run).toMatchObject({
    status: 'rejected',
    createdCount: 1,
    rejections: [{ row: 3, column, reason }],
  });
});

test.each([
  'Handle,Title,Option1 Value,Option2 Value,Variant SKU,Variant Price,Variant Inventory Qty,Variant Inventory Tracker,Image Src',
  'URL handle,Title,Option1 value,Option2 value,SKU,Price,Inventory quantity,Inventory tracker,Product image URL',
])(
  'Shopify variants get names and stable SKUs, and an image row is no variant (layout %#)',
  async (header) => {
    const { store, importFile } = await createImportStore();
    const file = [
      header,
      "apron,Apron,Default Title,,'0042,15,0,,",
      'glove,Work glove,Small,Navy Blue,,12.50,3,shopify,a.jpg',
      'glove,,X Large,Navy Blue,,13.50,0,shopify,',
      'glove,,,,,,,,b.jpg',
    ];

    expect(await importFile('products', file)).toMatchObject({
      layout: 'shopify',
      createdCount: 3,
      skippedRowCount: 1,
    });
    expect(await importFile('products', file)).toMatchObject({ unchangedCount: 3 });
    expect(await listItems(store, 'products')).toMatchObject([
      { sku: '0042', name: 'Apron', available: null },
      { sku: 'glove-small-navy-blue', name: 'Work glove - Small / Navy Blue', available: 3 },
      { sku: 'glove-x-large-navy-blue', price: 1350, available: 0 },
    ]);
  },
);

test('a WooCommerce parent is no product, and the regular price counts', async () => {
  const { store, importFile } = await createImportStore();

  const run = await importFile('products', [
    'ID,Type,SKU,Name,Published,In stock?,Stock,Sale price,Regular price',
    '10,variable,glove,Glove,1,1,8,,',
    '11,variation,,Glove - Red,1,1,parent,9,12',
    '12,simple,saw,Saw,1,1,5,,24.05',
  ]);

  expect(run).toMatchObject({ layout: 'woocommerce', skippedRowCount: 1 });
  expect(await listItems(store, 'products')).toMatchObject([
    { sku: 'id-11', price: 1200, available: null },
    { sku: 'saw', price: 2405, available: 5 },
  ]);
});

test.each([
  ['variation,Shirt,S,Red,Slim', 'Shirt - S, Red, Slim'],
  ['variation,Shirt - Summer,S,Red,Slim', 'Shirt - Summer - S, Red, Slim'],
  ['variation,"Shirt - S, Red",S,Red,', 'Shirt - S, Red'],
  ['variation,Sock - 39 - 42,39 - 42,,', 'Sock - 39 - 42'],
  ['variation,Shirt,,,', 'Shirt'],
  ['simple,Shirt,S,Red,Slim', 'Shirt'],
  [`variation,'@Home glasses,"'+1\\,5",Red,Slim`, '@Home glasses - +1,5, Red, Slim'],
])('the WooCommerce row %j is named %j', async (cells, name) => {
  const { store, importFile } = await createImportStore();

  await importFile('products', [
    'ID,Regular price,Type,Name,Attribute 1 value(s),Attribute 2 value(s),Attribute 3 value(s)',
    `11,12,${cells}`,
  ]);

  expect(await listItems(store, 'products')).toMatchObject([{ name }]);
});
