import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCompany,
  insertCustomers,
  listNames,
} from '../../../tests/support/directory-factories.ts';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

describe('POST /api/customers', () => {
  it.each([
    '123 45 678',
    '+1 (503) 555-0110',
    '503.555.0110 ext. 12',
    '\u202A503\u2011555\u20110110\u202C',
  ])('accepts the phone %j without an e-mail address', async (phone) => {
    const store = await createTestStore();

    expect(await createCustomer(store, { email: null, phone })).toMatchObject({
      email: null,
      phone,
    });
  });

  it.each([
    ['name', { name: ' ', email: 'ada@example.com' }],
    ['email', { name: 'Ada' }],
    ['email', { name: 'Ada', email: 'ada@' }],
    ['phone', { name: 'Ada', phone: 'call me' }],
    ['phone', { name: 'Ada', phone: '12' }],
  ])('rejects the %s of %j', async (field, input) => {
    const { staff } = await createTestStore();

    const response = await staff.post('/api/customers').send({ id: randomUUID(), ...input });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('creates one customer when a request is replayed', async () => {
    const store = await createTestStore();
    const input = { id: randomUUID(), name: 'Ada Tools', email: 'ada@example.com' };

    await Promise.all([createCustomer(store, input), createCustomer(store, input)]);

    expect(await listNames(store, '/api/customers')).toEqual(['Ada Tools']);
  });

  it("rejects another store's company", async () => {
    const { staff } = await createTestStore();
    const company = await createCompany(await createTestStore());

    const response = await staff
      .post('/api/customers')
      .send({ id: randomUUID(), name: 'Ada', email: 'ada@example.com', companyId: company.id });

    expect(response.status).toBe(404);
    expect(response.body.fieldErrors).toHaveProperty('companyId');
  });
});

describe('PUT /api/customers/:id', () => {
  const update = { name: 'Birch Supply', phone: '503 555 0110', version: 1 };

  it('clears the fields that the request leaves out', async () => {
    const store = await createTestStore();
    const company = await createCompany(store);
    const customer = await createCustomer(store, {
      companyId: company.id,
      billingAddress: '1 Mill Road',
      taxExempt: true,
    });

    const updated = await readBody(store.staff.put(`/api/customers/${customer.id}`).send(update));

    expect(updated).toMatchObject({
      name: 'Birch Supply',
      email: null,
      companyId: null,
      billingAddress: null,
      taxExempt: false,
      version: 2,
    });
  });

  it('makes the new name searchable in place of the old one', async () => {
    const store = await createTestStore();
    const customer = await createCustomer(store, { name: 'Ada Tools' });

    await readBody(store.staff.put(`/api/customers/${customer.id}`).send(update));

    expect(await listNames(store, '/api/customers', { query: 'supply' })).toEqual(['Birch Supply']);
    expect(await listNames(store, '/api/customers', { query: 'tools' })).toEqual([]);
  });

  it('accepts one of two simultaneous edits of the same version', async () => {
    const store = await createTestStore();
    const customer = await createCustomer(store);

    const responses = await Promise.all(
      [store.staff, store.finance].map((client) =>
        client.put(`/api/customers/${customer.id}`).send(update),
      ),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('turns a guest into a listed customer', async () => {
    const store = await createTestStore();
    const id = randomUUID();
    await insertCustomers(store, [{ id, name: 'Guest', isGuest: true }]);

    await readBody(store.staff.put(`/api/customers/${id}`).send(update));

    expect(await listNames(store, '/api/customers')).toEqual(['Birch Supply']);
  });

  it("answers 404 for another store's customer", async () => {
    const { owner } = await createTestStore();
    const customer = await createCustomer(await createTestStore());

    expect((await owner.put(`/api/customers/${customer.id}`).send(update)).status).toBe(404);
  });
});
