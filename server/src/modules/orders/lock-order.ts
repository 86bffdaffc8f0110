import { and, eq } from 'drizzle-orm';
import { matchRecord } from '../../db/expressions.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Invoice } from '../invoices/tables.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { lockOrderInvoices } from '../ledger/locks.ts';
import { type Order, type OrderLine, orderLines, orders } from './tables.ts';

export interface LockedOrder extends Order {
  lines: OrderLine[];
  invoice: Invoice;
}

/** Locks an order, and its invoice into `draft`. */
export async function lockOrder(draft: LedgerDraft, orderId: string): Promise<LockedOrder> {
  const { database, store } = draft.transaction;
  const [order] = await database
    .select()
    .from(orders)
    .where(matchRecord(orders, store.id, orderId))
    .for('no key update');
  if (!order) throw createNotFoundError('order', orderId);

  const lines = await database
    .select()
    .from(orderLines)
    .where(and(eq(orderLines.storeId, store.id), eq(orderLines.orderId, orderId)));
  return { ...order, lines, invoice: getOnlyRow(await lockOrderInvoices(draft, [orderId])) };
}
