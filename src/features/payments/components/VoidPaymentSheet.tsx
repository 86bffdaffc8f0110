import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSheetMutation } from '@/api';
import type { Payment } from '@/api/generated';
import { voidPaymentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { FormSheet, RadioRow } from '@/components/ui';
import { useLedgerErrorMessages } from '@/features/ledger';
import { useFormatters } from '@/utils';

// The server recognizes the reason "Bounced".
const VOID_REASONS = [
  { reason: 'Entered by mistake', description: 'Wrong amount, wrong customer or a duplicate' },
  { reason: 'Bounced', description: 'The orders that it paid will show Failed payment' },
] as const;

interface VoidPaymentSheetProps {
  payment: Payment;
  onClose: () => void;
}

export function VoidPaymentSheet({ payment, onClose }: VoidPaymentSheetProps): ReactElement {
  const [selectedReason, setSelectedReason] = useState<string>(VOID_REASONS[0].reason);
  const { formatMoney } = useFormatters();
  const errorMessages = useLedgerErrorMessages();
  const { mutate, sheetProps } = useSheetMutation(voidPaymentMutation(), {
    successMessage: 'Payment voided',
    errorMessages,
    onClose,
  });
  const invoiceEffect =
    payment.appliedTotal > 0 ? `, and ${formatMoney(payment.appliedTotal)} will be due again` : '';

  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      title="Void this payment?"
      message={`It will no longer count as money received${invoiceEffect}. This can't be undone.`}
      submitLabel={`Void ${formatMoney(payment.amount)}`}
      onSubmit={() => mutate({ path: { id: payment.id }, body: { reason: selectedReason } })}
      isDirty={false}
    >
      <View role="radiogroup" aria-label="Reason" className="-mx-3.5">
        {VOID_REASONS.map(({ reason, description }) => (
          <RadioRow
            key={reason}
            title={reason}
            subtitle={description}
            checked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </FormSheet>
  );
}
