import type { ReactElement } from 'react';

import { refundPayment, type PaymentSummary } from '@/api/generated';
import { CorrectionSheet } from '@/features/ledger';

interface RefundPaymentSheetProps {
  payment: PaymentSummary;
  onClose: () => void;
}

export function RefundPaymentSheet({ payment, onClose }: RefundPaymentSheetProps): ReactElement {
  return (
    <CorrectionSheet
      title="Refund payment"
      message="Records money that you return to the customer yourself. Sales don't change. This can't be undone."
      verb="Refund"
      successMessage="Refund recorded"
      maximumAmount={payment.unapplied}
      saveCorrection={(body) => refundPayment({ path: { id: payment.id }, body })}
      onClose={onClose}
    />
  );
}
