import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useClientId, useSheetMutation } from '@/api';
import type { NewCorrection } from '@/api/generated';
import { FormSheet, MoneyField, TextField } from '@/components/ui';
import { useFormatters } from '@/utils';

import { createAmountSchema } from '../amountSchema';
import { useLedgerErrorMessages } from '../hooks/useLedgerErrorMessages';

const MAX_REASON_LENGTH = 500;

interface CorrectionSheetProps {
  title: string;
  /** The consequence of saving. */
  message: string;
  /** Precedes the amount on the submit button. */
  verb: string;
  successMessage: string;
  maximumAmount: number;
  saveCorrection: (body: NewCorrection) => Promise<unknown>;
  onClose: () => void;
}

/** The form of a refund or a write-off. */
export function CorrectionSheet(props: CorrectionSheetProps): ReactElement {
  const { title, message, verb, successMessage, saveCorrection, onClose } = props;
  // After a lost response the refetched limit is lower, and would block the retry.
  const [maximumAmount] = useState(props.maximumAmount);
  const { formatMoney } = useFormatters();
  const { clientId } = useClientId();
  const errorMessages = useLedgerErrorMessages();

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ amount: createAmountSchema(maximumAmount, formatMoney), reason: z.string() }),
    ),
    defaultValues: { amount: maximumAmount, reason: '' },
  });
  const amount = useWatch({ control, name: 'amount' });
  const { mutate, sheetProps } = useSheetMutation(
    { mutationFn: saveCorrection },
    { successMessage, errorMessages, onClose },
  );

  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      title={title}
      message={message}
      submitLabel={amount ? `${verb} ${formatMoney(amount)}` : verb}
      onSubmit={handleSubmit((values) => mutate({ id: clientId, ...values }))}
      isDirty={formState.isDirty}
    >
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={`Up to ${formatMoney(maximumAmount)}`}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason (optional)"
        autoCapitalize="sentences"
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
