import { and, desc, eq, sql } from 'drizzle-orm';
import { parseDigits } from 'libphonenumber-js';
import type { StoreContext } from '../../context.ts';
import {
  defineDocumentQuery,
  type Documents,
  selectRecentDocumentIds,
} from '../customers/recent-documents.ts';
import { MATCHES_PER_GROUP } from './find-best-matches.ts';
import { splitWords } from './search-text.ts';
import {
  buildLimit,
  concatenateQueries,
  createOpaqueParameter,
  matchPrefix,
} from './search-expressions.ts';

/** How many numbers with the query's digits are compared with its letters. */
const NUMBER_CANDIDATE_COUNT = 25;

const selectDocuments = defineDocumentQuery('search', (table) => {
  const hasDigits = matchPrefix(table.numberDigits, createOpaqueParameter('digits', 'text'));
  const hasLetters = sql`${table.number} ilike all(${createOpaqueParameter('letterPatterns', 'text[]')})`;
  const idsByNumber = sql`
    select id from (
      select id, number from ${table}
      where ${and(eq(table.storeId, sql.placeholder('storeId')), hasDigits)}
      order by ${table.numberDigits} ${buildLimit(NUMBER_CANDIDATE_COUNT)}
    ) as ${table} where ${hasLetters} ${buildLimit(MATCHES_PER_GROUP)}`;
  const idsByCustomer = selectRecentDocumentIds(
    table,
    createOpaqueParameter('customerIds', 'uuid[]'),
  );

  return {
    condition: sql`${table.id} = any(array(${concatenateQueries([idsByNumber, idsByCustomer])}))`,
    orderBy: [
      sql`case when ${and(hasDigits, hasLetters)} then ${table.numberDigits} end nulls last`,
      desc(table.createdAt),
      desc(table.id),
    ],
    limit: MATCHES_PER_GROUP,
  };
});

/** Finds orders and quotes by number, then the newest ones of the matching customers. */
export async function findDocuments(
  context: StoreContext,
  query: string,
  customerIds: string[],
): Promise<Documents> {
  const digits = parseDigits(query) || null;
  if (digits === null && customerIds.length === 0) return { orders: [], quotes: [] };
  const letterPatterns = splitWords(query.replaceAll(/\p{N}/gu, ' ')).map(
    (letters) => `%${letters}%`,
  );
  return selectDocuments(context, { digits, letterPatterns, customerIds });
}
