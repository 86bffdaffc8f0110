import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import type { Order } from '@/api/generated';
import { MoreActionsButton } from '@/components/layout';
import { ActionSheet } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { RefundOrderSheet } from '@/features/invoices';
import { openInvoice } from '@/features/ledger';
import { useDisclosure } from '@/hooks';

import { describeEditRestriction, openReorder } from '../orderActions';

export function OrderMenu({ order }: { order: Order }): ReactElement {
  const { canManagePayments } = usePermissions();
  const offlineReason = useOfflineReason('edit it');
  const menu = useDisclosure();
  const refundSheet = useDisclosure();
  const editRestriction = order.isEditable ? offlineReason : describeEditRestriction(order);
  const canRefund = canManagePayments && order.appliedTotal > 0;

  return (
    <>
      <MoreActionsButton onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={`Order ${order.number}`}
        actions={[
          {
            label: 'Edit order',
            icon: 'create-outline',
            description: editRestriction,
            disabled: editRestriction !== undefined,
            onPress: () => router.push(`/orders/${order.id}/edit`),
          },
          {
            label: 'Reorder',
            icon: 'repeat-outline',
            description: 'Start a new order with the same items',
            onPress: () => openReorder(order),
          },
          {
            label: 'View invoice',
            icon: 'reader-outline',
            onPress: () => openInvoice(order.invoiceId),
          },
          canRefund && {
            label: 'Refund order',
            icon: 'return-down-back-outline',
            tone: 'danger',
            onPress: refundSheet.open,
          },
        ]}
      />
      {refundSheet.isOpen && <RefundOrderSheet order={order} onClose={refundSheet.close} />}
    </>
  );
}
