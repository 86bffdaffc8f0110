import type { SQL } from 'drizzle-orm';
import { selectChildRows } from '../../db/expressions.ts';
import { companies } from '../companies/tables.ts';
import { customers } from '../customers/tables.ts';
import type { Order, OrderLine, orderLines } from '../orders/tables.ts';
import type { quoteLines } from '../quotes/tables.ts';

/** The columns of an order or a quote that its customer may see. `notes` is internal. */
export const CONTENT_COLUMN_NAMES = [
  'number',
  'billingAddress',
  'shippingAddress',
  'subtotal',
  'discountAmount',
  'shippingAmount',
  'taxRatePpm',
  'tax',
  'total',
] as const;
export type DocumentContent = Pick<Order, (typeof CONTENT_COLUMN_NAMES)[number]>;

export type PrintedLine = Pick<
  OrderLine,
  'productName' | 'sku' | 'quantity' | 'unitPrice' | 'lineTotal'
>;

export interface Recipient {
  name: string;
  companyName: string | null;
  taxId: string | null;
}

/** For a query that left joins `companies` to `customers` on `customerCompanyCondition`. */
export const recipientFields = {
  name: customers.name,
  companyName: companies.name,
  taxId: companies.taxId,
};

export function selectPrintedLines(
  table: typeof orderLines | typeof quoteLines,
  where: SQL | undefined,
): SQL<PrintedLine[]> {
  const { productName, sku, quantity, unitPrice, lineTotal, position } = table;
  return selectChildRows(
    { productName, sku, quantity, unitPrice, lineTotal },
    { from: table, where, orderBy: position },
  );
}
