import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import type { Order } from '@/api/generated';
import { ActionBar } from '@/components/layout';
import { ActionSheet, Button } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { RecordPaymentButton } from '@/features/ledger';
import { useDisclosure } from '@/hooks';

import { useStatusChange } from '../hooks/useStatusChange';
import { openReorder } from '../orderActions';

export function OrderActionBar({ order }: { order: Order }): ReactElement {
  const { canManagePayments } = usePermissions();
  const { statusActions, advanceAction, isPending } = useStatusChange(order);
  const statusSheet = useDisclosure();
  const offlineReason = useOfflineReason('change this order');
  const canRecordPayment = canManagePayments && order.amountDue > 0;
  const showsAdvance = !canRecordPayment && advanceAction !== undefined;
  const isOffline = offlineReason !== undefined;

  const reorderButton = <Button label="Reorder" onPress={() => openReorder(order)} />;
  if (statusActions.length === 0) return <ActionBar>{reorderButton}</ActionBar>;

  return (
    <>
      <ActionBar disabledReason={offlineReason}>
        <Button
          variant="secondary"
          label="Change status"
          loading={isPending && !showsAdvance}
          disabled={isOffline || isPending}
          onPress={statusSheet.open}
        />
        {showsAdvance && <Button {...advanceAction} loading={isPending} disabled={isOffline} />}
        {!showsAdvance && !canRecordPayment && reorderButton}
        {canRecordPayment && (
          <RecordPaymentButton customerId={order.customerId} invoiceId={order.invoiceId} />
        )}
      </ActionBar>
      <ActionSheet
        isOpen={statusSheet.isOpen}
        onClose={statusSheet.close}
        title="Change status to"
        actions={statusActions}
      />
    </>
  );
}
