import { and, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { insertRows } from '../../db/bulk-writes.ts';
import type { DocumentLine } from '../sales-documents/compose-document.ts';
import { quoteLines } from './tables.ts';

export function matchQuoteLines(
  storeId: string | SQLWrapper,
  quoteId: string | SQLWrapper,
): SQL | undefined {
  return and(eq(quoteLines.storeId, storeId), eq(quoteLines.quoteId, quoteId));
}

export async function insertQuoteLines(
  { database, store }: StoreContext,
  quoteId: string,
  lines: DocumentLine[],
): Promise<void> {
  await insertRows(
    database,
    quoteLines,
    lines.map((line) => ({ ...line, storeId: store.id, quoteId })),
  );
}

/** Reads a quote's lines without their ids, for copying to an order. */
export function selectQuoteLines(
  { database, store }: StoreContext,
  quoteId: string,
): Promise<DocumentLine[]> {
  const { position, productId, productName, sku, quantity, unitPrice, lineTotal } = quoteLines;
  return database
    .select({ position, productId, productName, sku, quantity, unitPrice, lineTotal })
    .from(quoteLines)
    .where(matchQuoteLines(store.id, quoteId))
    .orderBy(position);
}
