import type { StoreContext } from '../../context.ts';
import { findCompanyIds, searchableCompanies } from '../companies/company-summaries.ts';
import { findCustomerIds, searchableCustomers } from '../customers/customer-summaries.ts';
import { findProductIds, searchableProducts } from '../products/product-summaries.ts';
import { findDocuments } from './find-documents.ts';
import { findInvoices } from './find-invoices.ts';
import type { SearchResults } from './schemas.ts';
import { loadSummaries } from './searchable.ts';

export async function searchStore(context: StoreContext, query: string): Promise<SearchResults> {
  const [customerIds, companyIds, productIds, invoices] = await Promise.all([
    findCustomerIds(context, query),
    findCompanyIds(context, query),
    findProductIds(context, query),
    findInvoices(context, query),
  ]);
  const [documents, customers, companies, products] = await Promise.all([
    findDocuments(context, query, customerIds),
    loadSummaries(context, searchableCustomers, customerIds),
    loadSummaries(context, searchableCompanies, companyIds),
    loadSummaries(context, searchableProducts, productIds),
  ]);
  return { ...documents, invoices, customers, companies, products };
}
