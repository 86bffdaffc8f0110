import { getTableColumns, sql } from 'drizzle-orm';
import { matchRecords } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { customerCompanyCondition } from '../customers/customer-summaries.ts';
import { customers } from '../customers/tables.ts';
import { defineBestMatchQuery } from '../search/find-best-matches.ts';
import { parseSearchTerms } from '../search/search-terms.ts';
import type { Searchable } from '../search/searchable.ts';
import type { CompanySummary } from './schemas.ts';
import { companies } from './tables.ts';

const selectSummaries = definePreparedQuery('select_company_summaries', (database) =>
  database
    .select({
      ...getTableColumns(companies),
      contactCount: database.$count(customers, customerCompanyCondition),
    })
    .from(companies)
    .where(matchRecords(companies, sql.placeholder('storeId'), sql.placeholder('ids'))),
);

export const searchableCompanies: Searchable<CompanySummary> = {
  table: companies,
  parseTerms: parseSearchTerms,
  selectSummaries: ({ database, store }, ids) =>
    selectSummaries(database, { storeId: store.id, ids }),
};

export const findCompanyIds = defineBestMatchQuery(searchableCompanies);
