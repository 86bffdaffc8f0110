import { max } from 'date-fns/max';
import { voidInvoice } from '../ledger/void-invoice.ts';
import type { OrderStatus } from '../orders/order-status.ts';
import { addOrder } from './add-order.ts';
import {
  type AcceptedResult,
  applyDeliveries,
  type Delivery,
  isRepeatedDelivery,
  isStaleDelivery,
  lockDeliveries,
  type UpsertResult,
} from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { backdateDraft } from './order-accounts.ts';
import {
  addOrderEvent,
  type BatchOrder,
  loadOrderBatch,
  type OrderBatch,
  saveOrderBatch,
} from './order-batch.ts';
import { applyPaidAmount, DEFAULT_PAYMENT_METHOD, getKnownPaidAmount } from './order-payments.ts';
import { applyRefundedAmount } from './order-refunds.ts';
import { createFieldError } from './record-assertions.ts';
import { reviseOrder } from './revise-order.ts';
import type { ExternalOrder } from './schemas.ts';

/**
 * The number of statements does not depend on the batch size, except for one per notification and
 * one per stored order whose allocations or write-offs are reversed.
 */
export async function upsertOrders(
  sync: ExternalSync,
  records: ExternalOrder[],
): Promise<UpsertResult[]> {
  const deliveries = await lockDeliveries(sync, 'order', records, (record) => record.externalId);
  const batch = await loadOrderBatch(
    sync,
    deliveries.filter((delivery) => !isStale(delivery)),
  );
  const results = await applyDeliveries(
    sync,
    deliveries,
    ({ record }) => applyOrder(batch, record),
    isStale,
  );
  await saveOrderBatch(batch);
  return results;
}

/** A file of unknown age must not overwrite an order that the storefront keeps current. */
function isStale(delivery: Delivery<ExternalOrder>): boolean {
  if (delivery.record.updatedAt) return isStaleDelivery(delivery);
  return delivery.version.updatedAt !== null || isRepeatedDelivery(delivery);
}

async function applyOrder(batch: OrderBatch, record: ExternalOrder): Promise<AcceptedResult> {
  const { draft } = batch;
  const storedOrder = batch.ordersByExternalId.get(record.externalId);
  assertRefundWithinPaid(record, storedOrder);
  const batchOrder = storedOrder ?? addOrder(batch, record);
  const isRevised = storedOrder !== undefined && (await reviseOrder(batch, storedOrder, record));

  const changedAt = max([
    record.createdAt,
    record.updatedAt ?? (storedOrder ? draft.transaction.now : record.createdAt),
  ]);
  const paidAt = record.paidAt ?? (storedOrder ? changedAt : record.createdAt);
  const payment = await applyPaidAmount(draft, batchOrder, record.paidAmount, {
    method: record.paymentMethod || DEFAULT_PAYMENT_METHOD,
    reference: record.paymentReference || null,
    receivedAt: paidAt,
    externalId: null,
  });
  const refundDraft = backdateDraft(draft, record.refundedAt ?? max([changedAt, paidAt]));
  const refundedAmount = await applyRefundedAmount(refundDraft, batchOrder, record.refundedAmount);
  const hasNewStatus = await applyStatus(
    batch,
    batchOrder,
    record.status,
    max([changedAt, paidAt]),
  );

  const { id } = batchOrder.order;
  if (!storedOrder) return { outcome: 'created', id };
  const isChanged = isRevised || hasNewStatus || payment !== undefined || refundedAmount > 0;
  return { outcome: isChanged ? 'updated' : 'unchanged', id };
}

function assertRefundWithinPaid(record: ExternalOrder, storedOrder: BatchOrder | undefined): void {
  const paidAmount = Math.max(record.paidAmount, storedOrder ? getKnownPaidAmount(storedOrder) : 0);
  if (record.refundedAmount <= paidAmount) return;
  const message = `refundedAmount=${record.refundedAmount} exceeds paidAmount=${paidAmount}`;
  throw createFieldError('invalid_input', 'refundedAmount', message);
}

/**
 * A status that was set in the app stays until the sender reports a different one than before.
 * Cancellation is final. Returns true if the status changed.
 */
async function applyStatus(
  batch: OrderBatch,
  batchOrder: BatchOrder,
  status: OrderStatus | undefined,
  changedAt: Date,
): Promise<boolean> {
  const { order, invoice, lines, state } = batchOrder;
  if (status === undefined || status === state.reportedStatus) return false;
  state.reportedStatus = status;
  if (status === order.status || order.status === 'cancelled') return false;

  if (status === 'cancelled') {
    await voidInvoice(backdateDraft(batch.draft, changedAt), invoice);
    batch.draft.soldLinesChanges.push({ sign: -1, saleDate: invoice.issueDate, lines });
  }
  order.status = status;
  batch.changedOrders.add(batchOrder);
  addOrderEvent(batch, batchOrder, { type: 'status_changed', status, createdAt: changedAt });
  return true;
}
