import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { StoreContext } from '../../context.ts';
import { equalsAny, matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { customers } from '../customers/tables.ts';

export const customerContactFields = {
  id: customers.id,
  name: customers.name,
  email: customers.email,
  phone: customers.phone,
  isGuest: customers.isGuest,
};

const colleagues = alias(customers, 'colleagues');

const selectColleagues = definePreparedQuery('select_colleague_ids', (database) =>
  database
    .select({ id: colleagues.id })
    .from(customers)
    .innerJoin(
      colleagues,
      and(eq(colleagues.storeId, customers.storeId), eq(colleagues.companyId, customers.companyId)),
    )
    .where(matchRecord(customers, sql.placeholder('storeId'), sql.placeholder('customerId'))),
);

/** Matches a customer and everyone in their company, who can pay each other's invoices. */
export async function buildAccountCondition(
  { database, store }: StoreContext,
  customerIdColumn: Column,
  customerId: string,
): Promise<SQL> {
  const rows = await selectColleagues(database, { storeId: store.id, customerId });
  const customerIds = rows.map(({ id }) => id);
  // Only an equality lets PostgreSQL read the customer's rows in index order.
  return customerIds.length > 1
    ? equalsAny(customerIdColumn, customerIds)
    : eq(customerIdColumn, customerId);
}
