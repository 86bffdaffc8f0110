import { type Column, type SQL, sql } from 'drizzle-orm';
import { customers } from '../customers/tables.ts';

export const customerContactFields = {
  id: customers.id,
  name: customers.name,
  email: customers.email,
  phone: customers.phone,
  isGuest: customers.isGuest,
};

/** Matches a customer and everyone in their company: those whose payments and invoices can be joined. */
export function matchAccount(customerIdColumn: Column, storeId: string, customerId: string): SQL {
  return sql`${customerIdColumn} = any(array(
    select ${customerId}::uuid
    union
    select colleague.id
    from ${customers} customer
    join ${customers} colleague using (store_id, company_id)
    where store_id = ${storeId} and customer.id = ${customerId}))`;
}
