import type { OrderCounts, OrderFilter } from '@/api/generated';

interface OrderFilterDefinition {
  value: OrderFilter;
  label: string;
  countName: keyof OrderCounts;
  emptyTitle: string;
  emptyMessage: string;
}

export const ORDER_FILTERS: readonly OrderFilterDefinition[] = [
  {
    value: 'unpaid',
    label: 'Unpaid',
    countName: 'unpaid',
    emptyTitle: 'No unpaid orders',
    emptyMessage: 'Nothing is due on any order.',
  },
  {
    value: 'on_hold',
    label: 'On hold',
    countName: 'onHold',
    emptyTitle: 'No orders on hold',
    emptyMessage: 'Orders that you put on hold appear here.',
  },
  {
    value: 'failed_payment',
    label: 'Failed payment',
    countName: 'failedPayment',
    emptyTitle: 'No failed payments',
    emptyMessage: 'Orders whose last payment was declined or bounced appear here.',
  },
];
