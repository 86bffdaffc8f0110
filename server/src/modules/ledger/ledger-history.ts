import { and, type Column, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { invoices } from '../invoices/tables.ts';
import { payments } from '../payments/tables.ts';
import { users } from '../users/tables.ts';
import { filterOpenEntries } from './open-entries.ts';
import { type PaymentAllocation, paymentAllocationSchema } from './schemas.ts';
import { ledgerEntries, type LedgerEntry } from './tables.ts';

interface HistoryEntry extends LedgerEntry {
  paymentMethod: string | null;
  paymentReference: string | null;
  invoiceNumber: string | null;
  authorName: string | null;
}

function defineHistoryQuery(
  name: string,
  referenceColumn: Column,
): (context: StoreContext, id: string) => Promise<HistoryEntry[]> {
  const selectEntries = definePreparedQuery(name, (database) =>
    database
      .select({
        ...getTableColumns(ledgerEntries),
        paymentMethod: payments.method,
        paymentReference: payments.reference,
        invoiceNumber: invoices.number,
        authorName: users.name,
      })
      .from(ledgerEntries)
      .leftJoin(payments, matchRecord(payments, ledgerEntries.storeId, ledgerEntries.paymentId))
      .leftJoin(invoices, matchRecord(invoices, ledgerEntries.storeId, ledgerEntries.invoiceId))
      .leftJoin(users, matchRecord(users, ledgerEntries.storeId, ledgerEntries.authorId))
      .where(
        and(
          eq(ledgerEntries.storeId, sql.placeholder('storeId')),
          eq(referenceColumn, sql.placeholder('id')),
        ),
      )
      .orderBy(desc(ledgerEntries.sequence)),
  );
  return ({ database, store }, id) => selectEntries(database, { storeId: store.id, id });
}

export const listPaymentHistory = defineHistoryQuery(
  'select_payment_history',
  ledgerEntries.paymentId,
);
export const listInvoiceHistory = defineHistoryQuery(
  'select_invoice_history',
  ledgerEntries.invoiceId,
);

export function extractAllocations(history: HistoryEntry[]): PaymentAllocation[] {
  return filterOpenEntries(history, 'allocation').map((allocation) =>
    paymentAllocationSchema.parse({ ...allocation, amount: allocation.remainingAmount }),
  );
}
