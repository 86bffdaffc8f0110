import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { readBody } from '../../../tests/support/factories.ts';
import { createImportStore } from '../../../tests/support/import-factories.ts';
import { runCli } from '../../../tests/support/run-cli.ts';
import { listItems } from '../../../tests/support/storefront-factories.ts';
import { database } from '../../../tests/support/test-store.ts';
import { runWithImportLock } from './import-locks.ts';
import { MAX_IMPORT_BYTES } from './schemas.ts';
import { importRuns } from './tables.ts';

const PRODUCTS = ['SKU,Name,Price', 'DRL,Drill,189.00', 'SAW,Saw,24.50'];

function buildProductRows(count: number, price: string) {
  return Array.from({ length: count }, (_, index) => `SKU-${index},Product ${index},${price}`);
}

async function writeTemporaryFile(lines: string[]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tillside-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'products.csv');
  await writeFile(filePath, lines.join('\n'));
  return filePath;
}

test('a dry run reports the counts and stores nothing', async () => {
  const { store, previewFile } = await createImportStore();

  const run = await previewFile('products', PRODUCTS);

  expect(run).toMatchObject({ status: 'previewed', createdCount: 2, totalAmount: 21_350 });
  expect(await listItems(store, 'products')).toEqual([]);
});

test('a rejection in a later batch rolls back the earlier ones and answers 400', async () => {
  const { store, requestImport } = await createImportStore();

  const { status, body } = await requestImport('products', [
    'SKU,Name,Price',
    ...buildProductRows(600, '5'),
    'SAW,Saw,free',
  ]);

  expect(status).toBe(400);
  expect(body).toMatchObject({
    code: 'invalid_file',
    fieldErrors: { 'rows.602': 'row=602 column="Price" value="free": not a decimal number' },
  });
  expect(await listItems(store, 'products')).toEqual([]);
});

test('all rejections are counted, and the first 100 are listed', async () => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('products', ['SKU,Name,Price', ...buildProductRows(150, '')]);

  expect(run.rejectedCount).toBe(150);
  expect(run.rejections).toHaveLength(100);
  expect(run.rejections[0]).toMatchObject({ row: 2, column: 'Price', reason: 'required' });
});

test('the result stays available by its id, and as the latest import', async () => {
  const { store, importFile, previewFile } = await createImportStore();
  const id = randomUUID();

  const run = await importFile('products', PRODUCTS, { id });
  await previewFile('products', PRODUCTS);

  expect(await readBody(store.owner.get(`/api/imports/${id}`))).toEqual(run);
  expect(await readBody(store.owner.get('/api/imports/latest'))).toEqual({ run });
});

test('a replay returns the stored result, and another file under the same id answers 409', async () => {
  const { importFile, requestImport } = await createImportStore();
  const id = randomUUID();
  const run = await importFile('products', PRODUCTS, { id });

  expect(await importFile('products', PRODUCTS, { id })).toEqual(run);
  expect((await requestImport('products', PRODUCTS.slice(0, 2), { id })).body.code).toBe(
    'id_conflict',
  );
});

test('a store runs one import at a time, independently of other stores', async () => {
  const { store, requestImport } = await createImportStore();
  const other = await createImportStore();

  await runWithImportLock(store.getContext(), randomUUID(), async () => {
    expect((await requestImport('products', PRODUCTS)).body.code).toBe('import_in_progress');
    expect((await other.requestImport('products', PRODUCTS)).status).toBe(200);
  });

  expect((await requestImport('products', PRODUCTS)).status).toBe(200);
});

test('an unfinished run is running while its lock is held, and interrupted afterwards', async () => {
  const { store, previewFile } = await createImportStore();
  const { id } = await previewFile('products', PRODUCTS);
  await database.update(importRuns).set({ status: 'running' }).where(eq(importRuns.id, id));
  const getStatus = async () => (await readBody(store.owner.get(`/api/imports/${id}`))).status;

  expect(await runWithImportLock(store.getContext(), id, getStatus)).toBe('running');
  expect(await getStatus()).toBe('interrupted');
});

test("only the store's owner can import or read a run", async () => {
  const { store, previewFile } = await createImportStore();
  const other = await createImportStore();
  const { id } = await previewFile('products', PRODUCTS);

  expect((await store.finance.post('/api/imports')).status).toBe(403);
  expect((await store.staff.get(`/api/imports/${id}`)).status).toBe(403);
  expect((await other.store.owner.get(`/api/imports/${id}`)).status).toBe(404);
});

test('a misspelled dryRun field is rejected instead of importing', async () => {
  const { store, requestImport } = await createImportStore();

  expect((await requestImport('products', PRODUCTS, { dry_run: 'true' })).status).toBe(400);
  expect(await listItems(store, 'products')).toEqual([]);
});

test('a file over 50 MB answers 413', async () => {
  const { requestImport } = await createImportStore();

  const response = await requestImport('products', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'));

  expect(response.status).toBe(413);
});

test('the four templates import as they are', async () => {
  const { store, importFile } = await createImportStore();

  for (const entityType of ['products', 'customers', 'orders', 'payments']) {
    const { text } = await store.owner.get(`/api/imports/templates/${entityType}`);
    expect(await importFile(entityType, text)).toMatchObject({
      status: 'imported',
      layout: 'tillside',
      ignoredColumns: [],
    });
  }
});

test('import-csv imports a file and prints its counts', async () => {
  const { store } = await createImportStore();
  const filePath = await writeTemporaryFile(PRODUCTS);

  const result = await runCli([
    'import-csv',
    filePath,
    '--slug',
    store.slug,
    '--entity-type',
    'products',
  ]);

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('createdCount=2') });
  expect(await listItems(store, 'products')).toHaveLength(2);
});

test('import-csv prints each rejection and exits with 1', async () => {
  const { store } = await createImportStore();
  const filePath = await writeTemporaryFile([...PRODUCTS, 'AXE,,9']);

  const result = await runCli([
    'import-csv',
    filePath,
    '--slug',
    store.slug,
    '--entity-type',
    'products',
  ]);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: 'row=4 column="Name": a value is required\n',
  });
});
