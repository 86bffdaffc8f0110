import { asc, type Column, desc, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createInputError } from './api-error.ts';
import { dateSchema, idSchema, instantInputSchema } from './fields.ts';

export const PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(4000).optional().describe('`nextCursor` of the previous page.'),
});

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const SORT_VALUE_SCHEMAS = {
  instant: instantInputSchema,
  date: dateSchema,
  integer: z.int(),
  text: z.string().refine((text) => !text.includes('\0')),
};

type SortValue = Date | string | number;

interface KeysetOptions {
  sortColumn: Column | SQL;
  sortType: keyof typeof SORT_VALUE_SCHEMAS;
  idColumn: Column;
  direction: 'ascending' | 'descending';
  cursor: string | undefined;
}

export interface Keyset {
  condition: SQL | undefined;
  orderBy: SQL[];
  /** One more than a page holds: the extra row tells `toPage` that another page exists. */
  limit: number;
}

/** Returns the clauses of a query for the page after `cursor`. */
export function createKeyset(options: KeysetOptions): Keyset {
  const { sortColumn, sortType, idColumn, direction, cursor } = options;
  const [sort, operator] = direction === 'ascending' ? [asc, sql`>`] : [desc, sql`<`];
  const key = cursor === undefined ? undefined : decodeCursor(cursor, sortType);
  return {
    condition: key && sql`(${sortColumn}, ${idColumn}) ${operator} (${key[0]}, ${key[1]})`,
    orderBy: [sort(sortColumn), sort(idColumn)],
    limit: PAGE_SIZE + 1,
  };
}

export function toPage<Item extends { id: string }>(
  rows: Item[],
  getSortValue: (item: Item) => SortValue,
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || !lastItem) return { items, nextCursor: null };

  const key = JSON.stringify([getSortValue(lastItem), lastItem.id]);
  return { items, nextCursor: Buffer.from(key).toString('base64url') };
}

export function decodeCursor(
  cursor: string,
  sortType: KeysetOptions['sortType'],
): [SortValue, string] {
  try {
    const key: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple([SORT_VALUE_SCHEMAS[sortType], idSchema]).parse(key);
  } catch {
    throw createInputError({ cursor: 'must be the nextCursor of a page of this list' });
  }
}
