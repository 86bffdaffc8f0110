import { randomUUID } from 'node:crypto';
import { issueInvoice } from '../ledger/new-records.ts';
import { resolveBuyer } from './buyers.ts';
import { createOrderState, type WritableOrder } from './order-accounts.ts';
import { addOrderEvent, type BatchOrder, type OrderBatch } from './order-batch.ts';
import { buildOrderContent } from './order-content.ts';
import type { ExternalOrder } from './schemas.ts';

/** Adds a new, unpaid order with its invoice to a batch. */
export function addOrder(batch: OrderBatch, record: ExternalOrder): BatchOrder {
  const { sync, draft } = batch;
  const { fields, lines } = buildOrderContent(record, batch.productsBySku);
  const customer = resolveBuyer(batch.buyers, record.customer ?? {}, record.createdAt);
  // A cancelled order starts as a pending one, so that it is cancelled like any other.
  const status =
    record.status === undefined || record.status === 'cancelled' ? 'pending' : record.status;
  const order: WritableOrder = {
    ...fields,
    storeId: customer.storeId,
    id: randomUUID(),
    externalId: record.externalId,
    customerId: customer.id,
    status,
    source: sync.source,
    locationId: null,
    quoteId: null,
    version: 1,
  };
  // `saveOrderBatch` replaces the number.
  const invoice = issueInvoice(draft, order, {
    number: order.id,
    paymentTermsDays: customer.paymentTermsDays,
  });
  draft.soldLinesChanges.push({ sign: 1, saleDate: invoice.issueDate, lines });

  const state = { ...createOrderState(order), reportedStatus: status };
  const batchOrder = { order, lines, invoice, state, savedEntries: [] };
  batch.ordersByExternalId.set(record.externalId, batchOrder);
  batch.newOrders.add(batchOrder);
  addOrderEvent(batch, batchOrder, { type: 'created', createdAt: order.createdAt });
  if (record.status !== 'cancelled') {
    batch.notifications.push({
      type: 'new_order',
      orderId: order.id,
      orderNumber: order.number,
      customerName: customer.name,
      total: order.total,
    });
  }
  return batchOrder;
}
