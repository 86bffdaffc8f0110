import type { StoreContext } from '../../context.ts';
import { insertRows } from '../../db/bulk-writes.ts';
import { createOnce } from '../idempotency/create-once.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { issueInvoice } from '../ledger/new-records.ts';
import { chooseLocation, lockLocations } from '../locations/lock-locations.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { type ComposedDocument, composeDocument } from '../sales-documents/compose-document.ts';
import { issueNumber } from '../sales-documents/document-numbers.ts';
import { markRecentlyUsed } from '../sales-documents/mark-recently-used.ts';
import { getOrder } from './get-order.ts';
import { recordOrderEvent } from './order-history.ts';
import { reserveStock } from './order-stock.ts';
import type { NewOrder, OrderDetail } from './schemas.ts';
import { orderLines, orders } from './tables.ts';

export async function createOrder(context: StoreContext, input: NewOrder): Promise<OrderDetail> {
  await createOnce(context, 'order', input, async (transaction) => {
    const document = await composeDocument(transaction, input);
    await insertOrder(transaction, document, { orderId: input.id, locationId: input.locationId });
  });
  return getOrder(context, input.id);
}

/** Stores a document as a pending order with its invoice, and reserves its stock. */
export async function insertOrder(
  transaction: StoreContext,
  document: ComposedDocument,
  { orderId, locationId, quoteId }: { orderId: string; locationId?: string; quoteId?: string },
): Promise<void> {
  const { database, store, now } = transaction;
  const { customer, fields } = document;
  const location = chooseLocation(await lockLocations(transaction), locationId);
  const number = await issueNumber(transaction, 'SO');
  const invoiceNumber = await issueNumber(transaction, 'INV');
  const lines = await reserveStock(transaction, document.lines, location.id);

  const order = { ...fields, storeId: store.id, id: orderId, number, quoteId, createdAt: now };
  await insertRows(database, orders, [
    { ...order, status: 'pending', source: 'app', locationId: location.id },
  ]);
  await insertRows(
    database,
    orderLines,
    lines.map((line) => ({ ...line, storeId: store.id, orderId })),
  );
  await recordOrderEvent(transaction, { orderId, type: 'created' });
  await markRecentlyUsed(transaction, document);
  await notifyUsers(transaction, {
    type: 'new_order',
    orderId,
    orderNumber: number,
    customerName: customer.name,
    total: order.total,
  });

  await changeLedger(transaction, (draft) => {
    const invoice = issueInvoice(draft, order, {
      number: invoiceNumber,
      paymentTermsDays: customer.paymentTermsDays,
    });
    draft.soldLinesChanges.push({ sign: 1, saleDate: invoice.issueDate, lines });
  });
}
