import { and, eq } from 'drizzle-orm';
import { addCalendarDays } from '../../calendar/dates.ts';
import type { StoreContext } from '../../context.ts';
import { insertRows } from '../../db/bulk-writes.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError } from '../../http/api-error.ts';
import { assertCurrentVersion } from '../../http/record-version.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import { changeInvoice, type LedgerDraft } from '../ledger/ledger-draft.ts';
import { pickBilledFields } from '../ledger/new-records.ts';
import { chooseLocation, lockLocations } from '../locations/lock-locations.ts';
import { type ComposedDocument, composeDocument } from '../sales-documents/compose-document.ts';
import { markRecentlyUsed } from '../sales-documents/mark-recently-used.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import { getOrder } from './get-order.ts';
import { type LockedOrder, lockOrder } from './lock-order.ts';
import { recordOrderEvent } from './order-history.ts';
import { isOrderEditable } from './order-rules.ts';
import { reserveStock } from './order-stock.ts';
import type { OrderDetail, OrderUpdate } from './schemas.ts';
import { orderLines, orders } from './tables.ts';

export async function updateOrder(
  context: StoreContext,
  orderId: string,
  input: OrderUpdate,
): Promise<OrderDetail> {
  await changeStoreRecords(context, (transaction) =>
    changeLedger(transaction, async (draft) => {
      const locations = await lockLocations(transaction);
      const order = await lockOrder(draft, orderId);
      assertCurrentVersion(input.version, order.version);
      if (!isOrderEditable(order, order.invoice)) {
        throw new ApiError(
          'order_not_editable',
          `order with id=${orderId} is external or closed, or has money applied or credited`,
        );
      }

      const document = await composeDocument(transaction, input, order);
      const location = chooseLocation(locations, input.locationId ?? order.locationId ?? undefined);
      await replaceContent(transaction, order, document, location.id);
      reviseInvoice(draft, order, document);
      await recordOrderEvent(transaction, { orderId, type: 'edited' });
      await markRecentlyUsed(transaction, document);
    }),
  );
  return getOrder(context, orderId);
}

async function replaceContent(
  transaction: StoreContext,
  order: LockedOrder,
  document: ComposedDocument,
  locationId: string,
): Promise<void> {
  const { database } = transaction;
  const { storeId, id: orderId } = order;
  const lines = await reserveStock(transaction, document.lines, locationId, order);

  await database
    .update(orders)
    .set({ ...document.fields, locationId, version: order.version + 1 })
    .where(matchRecord(orders, storeId, orderId));
  await database
    .delete(orderLines)
    .where(and(eq(orderLines.storeId, storeId), eq(orderLines.orderId, orderId)));
  await insertRows(
    database,
    orderLines,
    lines.map((line) => ({ ...line, storeId, orderId })),
  );
}

function reviseInvoice(
  draft: LedgerDraft,
  order: LockedOrder,
  { customer, fields, lines }: ComposedDocument,
): void {
  const { invoice } = order;
  const dueDate =
    customer.id === order.customerId
      ? invoice.dueDate
      : addCalendarDays(invoice.issueDate, customer.paymentTermsDays);
  changeInvoice(invoice, { ...pickBilledFields(fields), dueDate });
  draft.soldLinesChanges.push(
    { sign: -1, saleDate: invoice.issueDate, lines: order.lines },
    { sign: 1, saleDate: invoice.issueDate, lines },
  );
}
