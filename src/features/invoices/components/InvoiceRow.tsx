import type { ReactElement } from 'react';

import type { InvoiceSummary } from '@/api/generated';
import { MetadataText, RecordRow, SplitLine } from '@/components/ui';
import { openInvoice } from '@/features/ledger';
import { joinMetadata, useFormatters } from '@/utils';

import { describeLateness, getInvoiceBadge } from '../invoiceStatuses';

export function InvoiceRow({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const { id, number, customerName, dueDate, daysOverdue, total, amountDue } = invoice;
  const { formatInlineDate, formatMoney, formatRelativeDays } = useFormatters();

  const badge = getInvoiceBadge(invoice);
  const metadata = joinMetadata(number, `due ${formatInlineDate(dueDate)}`);
  const balance = `${formatMoney(amountDue)} due`;
  const lateness = daysOverdue > 0 && describeLateness(daysOverdue);

  return (
    <RecordRow
      icon="reader-outline"
      tone={badge.tone}
      title={customerName}
      metadata={metadata}
      badge={badge}
      amount={total}
      footer={
        amountDue > 0 && (
          <SplitLine
            trailing={
              <MetadataText tone={badge.tone} weight="medium">
                {balance}
              </MetadataText>
            }
          >
            <MetadataText tone={lateness ? 'danger' : 'muted'}>
              {lateness || formatRelativeDays(dueDate)}
            </MetadataText>
          </SplitLine>
        )
      }
      accessibilityLabel={[
        customerName,
        metadata,
        badge.label,
        formatMoney(total),
        balance,
        lateness,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openInvoice(id)}
    />
  );
}
