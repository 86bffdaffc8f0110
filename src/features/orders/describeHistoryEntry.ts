import type { Order, OrderHistoryEntry } from '@/api/generated';
import type { TimelineEntry } from '@/components/ui';
import { LEDGER_ENTRY_APPEARANCES } from '@/features/ledger';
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
    default: {
      const { outcome, ...appearance } = LEDGER_ENTRY_APPEARANCES[entry.type];
      return { ...appearance, title: `${formatMoney(entry.amount ?? 0)} ${outcome}` };
    }
  }
}
