import type { ReactElement } from 'react';

import type { Invoice } from '@/api/generated';
import { describeMethod, HistorySection } from '@/features/ledger';
import { useFormatters } from '@/utils';

export function InvoiceHistory({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatDateTime } = useFormatters();
  const { history, createdAt, voidedAt } = invoice;
  return (
    <HistorySection
      entries={history}
      getCounterpart={({ paymentMethod, paymentReference }) =>
        paymentMethod && describeMethod(paymentMethod, paymentReference)
      }
      openingEntry={{
        key: 'issued',
        icon: 'reader-outline',
        tone: 'info',
        title: 'Invoice issued',
        metadata: formatDateTime(createdAt),
      }}
      closingEntry={
        voidedAt
          ? {
              key: 'voided',
              icon: 'close-circle-outline',
              title: 'Order cancelled',
              metadata: formatDateTime(voidedAt),
            }
          : undefined
      }
    />
  );
}
