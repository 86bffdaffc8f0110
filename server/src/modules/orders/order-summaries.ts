import { and, eq, type Placeholder } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { matchRecord, type QueryClauses } from '../../db/expressions.ts';
import type { Preparable } from '../../db/prepared-query.ts';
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

type OrderRow = Omit<OrderSummary, 'paymentStatus' | 'displayedPaymentStatus'> &
  InvoiceBalance & { discountAmount: number };

/** Reads list rows. `condition` and `orderBy` can use the columns of `orders` and `invoices`. */
export async function selectOrderSummaries(
  { database, store }: StoreContext,
  clauses: QueryClauses,
): Promise<(OrderSummary & OrderRow)[]> {
  return (await buildOrderRowQuery(database, store.id, clauses)).map(toOrderSummary);
}

export function buildOrderRowQuery(
  database: Database,
  storeId: string | Placeholder,
  { condition, orderBy, limit }: QueryClauses,
): Promise<OrderRow[]> & Preparable<OrderRow[]> {
  return database
    .select({
      id: orders.id,
      number: orders.number,
      customerId: orders.customerId,
      customerName: customers.name,
      status: orders.status,
      itemCount: orders.itemCount,
      subtotal: orders.subtotal,
      tax: orders.tax,
      notes: orders.notes,
      quoteId: orders.quoteId,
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
    .where(and(eq(orders.storeId, storeId), condition))
    .orderBy(...orderBy)
    .limit(limit);
}

export function toOrderSummary(row: OrderRow): OrderSummary & OrderRow {
  return {
    ...row,
    paymentStatus: getPaymentStatus(row),
    displayedPaymentStatus: getDisplayedPaymentStatus(row),
  };
}
