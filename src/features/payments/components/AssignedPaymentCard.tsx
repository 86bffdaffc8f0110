import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { PaymentSummary } from '@/api/generated';
import { AmountHeader, Card, CardSection, Row } from '@/components/ui';
import { describeMethod } from '@/features/ledger';
import { joinMetadata, useFormatters } from '@/utils';

import { getPaymentBadge } from '../paymentBadge';

/** The money that is being assigned, with a link to the payment's detail screen. */
export function AssignedPaymentCard({ payment }: { payment: PaymentSummary }): ReactElement {
  const { id, customerName, amount, unapplied, method, reference, receivedAt } = payment;
  const { formatDate, formatMoney } = useFormatters();
  return (
    <Card>
      <CardSection>
        <AmountHeader
          label={unapplied < amount ? `Left of ${formatMoney(amount)}` : undefined}
          amount={unapplied}
          badge={getPaymentBadge(payment)}
          metadata={joinMetadata(
            customerName,
            describeMethod(method, reference),
            formatDate(receivedAt),
          )}
        />
      </CardSection>
      <Row title="Payment details" onPress={() => router.dismissTo(`/payments/${id}`)} />
    </Card>
  );
}
