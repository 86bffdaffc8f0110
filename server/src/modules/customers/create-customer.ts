import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { companies } from '../companies/tables.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { getCustomer } from './get-customer.ts';
import type { NewCustomer } from './schemas.ts';
import { type Customer, customers } from './tables.ts';

export async function createCustomer(context: StoreContext, input: NewCustomer): Promise<Customer> {
  await createOnce(context, 'customer', input, async ({ database, store, now }) => {
    if (input.companyId) {
      const companyCount = await database.$count(
        companies,
        matchRecord(companies, store.id, input.companyId),
      );
      if (companyCount === 0) throw createNotFoundError('company', input.companyId, 'companyId');
    }
    await database
      .insert(customers)
      .values({ ...input, storeId: store.id, lastUsedAt: now, createdAt: now });
  });
  return getCustomer(context, input.id);
}
