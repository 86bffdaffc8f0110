import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { companies } from '../companies/tables.ts';
import { deriveCustomerColumns } from './derive-customer-columns.ts';
import type { CustomerInput } from './schemas.ts';
import type { Customer } from './tables.ts';

type CustomerFields = Pick<Customer, keyof CustomerInput> &
  ReturnType<typeof deriveCustomerColumns>;

/** Returns the columns that a create or an edit writes, and marks the company as recently used. */
export async function prepareCustomerFields(
  { database, store, now }: StoreContext,
  input: CustomerInput,
): Promise<CustomerFields> {
  if (input.companyId) {
    const { rowCount } = await database
      .update(companies)
      .set({ lastUsedAt: now })
      .where(matchRecord(companies, store.id, input.companyId));
    if (rowCount === 0) throw createNotFoundError('company', input.companyId, 'companyId');
  }
  return {
    name: input.name,
    email: input.email ?? null,
    phone: input.phone ?? null,
    companyId: input.companyId ?? null,
    billingAddress: input.billingAddress || null,
    shippingAddress: input.shippingAddress || null,
    taxExempt: input.taxExempt ?? false,
    ...deriveCustomerColumns(input, store.country),
  };
}
