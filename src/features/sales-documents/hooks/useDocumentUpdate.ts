import { toApiError, useApiMutation, type ErrorMessages } from '@/api';
import { useConfirm } from '@/components/ui';
import { describeChangedTotal, KIND_LABELS } from '@/features/offline';
import { useFormatters } from '@/utils';

import type { DocumentKind, ValidDocumentValues } from '../documentForm';

export interface DocumentUpdate {
  values: ValidDocumentValues;
  version: number;
  expectedTotal: number;
}

const ERROR_MESSAGES: ErrorMessages = {
  order_not_editable: "This order was paid or closed in the meantime, so it can't be edited.",
  quote_not_editable: "This quote was accepted or closed in the meantime, so it can't be edited.",
  quote_expired: "This quote has expired, so it can't be edited.",
  location_inactive: 'That location is no longer active. Check the location and save again.',
  product_inactive: ({ sku }) => `${sku} is no longer sold. Remove it and save again.`,
};

/**
 * Returns a function that saves an edit and resolves to whether it succeeded. After a concurrent
 * edit it asks before overwriting that one.
 */
export function useDocumentUpdate(
  kind: DocumentKind,
  sendUpdate: (update: DocumentUpdate) => Promise<unknown>,
): (update: DocumentUpdate) => Promise<boolean> {
  const confirm = useConfirm();
  const formatters = useFormatters();
  const { mutateAsync } = useApiMutation(
    { mutationFn: sendUpdate },
    {
      successMessage: `${KIND_LABELS[kind]} saved`,
      errorMessages: {
        ...ERROR_MESSAGES,
        total_mismatch: ({ total }) => describeChangedTotal(Number(total), formatters),
      },
      onError: (error, showDefaultFeedback) => {
        if (toApiError(error).code !== 'stale_version') showDefaultFeedback();
      },
    },
  );

  return async function saveUpdate(update): Promise<boolean> {
    try {
      await mutateAsync(update);
      return true;
    } catch (error) {
      const { code, details } = toApiError(error);
      if (code !== 'stale_version') return false;
      const isConfirmed = await confirm({
        title: 'Replace the newer version?',
        message: `This ${kind} was changed while you were editing it. Saving yours replaces those changes.`,
        confirmLabel: 'Save mine',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      return isConfirmed && saveUpdate({ ...update, version: Number(details.currentVersion) });
    }
  };
}
