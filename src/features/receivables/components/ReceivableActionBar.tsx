import type { ReactElement } from 'react';

import type { Receivable } from '@/api/generated';
import { CollectionActionBar } from '@/features/ledger';
import { formatCount, useFormatters } from '@/utils';

export function ReceivableActionBar({ receivable }: { receivable: Receivable }): ReactElement {
  const { customer, overdueAmount, overdueCount } = receivable;
  const { formatMoney } = useFormatters();
  const overdueSentence =
    overdueCount > 0
      ? `${formatMoney(overdueAmount)} is overdue on ${formatCount(overdueCount, 'invoice')}.`
      : null;
  return <CollectionActionBar customer={customer} overdueSentence={overdueSentence} />;
}
