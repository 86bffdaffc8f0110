import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import type { StoreContext } from '../../context.ts';
import { insertRows, updateRows } from '../../db/bulk-writes.ts';
import { equalsAny } from '../../db/expressions.ts';
import { createLedgerDraft, type LedgerDraft } from '../ledger/ledger-draft.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import type { NotificationContent } from '../notifications/schemas.ts';
import { orderEvents, orderLines, orders } from '../orders/tables.ts';
import type { Product } from '../products/tables.ts';
import { type BuyerIndex, loadBuyers, saveBuyers } from './buyers.ts';
import type { Delivery } from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { findProductsBySku } from './find-products.ts';
import { lockOrderAccounts, type OrderAccount, saveOrderAccounts } from './order-accounts.ts';
import type { LineContent } from './order-content.ts';
import type { ExternalOrder } from './schemas.ts';

type OrderEvent = typeof orderEvents.$inferInsert;

export interface BatchOrder extends OrderAccount {
  lines: LineContent[];
}

/** The rows that a batch of orders reads, changes in memory and then writes together. */
export interface OrderBatch {
  sync: ExternalSync;
  draft: LedgerDraft;
  buyers: BuyerIndex;
  productsBySku: Map<string, Product>;
  ordersByExternalId: Map<string | null, BatchOrder>;
  newOrders: Set<BatchOrder>;
  changedOrders: Set<BatchOrder>;
  events: OrderEvent[];
  notifications: NotificationContent[];
}

export async function loadOrderBatch(
  sync: ExternalSync,
  deliveries: Delivery<ExternalOrder>[],
): Promise<OrderBatch> {
  const { transaction } = sync;
  const draft = createLedgerDraft(transaction);
  const skus = deliveries.flatMap(({ record }) => record.lines.map((line) => line.sku));
  const storedOrderIds = compact(deliveries.map(({ version }) => version.recordId));
  return {
    sync,
    draft,
    buyers: await loadBuyers(transaction, compact(deliveries.map(({ record }) => record.customer))),
    productsBySku: await findProductsBySku(transaction, compact(skus)),
    ordersByExternalId: await lockStoredOrders(draft, storedOrderIds),
    newOrders: new Set(),
    changedOrders: new Set(),
    events: [],
    notifications: [],
  };
}

export function addOrderEvent(
  batch: OrderBatch,
  { order }: BatchOrder,
  { type, status = null, createdAt }: Pick<OrderEvent, 'type' | 'status' | 'createdAt'>,
): void {
  batch.events.push({ storeId: order.storeId, orderId: order.id, type, status, createdAt });
}

export async function saveOrderBatch(batch: OrderBatch): Promise<void> {
  const { sync, newOrders } = batch;
  await saveBuyers(batch.buyers);
  await saveOrderRows(batch);
  if (sync.shouldNotify) {
    for (const notification of batch.notifications)
      await notifyUsers(sync.transaction, notification);
  }

  // The counter is locked after every statement that can wait for an import.
  const invoiceNumbers = newOrders.size > 0 ? await sync.issueInvoiceNumbers(newOrders.size) : [];
  for (const [index, { invoice }] of [...newOrders].entries()) {
    invoice.number = invoiceNumbers[index] ?? invoice.number;
  }
  await saveOrderAccounts(sync, batch.draft, [...batch.ordersByExternalId.values()]);
}

async function saveOrderRows({
  sync,
  newOrders,
  changedOrders,
  events,
}: OrderBatch): Promise<void> {
  const { database, store } = sync.transaction;
  const changedRows = [...changedOrders].map(({ order }) => order);
  await insertRows(
    database,
    orders,
    [...newOrders].map(({ order }) => order),
  );
  if (changedRows.length > 0) {
    await updateRows(database, orders, changedRows);
    await database.delete(orderLines).where(
      matchLines(
        store.id,
        changedRows.map((order) => order.id),
      ),
    );
  }

  const lineRows = [...new Set([...newOrders, ...changedOrders])].flatMap(({ order, lines }) =>
    lines.map((line) => ({ ...line, storeId: store.id, orderId: order.id })),
  );
  await insertRows(database, orderLines, lineRows);
  await insertRows(database, orderEvents, events);
}

async function lockStoredOrders(
  draft: LedgerDraft,
  orderIds: string[],
): Promise<OrderBatch['ordersByExternalId']> {
  if (orderIds.length === 0) return new Map();
  const accounts = await lockOrderAccounts(draft, equalsAny(orders.id, orderIds));
  const linesByOrderId = await findLines(draft.transaction, orderIds);
  return new Map(
    accounts.map((account) => [
      account.order.externalId,
      { ...account, lines: linesByOrderId.get(account.order.id) ?? [] },
    ]),
  );
}

async function findLines(
  { database, store }: StoreContext,
  orderIds: string[],
): Promise<Map<string, LineContent[]>> {
  const rows = await database
    .select({
      orderId: orderLines.orderId,
      line: omit(getTableColumns(orderLines), ['storeId', 'id', 'orderId', 'stockQuantity']),
    })
    .from(orderLines)
    .where(matchLines(store.id, orderIds))
    .orderBy(orderLines.position);
  const groups = [...Map.groupBy(rows, (row) => row.orderId)];
  return new Map(groups.map(([orderId, group]) => [orderId, group.map((row) => row.line)]));
}

function matchLines(storeId: string, orderIds: string[]): SQL | undefined {
  return and(eq(orderLines.storeId, storeId), equalsAny(orderLines.orderId, orderIds));
}
