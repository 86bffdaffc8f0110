import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { type Customer, customers } from './tables.ts';

export async function getCustomer(
  { database, store }: StoreContext,
  customerId: string,
): Promise<Customer> {
  const [customer] = await database
    .select()
    .from(customers)
    .where(matchRecord(customers, store.id, customerId));
  if (!customer) throw createNotFoundError('customer', customerId);
  return customer;
}
