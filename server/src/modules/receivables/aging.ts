import { and, type Column, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { sumOrZero } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import { hasAmountDue } from '../invoices/invoice-summaries.ts';
import { invoices } from '../invoices/tables.ts';
import type { ReceivableTotals } from './schemas.ts';

/** Rows that each hold the amount and the number of open invoices with one due date. */
interface DueRows {
  dueDate: Column;
  amount: Column;
  invoiceCount: SQLWrapper;
}

/** An aggregate that ages rows as of the query's `today` placeholder. */
export function aggregateAging({ dueDate, amount, invoiceCount }: DueRows): SQL<ReceivableTotals> {
  const daysOverdue = sql`${sql.placeholder('today')}::date - ${dueDate}`;
  const isOverdue = sql`${daysOverdue} > 0`;
  return sql`json_build_object(
    'amountDue', ${sumOrZero(amount)},
    'openCount', ${sumOrZero(invoiceCount)},
    'overdueAmount', ${sumOrZero(amount, isOverdue)},
    'overdueCount', ${sumOrZero(invoiceCount, isOverdue)},
    'daysOverdue', greatest(max(${daysOverdue}), 0),
    'aging', json_build_object(
      'notDue', ${sumOrZero(amount, sql`${daysOverdue} <= 0`)},
      'days1To30', ${sumOrZero(amount, sql`${daysOverdue} between 1 and 30`)},
      'days31To60', ${sumOrZero(amount, sql`${daysOverdue} between 31 and 60`)},
      'days61To90', ${sumOrZero(amount, sql`${daysOverdue} between 61 and 90`)},
      'over90Days', ${sumOrZero(amount, sql`${daysOverdue} > 90`)}))`;
}

const invoiceAging = aggregateAging({
  dueDate: invoices.dueDate,
  amount: invoices.amountDue,
  invoiceCount: sql`1`,
});

const isOpenInvoiceOfCustomer = and(
  eq(invoices.storeId, customers.storeId),
  eq(invoices.customerId, customers.id),
  hasAmountDue,
);

/** A subquery that ages the open invoices of the outer query's customer. */
export const customerAging: SQL<ReceivableTotals> = sql`(select ${invoiceAging} from ${invoices} where ${isOpenInvoiceOfCustomer})`;
