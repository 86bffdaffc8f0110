import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import type { PaymentSummary } from '@/api/generated';
import { MetadataText, ProgressBar, RecordRow, SplitLine } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { describeMethod, getMethodIcon, openAssignment, openPayment } from '@/features/ledger';
import { joinMetadata, useFormatters } from '@/utils';

import { getPaymentBadge } from '../paymentBadge';

/** A payment that the user can assign opens at its proposal, so accepting it takes one more tap. */
export function PaymentRow({ payment }: { payment: PaymentSummary }): ReactElement {
  const { id, customerName, amount, appliedTotal, unapplied, method, reference } = payment;
  const { formatDate, formatMoney } = useFormatters();
  const { canManagePayments } = usePermissions();
  const canAssign = useIsOnline() && canManagePayments && unapplied > 0;

  const badge = getPaymentBadge(payment);
  const metadata = joinMetadata(formatDate(payment.receivedAt), describeMethod(method, reference));
  const remainder = payment.assignment === 'partial' && `${formatMoney(unapplied)} unapplied`;

  return (
    <RecordRow
      icon={getMethodIcon(method)}
      tone={badge.tone}
      title={customerName}
      metadata={metadata}
      badge={badge}
      amount={amount}
      footer={
        remainder && (
          <SplitLine trailing={<MetadataText>{remainder}</MetadataText>}>
            <View aria-hidden>
              <ProgressBar
                accessibilityLabel="Assigned"
                progress={appliedTotal / (appliedTotal + unapplied)}
              />
            </View>
          </SplitLine>
        )
      }
      accessibilityLabel={[customerName, metadata, badge.label, formatMoney(amount), remainder]
        .filter(Boolean)
        .join(', ')}
      onPress={() => (canAssign ? openAssignment(id) : openPayment(id))}
    />
  );
}
