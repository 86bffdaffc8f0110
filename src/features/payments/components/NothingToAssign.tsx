import type { ReactElement } from 'react';

import type { PaymentSummary } from '@/api/generated';
import { ScrollBody } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useDisclosure } from '@/hooks';

import { AssignedPaymentCard } from './AssignedPaymentCard';
import { RefundPaymentSheet } from './RefundPaymentSheet';

export function NothingToAssign({ payment }: { payment: PaymentSummary }): ReactElement {
  const refundSheet = useDisclosure();
  return (
    <ScrollBody>
      <AssignedPaymentCard payment={payment} />
      {payment.unapplied > 0 ? (
        <EmptyState
          icon="reader-outline"
          title="No open invoices"
          message="Keep this money for the customer's next order, or refund it."
          action={{ label: 'Refund payment', onPress: refundSheet.open }}
        />
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing left to assign"
          message="This payment has no unapplied money."
        />
      )}
      {refundSheet.isOpen && <RefundPaymentSheet payment={payment} onClose={refundSheet.close} />}
    </ScrollBody>
  );
}
