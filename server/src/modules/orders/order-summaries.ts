import { and, eq, type SQL } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import {
  getDisplayedPaymentStatus,
  getPaymentStatus,
  type InvoiceBalance,
} from '../invoices/invoice-balance.ts';
import { invoices } from '../invoices/tables.ts';
import type { OrderSummary } from './schemas.ts';
import { orders } from './tables.ts';

export const orderInvoiceCondition = and(
  eq(invoices.storeId, orders.storeId),
  eq(invoices.orderId, orders.id),
);

/** Reads list rows. `condition` and `orderBy` can use the columns of `orders` and `invoices`. */
export async function selectOrderSummaries(
  { database, store }: StoreContext,
  { condition, orderBy, limit }: { condition: SQL | undefined; orderBy: SQL[]; limit: number },
): Promise<(OrderSummary & InvoiceBalance & { discountAmount: number })[]> {
  const rows = await database
    .select({
      id: orders.id,
      number: orders.number,
      customerId: orders.customerId,
      customerName: customers.name,
      status: orders.status,
      itemCount: orders.itemCount,
      createdAt: orders.createdAt,
      total: invoices.total,
      discountAmount: invoices.discountAmount,
      appliedTotal: invoices.appliedTotal,
      refundedTotal: invoices.refundedTotal,
      writtenOffTotal: invoices.writtenOffTotal,
      amountDue: invoices.amountDue,
      paymentFailed: invoices.paymentFailed,
      voidedAt: invoices.voidedAt,
    })
    .from(orders)
    .innerJoin(invoices, orderInvoiceCondition)
    .innerJoin(customers, matchRecord(customers, orders.storeId, orders.customerId))
    .where(and(eq(orders.storeId, store.id), condition))
    .orderBy(...orderBy)
    .limit(limit);

  return rows.map((row) => ({
    ...row,
    paymentStatus: getPaymentStatus(row),
    displayedPaymentStatus: getDisplayedPaymentStatus(row),
  }));
}
