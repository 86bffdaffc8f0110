import { and, type Column, eq, like, or, type SQL, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { createInputError } from '../../http/api-error.ts';
import { createKeyset, type Page, PAGE_SIZE, toPage } from '../../http/pagination.ts';
import type { SearchableListQuery } from './list-schemas.ts';
import { concatenateQueries, matchPrefix, matchStoreInTrigramIndex } from './search-expressions.ts';
import { loadSummaries, type Searchable } from './searchable.ts';

interface ListOptions extends SearchableListQuery {
  filterCondition?: SQL;
  /** Rows that match `query` through another record. They are listed last. */
  relatedMatchCondition?: SQL;
}

/** A list is a sequence of segments, each of which one index can serve. */
interface Segment {
  condition?: SQL;
  sortColumn: Column;
}

interface ListKey extends Record<string, unknown> {
  id: string;
  segmentIndex: number;
  sortValue: string;
}

export async function listRecords<Summary extends { id: string }>(
  context: StoreContext,
  searchable: Searchable<Summary>,
  options: ListOptions,
): Promise<Page<Summary>> {
  const keys = await selectListKeys(context, searchable, options);
  const { items, nextCursor } = toPage(keys, (key) => key.sortValue);
  const ids = items.map((key) => key.id);
  return {
    items: await loadSummaries(context, searchable, ids),
    nextCursor: nextCursor && [items.at(-1)?.segmentIndex, nextCursor].join('.'),
  };
}

function listSegments(
  storeId: string,
  searchable: Searchable<unknown>,
  { query, sort, relatedMatchCondition }: ListOptions,
): Segment[] {
  const { keyColumn, parseTerms } = searchable;
  const { sortName, searchText, lastUsedAt } = searchable.table;
  if (!query) return [{ sortColumn: sort === 'recent' ? lastUsedAt : sortName }];

  const { namePrefix, keyPrefix, wordPatterns } = parseTerms(query);
  const isInStore = matchStoreInTrigramIndex(searchable.table.storeId, storeId);
  const hasWords = and(...wordPatterns.map((pattern) => like(searchText, pattern))) ?? sql`false`;
  return [
    namePrefix ? { condition: matchPrefix(sortName, namePrefix), sortColumn: sortName } : undefined,
    keyColumn && { condition: matchPrefix(keyColumn, keyPrefix), sortColumn: keyColumn },
    { condition: and(isInStore, hasWords), sortColumn: sortName },
    relatedMatchCondition && { condition: relatedMatchCondition, sortColumn: sortName },
  ].filter((segment) => segment !== undefined);
}

async function selectListKeys(
  { database, store }: StoreContext,
  searchable: Searchable<unknown>,
  options: ListOptions,
): Promise<ListKey[]> {
  const { table, visibilityCondition } = searchable;
  const segments = listSegments(store.id, searchable, options);
  const start = parseListCursor(options.cursor, segments.length);
  const isListed = and(eq(table.storeId, store.id), visibilityCondition, options.filterCondition);

  const queries = segments.map(({ condition, sortColumn }, index) => {
    const isRecentFirst = sortColumn === table.lastUsedAt;
    const keyset = createKeyset({
      sortColumn,
      sortType: isRecentFirst ? 'instant' : 'text',
      idColumn: table.id,
      direction: isRecentFirst ? 'descending' : 'ascending',
      cursor: index === start.segmentIndex ? start.keysetCursor : undefined,
    });
    const isInEarlierSegment = or(...segments.slice(0, index).map((segment) => segment.condition));
    const isNew = isInEarlierSegment && sql`${isInEarlierSegment} is not true`;
    return sql`
      select ${table.id}, ${index}::int as "segmentIndex", to_json(${sortColumn}) as "sortValue"
      from ${table} where ${and(isListed, condition, isNew, keyset.condition)}
      order by ${sql.join(keyset.orderBy, sql`, `)} limit ${keyset.limit}`;
  });

  const { rows } = await database.execute<ListKey>(sql`
    select * from (${concatenateQueries(queries.slice(start.segmentIndex))}) as list_keys
    limit ${PAGE_SIZE + 1}`);
  return rows;
}

/** A cursor is a segment's index, a period, and the keyset cursor within that segment. */
function parseListCursor(
  cursor: string | undefined,
  segmentCount: number,
): { segmentIndex: number; keysetCursor?: string } {
  if (cursor === undefined) return { segmentIndex: 0 };
  const [, indexText, keysetCursor] = /^(\d)\.(.+)$/.exec(cursor) ?? [];
  if (keysetCursor === undefined || Number(indexText) >= segmentCount) {
    throw createInputError({ cursor: 'must be the nextCursor of a page of this list' });
  }
  return { segmentIndex: Number(indexText), keysetCursor };
}
