import { matchRecord } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import { getDisplayedPaymentStatus, getInvoiceStatus } from '../invoices/invoice-balance.ts';
import { type Invoice, invoices } from '../invoices/tables.ts';
import { orderInvoiceCondition } from '../orders/order-summaries.ts';
import { orders } from '../orders/tables.ts';
import { defineExport } from './define-export.ts';
import { CUSTOMER_COLUMNS, customerFields, INVOICE_AMOUNT_COLUMNS } from './shared-columns.ts';

const index = { storeId: invoices.storeId, instant: invoices.createdAt, id: invoices.orderId };

/** An invoice that credit notes alone have settled is not reported as paid. */
function getStatus(invoice: Invoice): string {
  const status = getInvoiceStatus(invoice);
  return status === 'paid' ? getDisplayedPaymentStatus(invoice) : status;
}

export const exportInvoices = defineExport({
  index,
  selectRows: async (database, { condition, orderBy, limit }) =>
    database
      .select({ ...index, ...customerFields, invoice: invoices, orderNumber: orders.number })
      .from(invoices)
      .innerJoin(orders, orderInvoiceCondition)
      .innerJoin(customers, matchRecord(customers, invoices.storeId, invoices.customerId))
      .where(condition)
      .orderBy(...orderBy)
      .limit(limit),
  columns: {
    Invoice: ({ invoice }) => invoice.number,
    Order: (row) => row.orderNumber,
    'Issue date': ({ invoice }) => invoice.issueDate,
    'Due date': ({ invoice }) => invoice.dueDate,
    ...CUSTOMER_COLUMNS,
    Status: ({ invoice }) => getStatus(invoice),
    Currency: (_row, store) => store.currency,
    ...INVOICE_AMOUNT_COLUMNS,
  },
});
