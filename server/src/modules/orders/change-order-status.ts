import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError } from '../../http/api-error.ts';
import { changeLedger } from '../ledger/change-ledger.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { voidInvoice } from '../ledger/void-invoice.ts';
import { chooseLocation, lockLocations } from '../locations/lock-locations.ts';
import type { Location } from '../locations/tables.ts';
import { changeStoreRecords } from '../stores/announce-change.ts';
import type { User } from '../users/tables.ts';
import { getOrder } from './get-order.ts';
import { type LockedOrder, lockOrder } from './lock-order.ts';
import { recordOrderEvent } from './order-history.ts';
import { listPermittedStatuses } from './order-rules.ts';
import { NEXT_ORDER_STATUSES, type OrderStatus } from './order-status.ts';
import { moveStockForStatus } from './order-stock.ts';
import type { OrderDetail } from './schemas.ts';
import { orders } from './tables.ts';

/** Setting the current status changes nothing, so a retry after a lost response succeeds. */
export async function changeOrderStatus(
  context: StoreContext,
  orderId: string,
  status: OrderStatus,
): Promise<OrderDetail> {
  await changeStoreRecords(context, (transaction) =>
    changeLedger(transaction, (draft) => applyStatus(draft, orderId, status)),
  );
  return getOrder(context, orderId);
}

async function applyStatus(
  draft: LedgerDraft,
  orderId: string,
  status: OrderStatus,
): Promise<void> {
  const { transaction } = draft;
  const locations = await lockLocations(transaction);
  const order = await lockOrder(draft, orderId);
  if (order.status === status) return;
  assertTransitionPermitted(order, status, transaction.user);

  if (status === 'cancelled') {
    await voidInvoice(draft, order.invoice);
    draft.soldLinesChanges.push({
      sign: -1,
      saleDate: order.invoice.issueDate,
      lines: order.lines,
    });
  }
  const locationId = getActiveLocationId(order, locations);
  await moveStockForStatus(transaction, { ...order, locationId }, status);
  await transaction.database
    .update(orders)
    .set({ status, locationId })
    .where(matchRecord(orders, order.storeId, orderId));
  await recordOrderEvent(transaction, { orderId, type: 'status_changed', status });
}

function assertTransitionPermitted(
  order: LockedOrder,
  status: OrderStatus,
  user: User | null,
): void {
  if (!NEXT_ORDER_STATUSES[order.status].includes(status)) {
    throw new ApiError('invalid_transition', `status=${order.status} cannot change to ${status}`, {
      details: { status: order.status },
    });
  }
  if (!listPermittedStatuses(order, order.invoice, user).includes(status)) {
    throw new ApiError(
      'forbidden',
      'Cancelling an order with allocations or credit notes requires a finance role',
    );
  }
}

/** An order that reopens after its location was deactivated moves to the default location. */
function getActiveLocationId(order: LockedOrder, locations: Location[]): string | null {
  const isDeactivated = locations.some(({ id, active }) => id === order.locationId && !active);
  return isDeactivated ? chooseLocation(locations).id : order.locationId;
}
