import type { ReactElement } from 'react';

import type { PaymentSummary } from '@/api/generated';
import { Card, Row, SectionHeader } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { joinMetadata, useFormatters } from '@/utils';

import { openPayment } from '../ledgerRoutes';
import { describeMethod, getMethodIcon } from '../paymentMethods';

interface UnappliedPaymentsProps {
  payments: PaymentSummary[];
  /** The screen's customer. A row names any other payer, who is in the same company. */
  customerId: string;
  /** Called only for roles that can assign payments. */
  renderAssignControl: (payment: PaymentSummary) => ReactElement;
}

export function UnappliedPayments({
  payments,
  customerId,
  renderAssignControl,
}: UnappliedPaymentsProps): ReactElement | null {
  const { canManagePayments } = usePermissions();
  const { formatDate, formatMoney } = useFormatters();
  if (payments.length === 0) return null;

  return (
    <>
      <SectionHeader title="Available to assign" />
      <Card>
        {payments.map((payment) => (
          <Row
            key={payment.id}
            icon={getMethodIcon(payment.method)}
            tone="warning"
            title={`${formatMoney(payment.unapplied)} unapplied`}
            subtitle={joinMetadata(
              payment.customerId !== customerId && payment.customerName,
              formatDate(payment.receivedAt),
              describeMethod(payment.method, payment.reference),
            )}
            onPress={() => openPayment(payment.id)}
            controls={canManagePayments && renderAssignControl(payment)}
          />
        ))}
      </Card>
    </>
  );
}
