import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import type { Payment } from '@/api/generated';
import { ActionBar } from '@/components/layout';
import { ActionSheet, Button } from '@/components/ui';
import { openAssignment } from '@/features/ledger';
import { useDisclosure, type Disclosure } from '@/hooks';

import { RefundPaymentSheet } from './RefundPaymentSheet';
import { VoidPaymentSheet } from './VoidPaymentSheet';

interface PaymentActionsProps {
  payment: Payment;
  menu: Disclosure;
}

export function PaymentActions({ payment, menu }: PaymentActionsProps): ReactElement {
  const { id, unapplied, refundedTotal } = payment;
  const offlineReason = useOfflineReason('assign payments');
  const refundSheet = useDisclosure();
  const voidSheet = useDisclosure();

  return (
    <>
      {unapplied > 0 && (
        <ActionBar disabledReason={offlineReason}>
          <Button
            label="Assign payment"
            disabled={offlineReason !== undefined}
            onPress={() => openAssignment(id)}
          />
        </ActionBar>
      )}
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            label: 'Refund payment',
            icon: 'return-down-back-outline',
            description:
              unapplied > 0
                ? 'Return unapplied money to the customer'
                : 'Nothing is unapplied. Unassign it, or refund the order.',
            disabled: unapplied === 0,
            onPress: refundSheet.open,
          },
          {
            label: 'Void payment',
            icon: 'close-circle-outline',
            tone: 'danger',
            description:
              refundedTotal > 0
                ? "A payment with a refund can't be voided"
                : 'It bounced, or was entered by mistake',
            disabled: refundedTotal > 0,
            onPress: voidSheet.open,
          },
        ]}
      />
      {refundSheet.isOpen && <RefundPaymentSheet payment={payment} onClose={refundSheet.close} />}
      {voidSheet.isOpen && <VoidPaymentSheet payment={payment} onClose={voidSheet.close} />}
    </>
  );
}
