import { expect, it } from 'vitest';
import { createCompany, listNames } from '../../../tests/support/directory-factories.ts';
import {
  createCustomer,
  createOrder,
  payOrder,
  readBody,
} from '../../../tests/support/factories.ts';
import { createQuote } from '../../../tests/support/quote-factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

it('lists companies by name, with their number of contacts', async () => {
  const store = await createTestStore();
  const { id: companyId } = await createCompany(store, { name: 'Zed Holdings' });
  await createCompany(store, { name: 'Ada Group' });
  await Promise.all([createCustomer(store, { companyId }), createCustomer(store, { companyId })]);

  expect((await readBody(store.staff.get('/api/companies'))).items).toMatchObject([
    { name: 'Ada Group', contactCount: 0 },
    { name: 'Zed Holdings', contactCount: 2 },
  ]);
});

it('sums the sales and balances of its contacts', async () => {
  const store = await createTestStore({ taxPercent: 0 });
  const { id: companyId } = await createCompany(store);
  const ada = await createCustomer(store, { name: 'Ada', companyId });
  const zed = await createCustomer(store, { name: 'Zed', companyId });
  await payOrder(store, await createOrder(store, { customerId: ada.id, subtotal: 1000 }));
  await createOrder(store, { customerId: zed.id, subtotal: 2500 });
  await createOrder(store);

  expect(await readBody(store.staff.get(`/api/companies/${companyId}`))).toMatchObject({
    contactCount: 2,
    orderCount: 2,
    totalSpent: 3500,
    balance: 2500,
    contacts: [
      { name: 'Ada', balance: 0 },
      { name: 'Zed', balance: 2500 },
    ],
  });
});

it('includes the last five quotes over all its contacts', async () => {
  const store = await createTestStore();
  const { id: companyId } = await createCompany(store);
  for (let day = 1; day <= 6; day++) {
    store.setNow(`2026-10-0${day}T15:00:00Z`);
    await createQuote(store, { customerId: (await createCustomer(store, { companyId })).id });
  }
  await createQuote(store);

  const { recentQuotes } = await readBody(store.staff.get(`/api/companies/${companyId}`));

  expect(recentQuotes).toMatchObject(
    [1006, 1005, 1004, 1003, 1002].map((digits) => ({ number: `Q-${digits}` })),
  );
});

it('applies edited payment terms to the next invoice', async () => {
  const store = await createTestStore({ now: '2026-10-21T15:00:00Z' });
  const { id: companyId, name, version } = await createCompany(store);
  const customer = await createCustomer(store, { companyId });

  await readBody(
    store.staff.put(`/api/companies/${companyId}`).send({ name, version, paymentTermsDays: 7 }),
  );

  expect((await createOrder(store, { customerId: customer.id })).dueDate).toBe('2026-10-28');
});

it('makes an edited name searchable', async () => {
  const store = await createTestStore();
  const { id, version } = await createCompany(store);

  await readBody(store.staff.put(`/api/companies/${id}`).send({ name: 'Zed Holdings', version }));

  expect(await listNames(store, '/api/companies', { query: 'holdings' })).toEqual(['Zed Holdings']);
});

it('rejects an edit of a stale version', async () => {
  const store = await createTestStore();
  const { id, version } = await createCompany(store);
  await readBody(store.owner.put(`/api/companies/${id}`).send({ name: 'First', version }));

  const response = await store.staff.put(`/api/companies/${id}`).send({ name: 'Second', version });

  expect(response.body.code).toBe('stale_version');
});

it("answers 404 for another store's company", async () => {
  const { owner } = await createTestStore();
  const { id, name, version } = await createCompany(await createTestStore());

  expect((await owner.get(`/api/companies/${id}`)).status).toBe(404);
  expect((await owner.put(`/api/companies/${id}`).send({ name, version })).status).toBe(404);
});
