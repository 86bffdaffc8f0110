import type { Order, OrderHistoryEntry } from '@/api/generated';
import type { TimelineEntry } from '@/components/ui';
import type { Formatters } from '@/utils';

import { ORDER_STATUSES } from './orderStatuses';

const CREATION_TITLES: Record<Order['source'], string> = {
  app: 'Order created',
  storefront: 'Placed in the online store',
  import: 'Order imported',
};

export function describeHistoryEntry(
  entry: OrderHistoryEntry,
  source: Order['source'],
  { formatMoney }: Formatters,
): Pick<TimelineEntry, 'title' | 'icon' | 'tone'> {
  const amount = formatMoney(entry.amount ?? 0);
  switch (entry.type) {
    case 'created':
      return { title: CREATION_TITLES[source], icon: 'cart-outline', tone: 'neutral' };
    case 'edited':
      return { title: 'Order edited', icon: 'create-outline', tone: 'neutral' };
    case 'status_changed': {
      const { label, icon, tone } = ORDER_STATUSES[entry.status ?? 'pending'];
      return { title: `Moved to ${label}`, icon, tone };
    }
    case 'note':
      return { title: 'Note', icon: 'chatbox-ellipses-outline', tone: 'accent' };
    case 'payment_failed':
      return { title: 'Payment failed', icon: 'alert-circle-outline', tone: 'danger' };
    case 'allocation':
      return { title: `${amount} paid`, icon: 'wallet-outline', tone: 'success' };
    case 'allocation_reversal':
      return {
        title: `${amount} of a payment unassigned`,
        icon: 'arrow-undo-outline',
        tone: 'neutral',
      };
    case 'payment_void':
      return { title: `Payment of ${amount} voided`, icon: 'close-circle-outline', tone: 'danger' };
    case 'order_refund':
    case 'payment_refund':
      return { title: `${amount} refunded`, icon: 'return-down-back-outline', tone: 'warning' };
    case 'write_off':
      return { title: `${amount} written off`, icon: 'remove-circle-outline', tone: 'warning' };
    case 'write_off_reversal':
      return {
        title: `Write-off of ${amount} reversed`,
        icon: 'arrow-undo-outline',
        tone: 'neutral',
      };
  }
}
