import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import type { CustomerContact } from '@/api/generated';
import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { useDisclosure } from '@/hooks';

import { RecordPaymentButton } from './RecordPaymentButton';
import { ReminderSheet } from './ReminderSheet';

interface CollectionActionBarProps {
  customer: CustomerContact;
  invoiceId?: string;
  /** The reminder's sentence that says what is overdue; null when nothing is. */
  overdueSentence: string | null;
}

/** "Send reminder" and "Record payment", for an invoice or for a customer's whole balance. */
export function CollectionActionBar({
  customer,
  invoiceId,
  overdueSentence,
}: CollectionActionBarProps): ReactElement | null {
  const reminderSheet = useDisclosure();
  const offlineReason = useOfflineReason('record or assign payments');
  const { canManagePayments } = usePermissions();
  if (!canManagePayments && overdueSentence === null) return null;

  return (
    <>
      <ActionBar disabledReason={canManagePayments ? offlineReason : undefined}>
        {overdueSentence !== null && (
          <Button variant="secondary" label="Send reminder" onPress={reminderSheet.open} />
        )}
        {canManagePayments && (
          <RecordPaymentButton customerId={customer.id} invoiceId={invoiceId} />
        )}
      </ActionBar>
      {overdueSentence !== null && (
        <ReminderSheet
          customer={customer}
          overdueSentence={overdueSentence}
          isOpen={reminderSheet.isOpen}
          onClose={reminderSheet.close}
        />
      )}
    </>
  );
}
