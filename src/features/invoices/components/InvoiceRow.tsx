import type { ReactElement } from 'react';

import type { InvoiceSummary } from '@/api/generated';
import { MetadataText, RecordRow, SplitLine } from '@/components/ui';
import { openInvoice } from '@/features/ledger';
import { joinMetadata, useFormatters } from '@/utils';

import { describeLateness, getInvoiceBadge } from '../invoiceStatuses';

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  /** For one customer's list, where the number is the title. */
  hidesCustomer?: boolean;
}

export function InvoiceRow({ invoice, hidesCustomer = false }: InvoiceRowProps): ReactElement {
  const { id, number, customerName, dueDate, daysOverdue, total, amountDue } = invoice;
  const { formatInlineDate, formatMoney, formatRelativeDays } = useFormatters();

  const badge = getInvoiceBadge(invoice);
  const [title, metadata] = hidesCustomer
    ? [number, `Due ${formatInlineDate(dueDate)}`]
    : [customerName, joinMetadata(number, `due ${formatInlineDate(dueDate)}`)];
  const balance = `${formatMoney(amountDue)} due`;
  const lateness = daysOverdue > 0 && describeLateness(daysOverdue);

  return (
    <RecordRow
      icon="reader-outline"
      tone={badge.tone}
      title={title}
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
      accessibilityLabel={[title, metadata, badge.label, formatMoney(total), balance, lateness]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openInvoice(id)}
    />
  );
}
