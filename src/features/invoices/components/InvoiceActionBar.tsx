import type { ReactElement } from 'react';

import type { Invoice } from '@/api/generated';
import { CollectionActionBar } from '@/features/ledger';
import { useFormatters } from '@/utils';

export function InvoiceActionBar({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { id, customer, number, orderNumber, amountDue, dueDate, daysOverdue } = invoice;
  const { formatFullDate, formatMoney } = useFormatters();
  if (amountDue === 0) return null;

  const overdueSentence =
    daysOverdue > 0
      ? `Invoice ${number} for order ${orderNumber} was due on ${formatFullDate(dueDate)}, and ${formatMoney(amountDue)} is still unpaid.`
      : null;
  return (
    <CollectionActionBar customer={customer} invoiceId={id} overdueSentence={overdueSentence} />
  );
}
