import { getTableColumns, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { companies } from '../companies/tables.ts';
import { customerSales } from '../rollups/tables.ts';
import {
  allTimeSalesCondition,
  documentCustomerFields,
} from '../sales-documents/document-customer.ts';
import { customerCompanyCondition, customerSummaryFields } from './customer-summaries.ts';
import { defineRecentDocumentQuery } from './recent-documents.ts';
import type { CustomerDetail } from './schemas.ts';
import { customers } from './tables.ts';

const selectCustomer = definePreparedQuery('select_customer_detail', (database) =>
  database
    .select({
      ...getTableColumns(customers),
      ...customerSummaryFields,
      orderCount: documentCustomerFields.orderCount,
      totalSpent: sql`coalesce(${customerSales.totalSales}, 0)`.mapWith(Number),
    })
    .from(customers)
    .leftJoin(companies, customerCompanyCondition)
    .leftJoin(customerSales, allTimeSalesCondition)
    .where(matchRecord(customers, sql.placeholder('storeId'), sql.placeholder('customerId'))),
);

const selectRecentDocuments = defineRecentDocumentQuery(
  'select_customer_recent',
  sql`array[${sql.placeholder('customerId')}::uuid]`,
);

export async function getCustomer(
  context: StoreContext,
  customerId: string,
): Promise<CustomerDetail> {
  const [[customer], { orders, quotes }] = await Promise.all([
    selectCustomer(context.database, { storeId: context.store.id, customerId }),
    selectRecentDocuments(context, { customerId }),
  ]);
  if (!customer) throw createNotFoundError('customer', customerId);
  return { ...customer, recentOrders: orders, recentQuotes: quotes };
}
