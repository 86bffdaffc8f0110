import type { ReactElement } from 'react';

import { reverseWriteOff, type Invoice, type WriteOff } from '@/api/generated';
import { Card, Row, SectionHeader } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import {
  AllocationRow,
  describeMethod,
  getMethodIcon,
  openPayment,
  ReversalLink,
} from '@/features/ledger';
import { joinMetadata, useFormatters } from '@/utils';

function WriteOffRow({
  invoice,
  writeOff,
}: {
  invoice: Invoice;
  writeOff: WriteOff;
}): ReactElement {
  const canReverse = usePermissions().canManagePayments && invoice.voidedAt === null;
  const { formatDate, formatMoney } = useFormatters();
  const amount = formatMoney(writeOff.amount);

  return (
    <Row
      icon="remove-circle-outline"
      tone="warning"
      title="Write-off"
      subtitle={joinMetadata(amount, formatDate(writeOff.createdAt))}
      controls={
        canReverse && (
          <ReversalLink
            label="Reverse"
            accessibilityLabel={`Reverse the write-off of ${amount}`}
            confirmation={{
              title: 'Reverse this write-off?',
              message: `${amount} will be due on ${invoice.number} again, and count in total sales.`,
              confirmLabel: 'Reverse write-off',
            }}
            successMessage="Write-off reversed"
            saveReversal={() => reverseWriteOff({ path: { id: writeOff.id } })}
          />
        )
      }
    />
  );
}

/** The allocations and write-offs that currently lower the amount due. */
export function InvoiceSettlements({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { allocations, writeOffs } = invoice;
  if (allocations.length === 0 && writeOffs.length === 0) return null;

  return (
    <>
      <SectionHeader title={writeOffs.length > 0 ? 'Payments and write-offs' : 'Payments'} />
      <Card>
        {allocations.map((allocation) => (
          <AllocationRow
            key={allocation.id}
            allocation={allocation}
            icon={getMethodIcon(allocation.paymentMethod)}
            title={describeMethod(allocation.paymentMethod, allocation.paymentReference)}
            onPress={() => openPayment(allocation.paymentId)}
          />
        ))}
        {writeOffs.map((writeOff) => (
          <WriteOffRow key={writeOff.id} invoice={invoice} writeOff={writeOff} />
        ))}
      </Card>
    </>
  );
}
