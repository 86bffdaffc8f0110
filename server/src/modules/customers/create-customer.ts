import type { StoreContext } from '../../context.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { getCustomer } from './get-customer.ts';
import { prepareCustomerFields } from './prepare-customer-fields.ts';
import type { CustomerDetail, NewCustomer } from './schemas.ts';
import { customers } from './tables.ts';

export async function createCustomer(
  context: StoreContext,
  input: NewCustomer,
): Promise<CustomerDetail> {
  await createOnce(context, 'customer', input, async (transaction) => {
    const { database, store, now } = transaction;
    const fields = await prepareCustomerFields(transaction, input);
    await database
      .insert(customers)
      .values({ ...fields, storeId: store.id, id: input.id, lastUsedAt: now, createdAt: now });
  });
  return getCustomer(context, input.id);
}
