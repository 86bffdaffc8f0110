import { screen, waitFor } from '@testing-library/react-native';

import { listProducts } from '@/api/generated';
import { createTestStore, pressControl, renderApp } from '@tests/support';
import { startFaultProxy } from '@tests/support/faultProxy';
import { createLocalFile } from '@tests/support/localFiles';
import { queryStoreDatabase, runWithSkuLocked } from '@tests/support/storeDatabase';
import { waitForCatalog } from '@tests/support/waitForCatalog';

const PRODUCTS = 'SKU,Name,Price\nDRL,Drill,189.00\nSAW,Saw,24.50';
const ORDERS =
  'Order number,Date,Customer,Product,Quantity,Unit price\nWEB-7,03/04/2025,Ada Tools,Drill,2,189.00';

async function openImport() {
  const store = await createTestStore();
  const proxy = await startFaultProxy(store);
  const app = await renderApp({ store: proxy.store, path: '/import' });

  async function chooseFile(content: string, overrides = {}) {
    const file = createLocalFile('export.csv', Buffer.from(content), 'text/csv');
    app.services.filePicker.pickFiles.mockResolvedValue([{ ...file, ...overrides }]);
    await pressControl('Choose file');
  }

  const countProducts = async () =>
    (await listProducts({ client: store.client })).data.items.length;
  const waitForRunningImport = () =>
    waitFor(async () => {
      const sql = "select id from import_runs where store_id = $1 and status = 'running'";
      expect(await queryStoreDatabase(store, sql)).toHaveLength(1);
    });
  return { app, store, proxy, chooseFile, countProducts, waitForRunningImport };
}

test('a file is previewed first, and imported on confirmation', async () => {
  const { chooseFile, countProducts } = await openImport();

  await chooseFile(PRODUCTS);
  expect(await screen.findByText('Ready to import')).toBeVisible();
  expect(await countProducts()).toBe(0);

  await pressControl('Import 2 products');
  await pressControl('View products');
  expect(await screen.findByText('Drill')).toBeVisible();
});

test('imported products join the offline catalog at once', async () => {
  const { app, chooseFile } = await openImport();
  await waitForCatalog();
  await chooseFile(PRODUCTS);

  await pressControl('Import 2 products');
  await waitForCatalog('Drill');
  await app.setConnected(false);
  await app.navigateTo('/products');

  expect(await screen.findByText('Drill')).toBeVisible();
});

test('an import that finishes after its screen has closed updates the offline catalog', async () => {
  const { app, store, chooseFile, waitForRunningImport } = await openImport();
  await waitForCatalog();
  await chooseFile(PRODUCTS);
  await screen.findByText('Ready to import');

  await runWithSkuLocked(store, 'SAW', async () => {
    await pressControl('Import 2 products');
    await waitForRunningImport();
    await app.navigateBack();
    expect(app.getPathname()).not.toBe('/import');
  });

  await waitForCatalog('Drill');
});

test('a file chosen after a cancelled preview waits for that dry run to finish', async () => {
  const { store, chooseFile, waitForRunningImport } = await openImport();

  await runWithSkuLocked(store, 'SAW', async () => {
    await chooseFile(PRODUCTS);
    await waitForRunningImport();
    await screen.findByText('Checking every row');
    await pressControl('Cancel');
    await chooseFile('SKU,Name,Price\nAXE,Axe,31.00');
    expect(await screen.findByText('Waiting for your store')).toBeVisible();
  });

  expect(await screen.findByRole('button', { name: 'Import 1 product' })).toBeVisible();
});

test('a rejection shows its row, column and reason, and blocks the import', async () => {
  const { chooseFile } = await openImport();

  await chooseFile(`${PRODUCTS}\nAXE,Axe,free`);

  expect(await screen.findByText('Row 4 · Price')).toBeVisible();
  expect(screen.getByText('"free" isn\'t an amount.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('an ambiguous date order is asked for, and the import uses the answer', async () => {
  const { chooseFile } = await openImport();
  await pressControl(/^Orders, Shopify/);
  await chooseFile(ORDERS);

  await pressControl(/^Day first/);
  await pressControl('Continue');
  await pressControl('Import 1 order');
  await pressControl('View orders');

  expect(await screen.findByText(/WEB-7 · Apr 3, 2025/)).toBeVisible();
});

test('a file of another type can be previewed as that type', async () => {
  const { chooseFile } = await openImport();

  await chooseFile('Name,E-mail,Phone\nAda Tools,ada@example.com,');
  await pressControl('Preview customers');

  expect(await screen.findByRole('button', { name: 'Import 1 customer' })).toBeVisible();
});

test('the result of an import whose response is lost is recovered without a second upload', async () => {
  const { proxy, chooseFile } = await openImport();
  await chooseFile(PRODUCTS);
  await screen.findByText('Ready to import');

  proxy.setFaultRule((route) => (route === 'POST /api/imports' ? 'dropResponse' : 502));
  await pressControl('Import 2 products');
  expect(await screen.findByText('Reconnecting')).toBeVisible();
  proxy.setFault('POST /api/imports', 'dropResponse');

  expect(await screen.findByText('2 products imported')).toBeVisible();
  expect(proxy.countRequests('POST /api/imports')).toBe(2);
});

test('an upload that never arrived can be tried again', async () => {
  const { proxy, chooseFile } = await openImport();
  proxy.setFault('POST /api/imports', 'dropRequest');

  await chooseFile(PRODUCTS);
  expect(await screen.findByText('Nothing was imported')).toBeVisible();
  proxy.clearFaults();
  await pressControl('Try again');

  expect(await screen.findByText('Ready to import')).toBeVisible();
});

test('a restart during an import shows its outcome as the last import', async () => {
  const { app, proxy, chooseFile, countProducts } = await openImport();
  await chooseFile(PRODUCTS);
  await screen.findByText('Ready to import');
  proxy.setFault('POST /api/imports', 'dropResponse');
  await pressControl('Import 2 products');
  await waitFor(async () => expect(await countProducts()).toBe(2));

  await app.restart('/import');

  expect(await screen.findByText('Last import')).toBeVisible();
  expect(screen.getByText('2 products imported')).toBeVisible();
});

test('a file over 50 MB is rejected without an upload', async () => {
  const { proxy, chooseFile } = await openImport();

  await chooseFile(PRODUCTS, { bytes: 51 * 1024 * 1024 });

  expect(await screen.findByText(/larger than 50 MB/)).toBeVisible();
  expect(proxy.countRequests('POST /api/imports')).toBe(0);
});

test('the template of the selected type is shared', async () => {
  const { app } = await openImport();

  await pressControl(/^Payments, Your own/);
  await pressControl('Share template');

  await waitFor(() =>
    expect(app.services.sharing.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringMatching(/\/api\/imports\/templates\/payments$/),
      }),
    ),
  );
});

test('finance staff cannot open the import', async () => {
  await renderApp({ store: await createTestStore(), role: 'finance', path: '/import' });

  expect(await screen.findByText("Your role can't do this")).toBeVisible();
});
