import { matchRecord } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import { getDisplayedPaymentStatus } from '../invoices/invoice-balance.ts';
import { invoices } from '../invoices/tables.ts';
import { orderInvoiceCondition } from '../orders/order-summaries.ts';
import { orders } from '../orders/tables.ts';
import { defineExport } from './define-export.ts';
import { CUSTOMER_COLUMNS, customerFields, INVOICE_AMOUNT_COLUMNS } from './shared-columns.ts';

const index = { storeId: orders.storeId, instant: orders.createdAt, id: orders.id };
const { number, status, source, itemCount, subtotal } = orders;
const orderFields = { number, status, source, itemCount, subtotal };

export const exportOrders = defineExport({
  index,
  selectRows: async (database, { condition, orderBy, limit }) =>
    database
      .select({ ...index, ...orderFields, ...customerFields, invoice: invoices })
      .from(orders)
      .innerJoin(invoices, orderInvoiceCondition)
      .innerJoin(customers, matchRecord(customers, orders.storeId, orders.customerId))
      .where(condition)
      .orderBy(...orderBy)
      .limit(limit),
  columns: {
    Order: (row) => row.number,
    Date: (row) => row.instant,
    ...CUSTOMER_COLUMNS,
    Status: (row) => row.status,
    'Payment status': (row) => getDisplayedPaymentStatus(row.invoice),
    Source: (row) => row.source,
    Items: (row) => row.itemCount,
    Currency: (_row, store) => store.currency,
    Subtotal: (row) => ({ minorUnits: row.subtotal }),
    ...INVOICE_AMOUNT_COLUMNS,
    'Total sales': ({ invoice }) => ({ minorUnits: invoice.appliedTotal + invoice.amountDue }),
  },
});
