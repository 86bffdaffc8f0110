export const ORDER_STATUSES = [
  'pending',
  'processing',
  'on_hold',
  'completed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The statuses in which an order holds a stock reservation. */
export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['pending', 'processing', 'on_hold'];

export const NEXT_ORDER_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  pending: ['processing', 'on_hold', 'completed', 'cancelled'],
  processing: ['pending', 'on_hold', 'completed', 'cancelled'],
  on_hold: ['pending', 'processing', 'completed', 'cancelled'],
  completed: ['processing'],
  cancelled: [],
};
