import { expect, test } from 'vitest';
import { createCustomer, readBody } from '../../../../tests/support/factories.ts';
import { createImportStore } from '../../../../tests/support/import-factories.ts';
import { listItems } from '../../../../tests/support/storefront-factories.ts';

const HEADER = 'Name,E-mail,Phone';

test('a blank cell keeps the stored value', async () => {
  const { store, importFile } = await createImportStore();
  await createCustomer(store, { name: 'Ada', email: 'ada@example.com', phone: '503 555 0142' });

  await importFile('customers', [HEADER, 'Ada Tools,ADA@example.com,']);

  expect(await listItems(store, 'customers')).toMatchObject([
    { name: 'Ada Tools', phone: '503 555 0142' },
  ]);
});

test('importing customers twice changes nothing', async () => {
  const { importFile } = await createImportStore();
  const file = [HEADER, 'Ada Tools,ada@example.com,', 'Birch Works,,503 555 0142'];
  await importFile('customers', file);

  expect(await importFile('customers', file)).toMatchObject({ createdCount: 0, unchangedCount: 2 });
});

test.each([
  ['Ada again,Ada@Example.com,', 'duplicate'],
  ['Birch Works,birch at example.com,', 'invalid_email'],
  ['Birch Works,,', 'missing_contact'],
])('the customer row "%s" is rejected with %s', async (row, reason) => {
  const { previewFile } = await createImportStore();

  const run = await previewFile('customers', [HEADER, 'Ada Tools,ada@example.com,', row]);

  expect(run.rejections).toMatchObject([{ row: 3, reason }]);
});

test('a Shopify customer keeps the company and address, without leading apostrophes', async () => {
  const { store, importFile } = await createImportStore();

  await importFile('customers', [
    'Customer ID,First Name,Last Name,Email,Default Address Company,Default Address Address1,Default Address City,Default Address Province Code,Default Address Country Code,Default Address Zip,Default Address Phone,Phone,Tax Exempt',
    "'7021,Ada,Byron,ada@example.com,Ada Tools,1 Dock St,Boston,MA,US,'02110,'+16175550142,,yes",
  ]);

  const [{ id }] = await listItems(store, 'customers');
  expect(await readBody(store.owner.get(`/api/customers/${id}`))).toMatchObject({
    name: 'Ada Byron',
    phone: '+16175550142',
    billingAddress: '1 Dock St, Boston, MA 02110, US',
    taxExempt: true,
  });
  expect(await listItems(store, 'companies')).toMatchObject([{ name: 'Ada Tools' }]);
});
