import type { ReactElement } from 'react';

import { reverseAllocation, type PaymentAllocation } from '@/api/generated';
import { Row, type RowProps } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { joinMetadata, useFormatters } from '@/utils';

import { ReversalLink } from './ReversalLink';

interface AllocationRowProps extends Pick<RowProps, 'title' | 'icon' | 'onPress'> {
  allocation: PaymentAllocation;
}

export function AllocationRow({ allocation, ...rowProps }: AllocationRowProps): ReactElement {
  const { canManagePayments } = usePermissions();
  const { formatDate, formatMoney } = useFormatters();
  const { id, invoiceNumber, createdAt } = allocation;
  const amount = formatMoney(allocation.amount);

  return (
    <Row
      {...rowProps}
      tone="success"
      subtitle={joinMetadata(amount, formatDate(createdAt))}
      controls={
        canManagePayments && (
          <ReversalLink
            label="Unassign"
            accessibilityLabel={`Unassign ${amount} from ${invoiceNumber}`}
            confirmation={{
              title: `Unassign ${amount}?`,
              message: `It will be due on ${invoiceNumber} again, and you can assign the money elsewhere.`,
              confirmLabel: 'Unassign payment',
            }}
            successMessage="Payment unassigned"
            saveReversal={() => reverseAllocation({ path: { id } })}
          />
        )
      }
    />
  );
}
