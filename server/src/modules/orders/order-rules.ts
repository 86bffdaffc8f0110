import { getCreditedTotal } from '../invoices/invoice-balance.ts';
import type { Invoice } from '../invoices/tables.ts';
import { FINANCE_ROLES } from '../users/roles.ts';
import type { User } from '../users/tables.ts';
import { NEXT_ORDER_STATUSES, OPEN_ORDER_STATUSES, type OrderStatus } from './order-status.ts';
import type { Order } from './tables.ts';

export function isOrderEditable(order: Order, invoice: Invoice): boolean {
  return (
    order.source === 'app' && OPEN_ORDER_STATUSES.includes(order.status) && !hasSettlements(invoice)
  );
}

/** Cancelling reverses allocations, which staff may not do. A null user is the storefront. */
export function listPermittedStatuses(
  order: Order,
  invoice: Invoice,
  user: User | null,
): OrderStatus[] {
  const canCancel = !user || FINANCE_ROLES.includes(user.role) || !hasSettlements(invoice);
  return NEXT_ORDER_STATUSES[order.status].filter((status) => status !== 'cancelled' || canCancel);
}

function hasSettlements(invoice: Invoice): boolean {
  return invoice.appliedTotal > 0 || getCreditedTotal(invoice) > 0;
}
