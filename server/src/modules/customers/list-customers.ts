import { eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { equalsAny } from '../../db/expressions.ts';
import type { Page } from '../../http/pagination.ts';
import { findCompanyIds } from '../companies/company-summaries.ts';
import { listRecords } from '../search/list-records.ts';
import { searchableCustomers } from './customer-summaries.ts';
import type { CustomerListQuery, CustomerSummary } from './schemas.ts';
import { customers } from './tables.ts';

/** With a `query`, the contacts of the best matching companies follow the matching customers. */
export async function listCustomers(
  context: StoreContext,
  { companyId, ...options }: CustomerListQuery,
): Promise<Page<CustomerSummary>> {
  const companyIds = options.query ? await findCompanyIds(context, options.query) : [];
  return listRecords(context, searchableCustomers, {
    ...options,
    filterCondition: companyId ? eq(customers.companyId, companyId) : undefined,
    relatedMatchCondition:
      companyIds.length > 0 ? equalsAny(customers.companyId, companyIds) : undefined,
  });
}
