import { z } from 'zod';
import { companySummarySchema } from '../companies/schemas.ts';
import { customerSummarySchema } from '../customers/schemas.ts';
import { invoiceSummarySchema } from '../invoices/schemas.ts';
import { orderSummarySchema } from '../orders/schemas.ts';
import { productSummarySchema } from '../products/schemas.ts';
import { quoteSummarySchema } from '../quotes/schemas.ts';
import { searchQuerySchema } from './list-schemas.ts';

export const storeSearchQuerySchema = z.object({ query: searchQuerySchema });

export const searchResultsSchema = z
  .object({
    orders: z.array(orderSummarySchema),
    quotes: z.array(quoteSummarySchema),
    invoices: z.array(invoiceSummarySchema),
    customers: z.array(customerSummarySchema),
    companies: z.array(companySummarySchema),
    products: z.array(productSummarySchema),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.infer<typeof searchResultsSchema>;
