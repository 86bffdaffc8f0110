import { useApiMutation } from '@/api';
import type { Order, OrderStatus } from '@/api/generated';
import { changeOrderStatusMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useConfirm, type Action, type SheetAction } from '@/components/ui';
import { useFormatters } from '@/utils';

import { ORDER_STATUSES } from '../orderStatuses';

const STATUS_TEXTS: Record<OrderStatus, { description: string; successMessage: string }> = {
  pending: { description: 'Not started yet', successMessage: 'Order moved to Pending' },
  processing: {
    description: 'Being picked and packed',
    successMessage: 'Order moved to Processing',
  },
  on_hold: { description: 'Paused for now', successMessage: 'Order put on hold' },
  completed: { description: 'Shipped or handed over', successMessage: 'Order completed' },
  cancelled: {
    description: "Voids the invoice. This can't be undone",
    successMessage: 'Order cancelled',
  },
};

const USUAL_TRANSITIONS: Partial<Record<OrderStatus, { status: OrderStatus; label: string }>> = {
  pending: { status: 'processing', label: 'Process order' },
  on_hold: { status: 'processing', label: 'Resume order' },
  processing: { status: 'completed', label: 'Complete order' },
};

interface StatusChange {
  /** One action per status that the user may set. */
  statusActions: SheetAction[];
  /** Sets the status that usually follows. Absent for a completed or cancelled order. */
  advanceAction: Action | undefined;
  isPending: boolean;
}

export function useStatusChange(order: Order): StatusChange {
  const confirm = useConfirm();
  const { formatMoney } = useFormatters();
  const { mutate, isPending } = useApiMutation(changeOrderStatusMutation(), {
    successMessage: ({ status }) => STATUS_TEXTS[status].successMessage,
    errorMessages: { invalid_transition: "Someone else just changed this order's status." },
  });

  function confirmCancellation(): Promise<boolean> {
    const consequences = [
      `Invoice ${order.invoiceNumber} for ${formatMoney(order.total)} will be voided.`,
      order.appliedTotal > 0 &&
        `The ${formatMoney(order.appliedTotal)} already paid becomes unapplied, for you to assign or refund.`,
      order.source === 'app' && 'Reserved stock is released.',
      "This can't be undone.",
    ];
    return confirm({
      title: 'Cancel this order?',
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
  }

  async function changeStatus(status: OrderStatus): Promise<void> {
    if (status === 'cancelled' && !(await confirmCancellation())) return;
    mutate({ path: { id: order.id }, body: { status } });
  }

  const statusActions = order.nextStatuses.map((status): SheetAction => ({
    ...ORDER_STATUSES[status],
    ...(status === 'cancelled' && { tone: 'danger' }),
    description: STATUS_TEXTS[status].description,
    onPress: () => changeStatus(status),
  }));
  const transition = USUAL_TRANSITIONS[order.status];
  const advanceAction =
    transition && order.nextStatuses.includes(transition.status)
      ? { label: transition.label, onPress: () => changeStatus(transition.status) }
      : undefined;
  return { statusActions, advanceAction, isPending };
}
