import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { matchRecord, type QueryClauses } from '../../db/expressions.ts';
import type { Preparable } from '../../db/prepared-query.ts';
import { customers } from '../customers/tables.ts';
import type { QuoteSummary } from './schemas.ts';
import { quotes } from './tables.ts';

/** Reads list rows. `condition` and `orderBy` can use the columns of `quotes` and `customers`. */
export function selectQuoteSummaries(
  { database, store }: StoreContext,
  clauses: QueryClauses,
): Promise<QuoteSummary[]> {
  return buildQuoteSummaryQuery(database, store.id, clauses);
}

export function buildQuoteSummaryQuery(
  database: Database,
  storeId: string | Placeholder,
  { condition, orderBy, limit }: QueryClauses,
): Promise<QuoteSummary[]> & Preparable<QuoteSummary[]> {
  const { id, number, customerId, status, itemCount, total, expiresAt, createdAt } = quotes;
  return database
    .select({
      id,
      number,
      customerId,
      customerName: customers.name,
      status,
      itemCount,
      total,
      expiresAt,
      createdAt,
    })
    .from(quotes)
    .innerJoin(customers, matchRecord(customers, quotes.storeId, quotes.customerId))
    .where(and(eq(quotes.storeId, storeId), condition))
    .orderBy(...orderBy)
    .limit(limit);
}

/** Matches the quotes of a company's contacts. The array makes PostgreSQL find those contacts first. */
export function matchCompanyQuotes(storeId: string, companyId: string): SQL {
  const isContact = and(eq(customers.storeId, storeId), eq(customers.companyId, companyId));
  return sql`${quotes.customerId} = any(array(select ${customers.id} from ${customers} where ${isContact}))`;
}
