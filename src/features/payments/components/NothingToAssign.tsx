import type { ReactElement } from 'react';

import type { PaymentSummary } from '@/api/generated';
import { ScrollBody } from '@/components/layout';
import { EmptyState } from '@/components/ui';

import { AssignedPaymentCard } from './AssignedPaymentCard';

export function NothingToAssign({ payment }: { payment: PaymentSummary }): ReactElement {
  return (
    <ScrollBody>
      <AssignedPaymentCard payment={payment} />
      {payment.unapplied > 0 ? (
        <EmptyState
          icon="reader-outline"
          title="No open invoices"
          message="Keep this money for the customer's next order, or refund it from the payment details."
        />
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing left to assign"
          message="This payment has no unapplied money."
        />
      )}
    </ScrollBody>
  );
}
