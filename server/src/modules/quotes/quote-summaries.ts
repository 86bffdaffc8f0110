import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import type { QuoteSummary } from './schemas.ts';
import { quotes } from './tables.ts';

/** Reads list rows. `condition` and `orderBy` can use the columns of `quotes` and `customers`. */
export function selectQuoteSummaries(
  { database, store }: StoreContext,
  { condition, orderBy, limit }: { condition: SQL | undefined; orderBy: SQL[]; limit: number },
): Promise<QuoteSummary[]> {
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
    .where(and(eq(quotes.storeId, store.id), condition))
    .orderBy(...orderBy)
    .limit(limit);
}

/** Matches the quotes of a company's contacts. The array makes PostgreSQL find those contacts first. */
export function matchCompanyQuotes(storeId: string, companyId: string): SQL {
  const isContact = and(eq(customers.storeId, storeId), eq(customers.companyId, companyId));
  return sql`${quotes.customerId} = any(array(select ${customers.id} from ${customers} where ${isContact}))`;
}
