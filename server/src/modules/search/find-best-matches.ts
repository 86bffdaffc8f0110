import { and, eq, getTableName, like, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import {
  buildLimit,
  concatenateQueries,
  createOpaqueParameter,
  matchPrefix,
  matchStoreInTrigramIndex,
} from './search-expressions.ts';
import type { Searchable } from './searchable.ts';

export const MATCHES_PER_GROUP = 5;

/** LIKE ALL cannot use an index, so the longest words are also parameters of their own. */
const INDEXED_PATTERN_NAMES = ['firstPattern', 'secondPattern', 'thirdPattern'];

const RECENT_ROW_COUNT = 300;

/**
 * Defines a query for the ids of a table's best matches. Its cost is bounded because a word that is
 * common fills the group from the prefix indexes or the recently used rows, and only a word that is
 * rare, and therefore cheap there, reaches the trigram index.
 */
export function defineBestMatchQuery(
  searchable: Searchable<unknown>,
): (context: StoreContext, query: string) => Promise<string[]> {
  const selectIds = definePreparedQuery(`search_${getTableName(searchable.table)}`, (database) =>
    database.select({ id: sql<string>`id` }).from(sql`(${buildMatchQuery(searchable)}) as matches`),
  );

  return async ({ database, store }, query) => {
    const terms = searchable.parseTerms(query);
    const { wordPatterns } = terms;
    if (wordPatterns.length === 0) return [];
    const indexedPatterns = Object.fromEntries(
      INDEXED_PATTERN_NAMES.map((name, index) => [name, wordPatterns[index] ?? wordPatterns[0]]),
    );
    const rows = await selectIds(database, { ...terms, ...indexedPatterns, storeId: store.id });
    return rows.map((row) => row.id);
  };
}

function buildMatchQuery({ table, keyColumn, visibilityCondition }: Searchable<unknown>): SQL {
  const { id, sortName, searchText, lastUsedAt } = table;
  const storeId = createOpaqueParameter('storeId', 'uuid');
  const limit = buildLimit(MATCHES_PER_GROUP);
  const isListed = and(eq(table.storeId, storeId), visibilityCondition);
  const hasNamePrefix = matchPrefix(sortName, createOpaqueParameter('namePrefix', 'text'));
  const hasKeyPrefix = keyColumn
    ? matchPrefix(keyColumn, createOpaqueParameter('keyPrefix', 'text'))
    : sql`false`;
  const hasWordsOnly = sql`${searchText} like all(${createOpaqueParameter('wordPatterns', 'text[]')})
    and (${hasNamePrefix} or ${hasKeyPrefix}) is not true`;
  const hasTrigrams = and(
    matchStoreInTrigramIndex(table.storeId, storeId),
    visibilityCondition,
    ...INDEXED_PATTERN_NAMES.map((name) => like(searchText, createOpaqueParameter(name, 'text'))),
  );

  return sql`
    with recent_matches as materialized (
      select ${id} from (
        select * from ${table} where ${isListed}
        order by ${lastUsedAt} desc, ${id} desc ${buildLimit(RECENT_ROW_COUNT)}
      ) as ${table} where ${hasWordsOnly}
    ), trigram_matches as materialized (
      select ${id} from ${table} where ${hasTrigrams} and ${hasWordsOnly}
    )
    ${concatenateQueries([
      sql`select ${id} from ${table} where ${isListed} and ${hasNamePrefix}
        order by ${sortName}, ${id} ${limit}`,
      sql`select ${id} from ${table} where ${isListed} and ${hasKeyPrefix} and not ${hasNamePrefix}
        order by ${keyColumn ?? id} ${limit}`,
      sql`select id from recent_matches`,
      sql`select id from trigram_matches where id not in (select id from recent_matches)`,
    ])} ${limit}`;
}
