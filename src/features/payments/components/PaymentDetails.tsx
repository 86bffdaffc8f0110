import type { ReactElement } from 'react';

import type { Payment } from '@/api/generated';
import { AmountHeader, AmountRow, Card, CardSection, Notice, SectionHeader } from '@/components/ui';
import {
  AllocationRow,
  CustomerContactRow,
  describeMethod,
  HistorySection,
  openInvoice,
} from '@/features/ledger';
import { joinMetadata, useFormatters } from '@/utils';

import { getPaymentBadge } from '../paymentBadge';

interface PaymentProps {
  payment: Payment;
}

function BalanceCard({ payment }: PaymentProps): ReactElement {
  const { formatInlineDate } = useFormatters();
  const { amount, appliedTotal, refundedTotal, unapplied, method, reference } = payment;
  return (
    <Card>
      <CardSection>
        <AmountHeader
          amount={amount}
          badge={getPaymentBadge(payment)}
          metadata={joinMetadata(
            `Received ${formatInlineDate(payment.receivedAt)}`,
            describeMethod(method, reference),
          )}
        />
      </CardSection>
      {!payment.voidedAt && (
        <CardSection className="gap-1">
          <AmountRow label="Applied" amount={appliedTotal} />
          {refundedTotal > 0 && <AmountRow label="Refunded" amount={refundedTotal} />}
          <AmountRow isTotal label="Unapplied" amount={unapplied} />
        </CardSection>
      )}
    </Card>
  );
}

export function PaymentDetails({ payment }: PaymentProps): ReactElement {
  const { formatDateTime } = useFormatters();
  return (
    <>
      <BalanceCard payment={payment} />
      {payment.voidedAt !== null && (
        <Notice tone="neutral" message="A voided payment isn't included in any total." />
      )}
      <Card>
        <CustomerContactRow customer={payment.customer} />
      </Card>
      {payment.allocations.length > 0 && (
        <>
          <SectionHeader title="Assigned to" />
          <Card>
            {payment.allocations.map((allocation) => (
              <AllocationRow
                key={allocation.id}
                allocation={allocation}
                icon="reader-outline"
                title={allocation.invoiceNumber}
                onPress={() => openInvoice(allocation.invoiceId)}
              />
            ))}
          </Card>
        </>
      )}
      <HistorySection
        entries={payment.history}
        getCounterpart={(entry) => entry.invoiceNumber}
        openingEntry={{
          key: 'recorded',
          icon: 'wallet-outline',
          tone: 'info',
          title: 'Payment recorded',
          metadata: joinMetadata(formatDateTime(payment.createdAt), payment.authorName),
        }}
      />
    </>
  );
}
