import { router } from 'expo-router';

import type { Order } from '@/api/generated';

export function openReorder({ id }: Order): void {
  router.push({ pathname: '/orders/new', params: { reorderId: id } });
}

/** Says why an order whose `isEditable` is false cannot be edited. */
export function describeEditRestriction({ source, status }: Order): string {
  if (source === 'storefront') return 'Its items come from your online store';
  if (source === 'import') return 'Its items come from an imported file';
  if (status === 'cancelled') return "A cancelled order can't be edited";
  if (status === 'completed') return "A completed order can't be edited";
  return 'It already has a payment, refund or write-off';
}
