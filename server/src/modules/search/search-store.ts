import type { StoreContext } from '../../context.ts';
import { searchableCompanies } from '../companies/company-summaries.ts';
import { searchableCustomers } from '../customers/customer-summaries.ts';
import { searchableProducts } from '../products/product-summaries.ts';
import { defineBestMatchQuery } from './find-best-matches.ts';
import { findDocuments } from './find-documents.ts';
import type { SearchResults } from './schemas.ts';
import { loadSummaries } from './searchable.ts';

const findCustomerIds = defineBestMatchQuery(searchableCustomers);
const findCompanyIds = defineBestMatchQuery(searchableCompanies);
const findProductIds = defineBestMatchQuery(searchableProducts);

export async function searchStore(context: StoreContext, query: string): Promise<SearchResults> {
  const [customerIds, companyIds, productIds] = await Promise.all([
    findCustomerIds(context, query),
    findCompanyIds(context, query),
    findProductIds(context, query),
  ]);
  const [documents, customers, companies, products] = await Promise.all([
    findDocuments(context, { query, customerIds }),
    loadSummaries(context, searchableCustomers, customerIds),
    loadSummaries(context, searchableCompanies, companyIds),
    loadSummaries(context, searchableProducts, productIds),
  ]);
  return { ...documents, customers, companies, products };
}
