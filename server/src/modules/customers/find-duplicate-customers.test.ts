import { expect, it } from 'vitest';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';

const NO_DUPLICATES = { byEmail: null, byPhone: null };

function findDuplicates({ staff }: TestStore, query: Record<string, string>) {
  return readBody(staff.get('/api/customers/duplicates').query(query));
}

it('matches an e-mail address in another case', async () => {
  const store = await createTestStore();
  const { id } = await createCustomer(store, { email: 'ada@example.com' });

  expect(await findDuplicates(store, { email: ' Ada@Example.com' })).toMatchObject({
    byEmail: { id },
    byPhone: null,
  });
});

it.each([
  ['US', '(503) 555-0110', '+1 503 555 0110'],
  ['GB', '020 7946 0018', '+44 20 7946 0018'],
  ['US', '123 45 678', '12345678'],
])('in %s matches the phone %j with %j', async (country, storedPhone, phone) => {
  const store = await createTestStore({ country });
  const { id } = await createCustomer(store, { phone: storedPhone });

  expect(await findDuplicates(store, { phone })).toMatchObject({ byEmail: null, byPhone: { id } });
});

it('does not match the same digits in another country', async () => {
  const store = await createTestStore({ country: 'US' });
  await createCustomer(store, { phone: '207 946 0018' });

  expect(await findDuplicates(store, { phone: '+44 207 946 0018' })).toEqual(NO_DUPLICATES);
});

it('does not match the customer that is being edited', async () => {
  const store = await createTestStore();
  const { id, email } = await createCustomer(store);

  expect(await findDuplicates(store, { email, excludedId: id })).toEqual(NO_DUPLICATES);
});

it("does not match another store's customer", async () => {
  const { email } = await createCustomer(await createTestStore());

  expect(await findDuplicates(await createTestStore(), { email })).toEqual(NO_DUPLICATES);
});
