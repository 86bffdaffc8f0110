import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import type { Invoice } from '@/api/generated';
import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { RecordPaymentButton } from '@/features/ledger';
import { useDisclosure } from '@/hooks';

import { ReminderSheet } from './ReminderSheet';

export function InvoiceActionBar({ invoice }: { invoice: Invoice }): ReactElement | null {
  const reminderSheet = useDisclosure();
  const offlineReason = useOfflineReason('record or assign payments');
  const canRecordPayment = usePermissions().canManagePayments && invoice.amountDue > 0;
  const isOverdue = invoice.daysOverdue > 0;
  if (!canRecordPayment && !isOverdue) return null;

  return (
    <>
      <ActionBar disabledReason={canRecordPayment ? offlineReason : undefined}>
        {isOverdue && (
          <Button variant="secondary" label="Send reminder" onPress={reminderSheet.open} />
        )}
        {canRecordPayment && (
          <RecordPaymentButton customerId={invoice.customerId} invoiceId={invoice.id} />
        )}
      </ActionBar>
      <ReminderSheet
        invoice={invoice}
        isOpen={reminderSheet.isOpen}
        onClose={reminderSheet.close}
      />
    </>
  );
}
