import type { ReactElement } from 'react';

import type { Order } from '@/api/generated';
import { AmountRow, Badge, Card, CardSection, Money, Row, SectionHeader } from '@/components/ui';
import { describeLateness } from '@/features/invoices';
import { openInvoice, openPayment } from '@/features/ledger';
import { useFormatters } from '@/utils';

import { listAppliedPayments } from '../appliedPayments';

function InvoiceRow({ order }: { order: Order }): ReactElement {
  const { countDaysFromToday, formatInlineDate } = useFormatters();
  const isDue = order.amountDue > 0;
  const daysLate = isDue ? -countDaysFromToday(order.dueDate) : 0;
  const closedText = order.status === 'cancelled' ? 'Void' : 'Nothing due';
  return (
    <Row
      icon="reader-outline"
      title={`Invoice ${order.invoiceNumber}`}
      subtitle={isDue ? `Due ${formatInlineDate(order.dueDate)}` : closedText}
      trailing={daysLate > 0 && <Badge tone="danger" label={describeLateness(daysLate)} />}
      onPress={() => openInvoice(order.invoiceId)}
    />
  );
}

/** The invoice, the payments applied to it, and how they lead from the total to the amount due. */
export function OrderPayments({ order }: { order: Order }): ReactElement {
  const { total, appliedTotal, refundedTotal, writtenOffTotal, amountDue } = order;
  const { formatInlineDate } = useFormatters();
  return (
    <>
      <SectionHeader title="Payment" />
      <Card>
        <InvoiceRow order={order} />
        {listAppliedPayments(order.history).map(({ paymentId, amount, firstAppliedAt }) => (
          <Row
            key={paymentId}
            icon="wallet-outline"
            tone="success"
            title="Payment"
            subtitle={`Assigned ${formatInlineDate(firstAppliedAt)}`}
            trailing={<Money amount={amount} />}
            onPress={() => openPayment(paymentId)}
          />
        ))}
        {order.status !== 'cancelled' && (
          <CardSection className="gap-1">
            {amountDue !== total && <AmountRow label="Order total" amount={total} />}
            {refundedTotal > 0 && <AmountRow label="Refunds" amount={-refundedTotal} />}
            {writtenOffTotal > 0 && <AmountRow label="Write-offs" amount={-writtenOffTotal} />}
            {appliedTotal > 0 && <AmountRow label="Payments" amount={-appliedTotal} />}
            <AmountRow isTotal label="Amount due" amount={amountDue} />
          </CardSection>
        )}
      </Card>
    </>
  );
}
