import { useRef } from 'react';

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

function describeConflict(
  kind: DocumentKind,
  mayBeOwnEdit: boolean,
): { title: string; message: string; confirmLabel: string } {
  return mayBeOwnEdit
    ? {
        title: `Save this ${kind} again?`,
        message: `This ${kind} has a newer version, probably because your last save went through after all. Saving again replaces it.`,
        confirmLabel: 'Save again',
      }
    : {
        title: 'Replace the newer version?',
        message: `This ${kind} was changed while you were editing it. Saving yours replaces those changes.`,
        confirmLabel: 'Save mine',
      };
}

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
  // The version that a save without a response created, if the server committed it.
  const unconfirmedVersionRef = useRef<number>(null);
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
      const { status, code, details } = toApiError(error);
      if (status === null || status >= 500) unconfirmedVersionRef.current = update.version + 1;
      if (code !== 'stale_version') return false;
      const currentVersion = Number(details.currentVersion);
      const mayBeOwnEdit = currentVersion === unconfirmedVersionRef.current;
      const isConfirmed = await confirm({
        ...describeConflict(kind, mayBeOwnEdit),
        cancelLabel: 'Keep editing',
        isDestructive: !mayBeOwnEdit,
      });
      return isConfirmed && saveUpdate({ ...update, version: currentVersion });
    }
  };
}
