import { count, getTableColumns, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord, sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customerCompanyCondition } from '../customers/customer-summaries.ts';
import { listCustomers } from '../customers/list-customers.ts';
import { defineRecentDocumentQuery } from '../customers/recent-documents.ts';
import { customers } from '../customers/tables.ts';
import { customerSales } from '../rollups/tables.ts';
import { allTimeSalesCondition } from '../sales-documents/document-customer.ts';
import type { CompanyDetail } from './schemas.ts';
import { companies } from './tables.ts';

const selectCompany = definePreparedQuery('select_company_detail', (database) =>
  database
    .select({
      ...getTableColumns(companies),
      contactCount: count(customers.id),
      orderCount: sumOrZero(customerSales.orderCount),
      totalSpent: sumOrZero(customerSales.totalSales),
      balance: sumOrZero(customerSales.outstanding),
    })
    .from(companies)
    .leftJoin(customers, customerCompanyCondition)
    .leftJoin(customerSales, allTimeSalesCondition)
    .where(matchRecord(companies, sql.placeholder('storeId'), sql.placeholder('companyId')))
    .groupBy(companies.storeId, companies.id),
);

const selectRecentDocuments = defineRecentDocumentQuery(
  'select_company_recent',
  sql`array(
    select id from ${customers}
    where store_id = ${sql.placeholder('storeId')} and company_id = ${sql.placeholder('companyId')}
  )`,
);

export async function getCompany(context: StoreContext, companyId: string): Promise<CompanyDetail> {
  const [[company], contacts, { orders, quotes }] = await Promise.all([
    selectCompany(context.database, { storeId: context.store.id, companyId }),
    listCustomers(context, { companyId }),
    selectRecentDocuments(context, { companyId }),
  ]);
  if (!company) throw createNotFoundError('company', companyId);
  return { ...company, recentOrders: orders, recentQuotes: quotes, contacts: contacts.items };
}
