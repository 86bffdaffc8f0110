import { and, eq, sql } from 'drizzle-orm';
import { ALL_TIME } from '../../calendar/periods.ts';
import { customers } from '../customers/tables.ts';
import { customerSales } from '../rollups/tables.ts';

/** Left-joins `customers` to the all-time row of `customerSales`. */
export const allTimeSalesCondition = and(
  eq(customerSales.storeId, customers.storeId),
  eq(customerSales.customerId, customers.id),
  eq(customerSales.period, 'all'),
  eq(customerSales.periodStart, ALL_TIME.from),
);

/** The `customer` of a document's detail. The query must join with `allTimeSalesCondition`. */
export const documentCustomerFields = {
  id: customers.id,
  name: customers.name,
  email: customers.email,
  phone: customers.phone,
  taxExempt: customers.taxExempt,
  isGuest: customers.isGuest,
  orderCount: sql`coalesce(${customerSales.orderCount}, 0)`.mapWith(Number),
  amountDue: sql`coalesce(${customerSales.outstanding}, 0)`.mapWith(Number),
};
