import type { UseMutateFunction, UseMutationOptions } from '@tanstack/react-query';

import type { FormSheetProps } from '@/components/ui';

import { describeError, type ErrorMessages } from '../describeError';
import { useApiMutation } from './useApiMutation';
import { useOfflineReason } from './useIsOnline';

interface SheetMutationOptions {
  successMessage: string;
  errorMessages?: ErrorMessages;
  /** Completes "You're offline. Reconnect to ...". */
  offlineAction?: string;
  onClose: () => void;
}

interface SheetMutation<Data, Failure, Variables> {
  mutate: UseMutateFunction<Data, Failure, Variables>;
  sheetProps: Pick<FormSheetProps, 'onClose' | 'isSubmitting' | 'errorMessage' | 'disabledReason'>;
}

/** The write of a `FormSheet`, which closes on success and shows a failure in place of the snackbar. */
export function useSheetMutation<Data, Failure, Variables>(
  generatedOptions: UseMutationOptions<Data, Failure, Variables>,
  { successMessage, errorMessages, offlineAction, onClose }: SheetMutationOptions,
): SheetMutation<Data, Failure, Variables> {
  const disabledReason = useOfflineReason(offlineAction);
  const { mutate, isPending, error } = useApiMutation(generatedOptions, {
    successMessage,
    onSuccess: onClose,
    onError: () => undefined,
  });
  const errorMessage = error ? describeError(error, errorMessages) : null;
  return { mutate, sheetProps: { onClose, isSubmitting: isPending, errorMessage, disabledReason } };
}
