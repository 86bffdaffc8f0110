import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { assertCurrentVersion } from '../../http/record-version.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getCustomer } from './get-customer.ts';
import { prepareCustomerFields } from './prepare-customer-fields.ts';
import type { CustomerDetail, CustomerUpdate } from './schemas.ts';
import { customers } from './tables.ts';

/** A guest who is given a name and contact details becomes a listed customer. */
export async function updateCustomer(
  context: StoreContext,
  customerId: string,
  input: CustomerUpdate,
): Promise<CustomerDetail> {
  await changeStoreRecords(context, async (transaction) => {
    const { database, store } = transaction;
    const isCustomer = matchRecord(customers, store.id, customerId);
    const [customer] = await database
      .select()
      .from(customers)
      .where(isCustomer)
      .for('no key update');
    if (!customer) throw createNotFoundError('customer', customerId);
    assertCurrentVersion(input.version, customer.version);

    const fields = await prepareCustomerFields(transaction, input);
    await database
      .update(customers)
      .set({ ...fields, isGuest: false, version: customer.version + 1 })
      .where(isCustomer);
  });
  return getCustomer(context, customerId);
}
