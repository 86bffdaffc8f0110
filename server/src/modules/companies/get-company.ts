import { count, getTableColumns, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord, sumOrZero } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customerCompanyCondition } from '../customers/customer-summaries.ts';
import { listCustomers } from '../customers/list-customers.ts';
import { listRecentDocuments } from '../customers/recent-documents.ts';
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

export async function getCompany(context: StoreContext, companyId: string): Promise<CompanyDetail> {
  const storeId = context.store.id;
  const contactIds = sql`array(select id from ${customers} where store_id = ${storeId} and company_id = ${companyId})`;
  const [[company], contacts, recentDocuments] = await Promise.all([
    selectCompany(context.database, { storeId, companyId }),
    listCustomers(context, { companyId }),
    listRecentDocuments(context, contactIds),
  ]);
  if (!company) throw createNotFoundError('company', companyId);
  return { ...company, ...recentDocuments, contacts: contacts.items };
}
