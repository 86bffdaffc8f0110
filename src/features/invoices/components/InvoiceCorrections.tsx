import type { ReactElement } from 'react';

import { createWriteOff, type Invoice } from '@/api/generated';
import { ActionSheet } from '@/components/ui';
import { CorrectionSheet } from '@/features/ledger';
import { useDisclosure, type Disclosure } from '@/hooks';

import { RefundOrderSheet } from './RefundOrderSheet';

interface InvoiceCorrectionsProps {
  invoice: Invoice;
  menu: Disclosure;
}

/** The "More actions" menu and the forms that it opens. */
export function InvoiceCorrections({ invoice, menu }: InvoiceCorrectionsProps): ReactElement {
  const { id, number, orderId, orderNumber, amountDue, appliedTotal } = invoice;
  const writeOffSheet = useDisclosure();
  const refundSheet = useDisclosure();

  return (
    <>
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            label: 'Write off',
            icon: 'remove-circle-outline',
            description: amountDue > 0 ? "For an amount that you won't collect" : 'Nothing is due',
            disabled: amountDue === 0,
            onPress: writeOffSheet.open,
          },
          {
            label: 'Refund order',
            icon: 'return-down-back-outline',
            description:
              appliedTotal > 0 ? 'Return money that the customer paid' : 'Nothing is paid',
            disabled: appliedTotal === 0,
            onPress: refundSheet.open,
          },
        ]}
      />
      {writeOffSheet.isOpen && (
        <CorrectionSheet
          title={`Write off ${number}`}
          message="Lowers the amount due and total sales. You can reverse it if the customer pays after all."
          verb="Write off"
          successMessage="Amount written off"
          maximumAmount={amountDue}
          saveCorrection={(body) => createWriteOff({ path: { id }, body })}
          onClose={writeOffSheet.close}
        />
      )}
      {refundSheet.isOpen && (
        <RefundOrderSheet
          order={{ id: orderId, number: orderNumber, appliedTotal }}
          onClose={refundSheet.close}
        />
      )}
    </>
  );
}
