import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import type { Page } from '../../http/pagination.ts';
import { searchableCompanies } from '../companies/company-summaries.ts';
import { companies } from '../companies/tables.ts';
import { listRecords, matchWords } from '../search/list-records.ts';
import { searchableCustomers } from './customer-summaries.ts';
import type { CustomerListQuery, CustomerSummary } from './schemas.ts';
import { customers } from './tables.ts';

/** With a `query`, the contacts of matching companies follow the customers that match themselves. */
export function listCustomers(
  context: StoreContext,
  { companyId, ...options }: CustomerListQuery,
): Promise<Page<CustomerSummary>> {
  return listRecords(context, searchableCustomers, {
    ...options,
    filterCondition: companyId ? eq(customers.companyId, companyId) : undefined,
    relatedMatchCondition: options.query
      ? matchCompany(context.store.id, options.query)
      : undefined,
  });
}

function matchCompany(storeId: string, query: string): SQL {
  const isMatch = and(eq(companies.storeId, storeId), matchWords(searchableCompanies, query));
  return sql`${customers.companyId} = any(array(select ${companies.id} from ${companies} where ${isMatch}))`;
}
