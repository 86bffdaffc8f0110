import { expect, test } from 'vitest';
import { createCompany, listNames } from '../../../tests/support/directory-factories.ts';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import { createStorefront, listItems } from '../../../tests/support/storefront-factories.ts';

test('a customer counts as a registered user in the period of registeredAt', async () => {
  const { store, putCustomer } = await createStorefront();

  await putCustomer({ registeredAt: '2026-10-02T12:00:00Z' });
  await putCustomer({
    externalId: '2',
    email: 'birch@example.com',
    registeredAt: '2026-09-02T12:00:00Z',
  });

  const report = await readBody(store.owner.get('/api/reports/traffic?period=month'));
  expect(report.registeredUsers).toBe(1);
});

test('an update keeps absent fields, clears null ones and increments the version', async () => {
  const { store, putCustomer } = await createStorefront();
  const { id } = await createCustomer(store, {
    email: 'ada@example.com',
    phone: '503 555 0110',
    billingAddress: 'Dock 9',
  });

  expect((await putCustomer({ name: 'Łódź Tools', billingAddress: null })).body).toEqual({
    outcome: 'updated',
    id,
  });

  expect(await readBody(store.owner.get(`/api/customers/${id}`))).toMatchObject({
    phone: '503 555 0110',
    billingAddress: null,
    version: 2,
  });
  expect(await listNames(store, '/api/customers', { query: 'lodz' })).toEqual(['Łódź Tools']);
});

test('a changed e-mail address updates the customer with that external id', async () => {
  const { store, putCustomer } = await createStorefront();
  await putCustomer();

  await putCustomer({ email: 'orders@example.com' });

  expect(await listItems(store, 'customers')).toMatchObject([{ email: 'orders@example.com' }]);
});

test('two accounts with one e-mail address stay two customers', async () => {
  const { store, putCustomer } = await createStorefront();

  await putCustomer();
  await putCustomer({ externalId: '2', name: 'Ada Rentals' });

  expect(await listNames(store, '/api/customers')).toEqual(['Ada Rentals', 'Ada Tools']);
});

test('an older or identical delivery changes nothing', async () => {
  const { putCustomer } = await createStorefront();
  await putCustomer();

  expect((await putCustomer({ updatedAt: '2026-01-01T00:00:00Z', name: 'Ada' })).body.outcome).toBe(
    'unchanged',
  );
  expect((await putCustomer()).body.outcome).toBe('unchanged');
});

test('a company is matched by name in any letter case, or created', async () => {
  const { store, putCustomer } = await createStorefront();
  await createCompany(store, { name: 'Ada Group' });

  await putCustomer({ companyName: 'ADA GROUP' });
  await putCustomer({
    externalId: '2',
    name: 'Birch',
    email: 'birch@example.com',
    companyName: 'Birch & Stone',
  });

  expect(await listItems(store, 'customers')).toMatchObject([
    { companyName: 'Ada Group' },
    { companyName: 'Birch & Stone' },
  ]);
  expect(await listItems(store, 'companies')).toHaveLength(2);
});
