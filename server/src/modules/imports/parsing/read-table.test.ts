import { expect, test } from 'vitest';
import { createOrder, payOrder } from '../../../../tests/support/factories.ts';
import { createImportStore } from '../../../../tests/support/import-factories.ts';
import { MAX_ROW_COUNT } from './read-table.ts';

const CLEAN_FILE = 'SKU,Name,Price\nDRL,"Drill, 18V",1189.50\nSAW,Säge,24.00\n';

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['mixed line endings', 'SKU,Name,Price\r\nDRL,"Drill, 18V",1189.50\nSAW,Säge,24.00\r'],
  ['semicolons and decimal commas', 'SKU;Name;Price\nDRL;Drill, 18V;1.189,50\nSAW;Säge;24,00'],
  ['tabs', 'SKU\tName\tPrice\nDRL\tDrill, 18V\t1189.5\nSAW\tSäge\t24'],
  ['a space after each comma', 'SKU, Name, Price\nDRL, "Drill, 18V", 1189.50\nSAW, Säge, 24.00'],
  [
    'other headers in another order',
    'UNIT_PRICE,product name ,sku\n"$1,189.50","Drill, 18V",DRL\n24 USD,Säge,SAW',
  ],
  ['a space before unquoted fields', 'SKU, Name, Price\nDRL,"Drill, 18V", 1189.50\nSAW, Säge, 24'],
  ['title rows', `sep=,\nProducts, January\n\n${CLEAN_FILE}`],
  ['empty rows', `${CLEAN_FILE.replace('\nSAW', '\n\n  \nSAW')},,\n\n`],
  ['a trailing separator', CLEAN_FILE.replaceAll('\n', ',\n')],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
])("a file with %s gives the clean file's records", async (_description, content) => {
  const { importFile, previewFile } = await createImportStore();
  await importFile('products', CLEAN_FILE);

  expect(await previewFile('products', content)).toMatchObject({
    status: 'previewed',
    unchangedCount: 2,
  });
});

test.each([
  ['not_utf8', Buffer.from(CLEAN_FILE, 'latin1'), {}],
  ['not_utf8', Buffer.from(`SKU,Price,Name\n${'A,1,B\n'.repeat(20_000)}C,1,Café`, 'latin1'), {}],
  ['empty_file', '', {}],
  ['empty_file', 'SKU,Name,Price\n', {}],
  ['missing_column', 'SKU,Name\nDRL,Drill', { column: 'Price' }],
  ['duplicate_column', 'SKU,Name,Price,Unit price\nDRL,Drill,5,6', { column: 'Unit price' }],
  ['malformed_quotes', 'SKU,Name,Price\nDRL,Drill,5\nSAW,"Saw,6\nAXE,Axe,7', { row: 3 }],
  ['wrong_entity_type', 'Name,E-mail,Phone\nAda,ada@example.com,', { value: 'customers' }],
  ['too_many_rows', `SKU,Name,Price\n${'A,B,1\n'.repeat(MAX_ROW_COUNT + 1)}`, {}],
])('a file is rejected with %s', async (reason, content, location) => {
  const { previewFile } = await createImportStore();

  expect(await previewFile('products', content)).toMatchObject({
    status: 'rejected',
    fileRejection: { reason, ...location },
  });
});

test.each([
  ['column_count', 'SAW,Saw,24,50,'],
  ['column_count', 'SAW,24.50'],
  ['summary_row', 'Total,,5.00,1'],
  ['invalid_value', 'SAW,Saw\0,24.50,'],
])("a row is rejected with %s under its spreadsheet's row number", async (reason, row) => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('products', [
    'Catalog',
    'SKU,Name,Price,Stock',
    'DRL,"Two\nlines",5.00,1',
    '',
    row,
  ]);

  expect(run.rejections).toMatchObject([{ reason, row: 5 }]);
});

test('a CRLF that two chunks share ends one row', async () => {
  const { previewFile } = await createImportStore();

  // The header has an odd length, so each chunk of the empty rows ends after a CR.
  const run = await previewFile('products', `SKU,Name,Price ${'\r\n'.repeat(70_000)}SAW,Saw,`);

  expect(run.rejections).toMatchObject([{ row: 70_001 }]);
});

test('quoted fields and CRLF line endings survive the boundaries of chunks', async () => {
  const { previewFile } = await createImportStore();
  const description = 'A ""quoted"", €5 text\r\n'.repeat(100);
  const rows = Array.from(
    { length: 100 },
    (_, index) => `SKU-${index},Drill,"${description}",1.00`,
  );

  const run = await previewFile(
    'products',
    ['SKU,Name,Description,Price', ...rows, 'SAW,Saw,,'].join('\r\n'),
  );

  expect(run).toMatchObject({
    totalAmount: 10_000,
    ignoredColumns: ['Description'],
    rejections: [{ row: 102 }],
  });
});

test.each([
  ['orders', 'orders'],
  ['orders', 'customers'],
  ['invoices', 'orders'],
  ['payments', 'payments'],
])("Tillside's own export of %s is not imported as %s", async (recordType, entityType) => {
  const { store, previewFile } = await createImportStore();
  await payOrder(store, await createOrder(store));
  const { text } = await store.owner.get(`/api/exports/${recordType}`).query({ period: 'all' });

  expect((await previewFile(entityType, text)).fileRejection.reason).toBe('tillside_export');
});
