import type { StoreContext } from '../../context.ts';
import { lockStock, moveStock, type StockMovement } from '../inventory/move-stock.ts';
import type { DocumentLine } from '../sales-documents/compose-document.ts';
import { OPEN_ORDER_STATUSES } from './order-status.ts';
import type { Order, OrderLine } from './tables.ts';

/** Everything that decides an order's effect on stock. */
interface StockState extends Pick<Order, 'status' | 'locationId'> {
  lines: Pick<OrderLine, 'productId' | 'stockQuantity'>[];
}

/**
 * Reserves stock for the lines of a new or edited order, in place of `previousState`. Returns the
 * lines with the quantity that each one reserved.
 */
export async function reserveStock(
  transaction: StoreContext,
  lines: DocumentLine[],
  locationId: string,
  previousState?: StockState,
): Promise<(DocumentLine & { stockQuantity: number })[]> {
  const trackedProductIds = await lockStock(
    transaction,
    listProductIds([...lines, ...(previousState?.lines ?? [])]),
  );
  const reservedLines = lines.map((line) => ({
    ...line,
    stockQuantity: trackedProductIds.has(line.productId) ? line.quantity : 0,
  }));

  await moveStock(transaction, [
    ...(previousState ? listMovements(previousState, -1) : []),
    ...listMovements({ status: 'pending', locationId, lines: reservedLines }, 1),
  ]);
  return reservedLines;
}

/** Replaces an order's effect on stock by that of its next status. */
export async function moveStockForStatus(
  transaction: StoreContext,
  state: StockState,
  nextStatus: Order['status'],
): Promise<void> {
  await lockStock(transaction, listProductIds(state.lines));
  await moveStock(transaction, [
    ...listMovements(state, -1),
    ...listMovements({ ...state, status: nextStatus }, 1),
  ]);
}

/** An open order reserves stock, a completed one has deducted it, and a cancelled one has no effect. */
function listMovements({ status, locationId, lines }: StockState, sign: 1 | -1): StockMovement[] {
  return lines.flatMap(({ productId, stockQuantity }) => {
    if (!locationId || !productId || stockQuantity === 0) return [];
    const quantity = sign * stockQuantity;
    return {
      productId,
      locationId,
      onHand: status === 'completed' ? -quantity : 0,
      reserved: OPEN_ORDER_STATUSES.includes(status) ? quantity : 0,
    };
  });
}

function listProductIds(lines: { productId: string | null }[]): string[] {
  return lines.flatMap((line) => line.productId ?? []);
}
