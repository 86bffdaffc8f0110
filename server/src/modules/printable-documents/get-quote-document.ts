import { and, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { companies } from '../companies/tables.ts';
import { customerCompanyCondition } from '../customers/customer-summaries.ts';
import { customers } from '../customers/tables.ts';
import { matchQuoteLines } from '../quotes/quote-lines.ts';
import { type Quote, quoteLines, quotes } from '../quotes/tables.ts';
import { breakDownTotal, type TotalBreakdown } from './amount-rows.ts';
import { deriveQuoteState, type QuoteState } from './badges.ts';
import {
  CONTENT_COLUMN_NAMES,
  type DocumentContent,
  type PrintedLine,
  type Recipient,
  recipientFields,
  selectPrintedLines,
} from './document-fields.ts';

export interface QuoteDocument
  extends
    DocumentContent,
    TotalBreakdown,
    QuoteState,
    Pick<Quote, 'id' | 'version' | 'createdAt' | 'sentAt' | 'expiresAt'> {
  title: string;
  recipient: Recipient;
  lines: PrintedLine[];
}

const quoteColumns = pick(quotes, [
  ...CONTENT_COLUMN_NAMES,
  'id',
  'version',
  'status',
  'createdAt',
  'sentAt',
  'expiresAt',
]);

/** A quote that does not meet `condition` is reported as missing. */
export async function getQuoteDocument(
  context: StoreContext,
  quoteId: string,
  condition?: SQL,
): Promise<QuoteDocument> {
  const [quote] = await context.database
    .select({
      ...quoteColumns,
      recipient: recipientFields,
      lines: selectPrintedLines(quoteLines, matchQuoteLines(quotes.storeId, quotes.id)),
    })
    .from(quotes)
    .innerJoin(customers, matchRecord(customers, quotes.storeId, quotes.customerId))
    .leftJoin(companies, customerCompanyCondition)
    .where(and(matchRecord(quotes, context.store.id, quoteId), condition));
  if (!quote) throw createNotFoundError('quote', quoteId);

  return {
    ...quote,
    ...breakDownTotal(quote),
    ...deriveQuoteState(quote, getToday(context)),
    title: `Quote ${quote.number}`,
  };
}
