import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import { Spinner, TextLink, useConfirm, useFeedback, type ConfirmOptions } from '@/components/ui';

import { useLedgerErrorMessages } from '../hooks/useLedgerErrorMessages';

interface ReversalLinkProps {
  label: string;
  accessibilityLabel: string;
  confirmation: ConfirmOptions;
  successMessage: string;
  saveReversal: () => Promise<unknown>;
}

/** A row's control that reverses an allocation or a write-off after a confirmation. */
export function ReversalLink({
  confirmation,
  successMessage,
  saveReversal,
  ...labels
}: ReversalLinkProps): ReactElement {
  const confirm = useConfirm();
  const { showError } = useFeedback();
  const offlineReason = useOfflineReason();
  const errorMessages = useLedgerErrorMessages();
  const reversal = useApiMutation<unknown, unknown, void>(
    { mutationFn: saveReversal },
    { successMessage, errorMessages },
  );

  async function confirmReversal(): Promise<void> {
    if (offlineReason) showError(offlineReason);
    else if (await confirm(confirmation)) reversal.mutate();
  }

  return reversal.isPending ? <Spinner /> : <TextLink {...labels} onPress={confirmReversal} />;
}
