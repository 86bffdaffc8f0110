import { getTableColumns, sql } from 'drizzle-orm';
import { getToday, type StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customers } from '../customers/tables.ts';
import { customerContactFields } from '../ledger/customer-account.ts';
import { extractAllocations, listInvoiceHistory } from '../ledger/ledger-history.ts';
import { filterOpenEntries } from '../ledger/open-entries.ts';
import { orders } from '../orders/tables.ts';
import { listUnappliedPayments } from '../payments/payment-summaries.ts';
import { getCreditedTotal } from './invoice-balance.ts';
import { deriveInvoiceState } from './invoice-summaries.ts';
import type { InvoiceDetail } from './schemas.ts';
import { invoices } from './tables.ts';

const selectInvoice = definePreparedQuery('select_invoice_detail', (database) =>
  database
    .select({
      ...getTableColumns(invoices),
      customer: customerContactFields,
      orderNumber: orders.number,
      itemCount: orders.itemCount,
    })
    .from(invoices)
    .innerJoin(orders, matchRecord(orders, invoices.storeId, invoices.orderId))
    .innerJoin(customers, matchRecord(customers, invoices.storeId, invoices.customerId))
    .where(matchRecord(invoices, sql.placeholder('storeId'), sql.placeholder('invoiceId'))),
);

export async function getInvoice(context: StoreContext, invoiceId: string): Promise<InvoiceDetail> {
  const [[invoice], history] = await Promise.all([
    selectInvoice(context.database, { storeId: context.store.id, invoiceId }),
    listInvoiceHistory(context, invoiceId),
  ]);
  if (!invoice) throw createNotFoundError('invoice', invoiceId);

  return {
    ...invoice,
    ...deriveInvoiceState(invoice, getToday(context)),
    customerName: invoice.customer.name,
    creditedTotal: getCreditedTotal(invoice),
    allocations: extractAllocations(history),
    writeOffs: filterOpenEntries(history, 'write_off').map((writeOff) => ({
      ...writeOff,
      amount: writeOff.remainingAmount,
    })),
    unappliedPayments:
      invoice.amountDue > 0 ? await listUnappliedPayments(context, invoice.customerId) : [],
    history,
  };
}
