import { getTableColumns, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { companies } from '../companies/tables.ts';
import { type Customer, customers } from './tables.ts';

export interface CustomerWithTerms extends Customer {
  /** The company's terms, else the store's. */
  paymentTermsDays: number;
}

const selectCustomer = definePreparedQuery('select_customer_with_terms', (database) =>
  database
    .select({ ...getTableColumns(customers), paymentTermsDays: companies.paymentTermsDays })
    .from(customers)
    .leftJoin(companies, matchRecord(companies, customers.storeId, customers.companyId))
    .where(matchRecord(customers, sql.placeholder('storeId'), sql.placeholder('customerId'))),
);

/** Loads the customer that the `customerId` field of a request body names. */
export async function resolveCustomer(
  { database, store }: StoreContext,
  customerId: string,
): Promise<CustomerWithTerms> {
  const [customer] = await selectCustomer(database, { storeId: store.id, customerId });
  if (!customer) throw createNotFoundError('customer', customerId, 'customerId');
  return { ...customer, paymentTermsDays: customer.paymentTermsDays ?? store.paymentTermsDays };
}
