import type { ReactElement } from 'react';

import { refundOrder, type Order } from '@/api/generated';
import { CorrectionSheet } from '@/features/ledger';

interface RefundOrderSheetProps {
  order: Pick<Order, 'id' | 'number' | 'appliedTotal'>;
  onClose: () => void;
}

export function RefundOrderSheet({ order, onClose }: RefundOrderSheetProps): ReactElement {
  return (
    <CorrectionSheet
      title={`Refund order ${order.number}`}
      message="Records money that you return to the customer yourself, and lowers total sales. Stock doesn't change. This can't be undone."
      verb="Refund"
      successMessage="Refund recorded"
      maximumAmount={order.appliedTotal}
      saveCorrection={(body) => refundOrder({ path: { id: order.id }, body })}
      onClose={onClose}
    />
  );
}
