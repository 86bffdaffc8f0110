import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord, selectChildRows } from '../../db/expressions.ts';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { customers } from '../customers/tables.ts';
import { getDisplayedPaymentStatus, getPaymentStatus } from '../invoices/invoice-balance.ts';
import { invoices } from '../invoices/tables.ts';
import { locations } from '../locations/tables.ts';
import { quotes } from '../quotes/tables.ts';
import { customerSales } from '../rollups/tables.ts';
import {
  allTimeSalesCondition,
  documentCustomerFields,
} from '../sales-documents/document-customer.ts';
import { listOrderHistory } from './order-history.ts';
import { isOrderEditable, listPermittedStatuses } from './order-rules.ts';
import { orderInvoiceCondition } from './order-summaries.ts';
import type { OrderDetail } from './schemas.ts';
import { orderLines, orders } from './tables.ts';

const selectOrder = definePreparedQuery('select_order_detail', (database) =>
  database
    .select({
      order: orders,
      invoice: invoices,
      customer: documentCustomerFields,
      locationName: locations.name,
      quoteNumber: quotes.number,
      lines: selectChildRows(getTableColumns(orderLines), {
        from: orderLines,
        where: and(eq(orderLines.storeId, orders.storeId), eq(orderLines.orderId, orders.id)),
        orderBy: orderLines.position,
      }),
    })
    .from(orders)
    .innerJoin(invoices, orderInvoiceCondition)
    .innerJoin(customers, matchRecord(customers, orders.storeId, orders.customerId))
    .leftJoin(customerSales, allTimeSalesCondition)
    .leftJoin(locations, matchRecord(locations, orders.storeId, orders.locationId))
    .leftJoin(quotes, matchRecord(quotes, orders.storeId, orders.quoteId))
    .where(matchRecord(orders, sql.placeholder('storeId'), sql.placeholder('orderId'))),
);

export async function getOrder(context: StoreContext, orderId: string): Promise<OrderDetail> {
  const [[row], history] = await Promise.all([
    selectOrder(context.database, { storeId: context.store.id, orderId }),
    listOrderHistory(context, orderId),
  ]);
  if (!row) throw createNotFoundError('order', orderId);

  const { order, invoice, ...relatedFields } = row;
  return {
    ...order,
    ...relatedFields,
    customerName: row.customer.name,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    dueDate: invoice.dueDate,
    appliedTotal: invoice.appliedTotal,
    refundedTotal: invoice.refundedTotal,
    writtenOffTotal: invoice.writtenOffTotal,
    amountDue: invoice.amountDue,
    paymentStatus: getPaymentStatus(invoice),
    displayedPaymentStatus: getDisplayedPaymentStatus(invoice),
    isEditable: isOrderEditable(order, invoice),
    nextStatuses: listPermittedStatuses(order, invoice, context.user),
    history,
  };
}
