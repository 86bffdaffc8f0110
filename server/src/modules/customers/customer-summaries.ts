import { not, sql } from 'drizzle-orm';
import { matchRecord, matchRecords } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { companies } from '../companies/tables.ts';
import { customerSales } from '../rollups/tables.ts';
import {
  allTimeSalesCondition,
  documentCustomerFields,
} from '../sales-documents/document-customer.ts';
import { defineBestMatchQuery } from '../search/find-best-matches.ts';
import { parseContactSearchTerms } from '../search/search-terms.ts';
import type { Searchable } from '../search/searchable.ts';
import type { CustomerSummary } from './schemas.ts';
import { customers } from './tables.ts';

export const customerSummaryFields = {
  id: customers.id,
  storeId: customers.storeId,
  name: customers.name,
  email: customers.email,
  phone: customers.phone,
  companyId: customers.companyId,
  companyName: companies.name,
  taxExempt: customers.taxExempt,
  balance: documentCustomerFields.amountDue,
  createdAt: customers.createdAt,
};

export const customerCompanyCondition = matchRecord(
  companies,
  customers.storeId,
  customers.companyId,
);

const selectSummaries = definePreparedQuery('select_customer_summaries', (database) =>
  database
    .select(customerSummaryFields)
    .from(customers)
    .leftJoin(companies, customerCompanyCondition)
    .leftJoin(customerSales, allTimeSalesCondition)
    .where(matchRecords(customers, sql.placeholder('storeId'), sql.placeholder('ids'))),
);

export const searchableCustomers: Searchable<CustomerSummary> = {
  table: customers,
  keyColumn: customers.email,
  visibilityCondition: not(customers.isGuest),
  parseTerms: parseContactSearchTerms,
  selectSummaries: ({ database, store }, ids) =>
    selectSummaries(database, { storeId: store.id, ids }),
};

export const findCustomerIds = defineBestMatchQuery(searchableCustomers);
