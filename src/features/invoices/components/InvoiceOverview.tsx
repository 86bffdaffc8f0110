import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Invoice } from '@/api/generated';
import { AmountHeader, AmountRow, Card, CardSection, Row } from '@/components/ui';
import { CustomerContactRow } from '@/features/ledger';
import { formatCount, joinMetadata, useFormatters } from '@/utils';

import { describeLateness, getInvoiceBadge } from '../invoiceStatuses';

function BalanceRows({ invoice }: { invoice: Invoice }): ReactElement {
  const deductions = [
    { label: 'Refunded', amount: invoice.refundedTotal },
    { label: 'Written off', amount: invoice.writtenOffTotal },
    { label: 'Cancelled', amount: invoice.voidedAt ? invoice.total - invoice.creditedTotal : 0 },
    {
      label: invoice.refundedTotal > 0 ? 'Paid after refunds' : 'Payments',
      amount: invoice.appliedTotal,
    },
  ].filter(({ amount }) => amount > 0);

  return (
    <CardSection className="gap-1">
      <AmountRow label="Total" amount={invoice.total} />
      {deductions.map(({ label, amount }) => (
        <AmountRow key={label} label={label} amount={-amount} />
      ))}
      <AmountRow
        isTotal
        label="Amount due"
        amount={invoice.amountDue}
        tone={invoice.daysOverdue > 0 ? 'danger' : 'default'}
      />
    </CardSection>
  );
}

/** The invoice's balance, its customer and its order. */
export function InvoiceOverview({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatDate, formatInlineDate } = useFormatters();
  const { dueDate, daysOverdue } = invoice;
  return (
    <>
      <Card>
        <CardSection>
          <AmountHeader
            label={invoice.amountDue > 0 ? 'Amount due' : 'Invoice total'}
            amount={invoice.amountDue || invoice.total}
            badge={getInvoiceBadge(invoice)}
            metadata={
              invoice.amountDue > 0
                ? joinMetadata(
                    `Due ${formatInlineDate(dueDate)}`,
                    daysOverdue > 0 && describeLateness(daysOverdue),
                  )
                : `Due date: ${formatDate(dueDate)}`
            }
          />
        </CardSection>
        <BalanceRows invoice={invoice} />
      </Card>
      <Card>
        <CustomerContactRow customer={invoice.customer} />
        <Row
          icon="receipt-outline"
          title={`Order ${invoice.orderNumber}`}
          subtitle={joinMetadata(
            formatDate(invoice.issueDate),
            formatCount(invoice.itemCount, 'item'),
          )}
          onPress={() => router.push(`/orders/${invoice.orderId}`)}
        />
      </Card>
    </>
  );
}
