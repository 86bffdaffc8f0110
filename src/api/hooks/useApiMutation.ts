import {
  onlineManager,
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { useFeedback } from '@/components/ui';
import { useMountCheck } from '@/hooks';

import { createApiError, RequestError } from '../errors';
import { invalidateServerData } from '../queryClient';
import { useErrorFeedback, type ErrorFeedbackOptions } from './useErrorFeedback';

interface ApiMutationOptions<
  Data,
  Variables,
  Values extends FieldValues,
> extends ErrorFeedbackOptions<Values> {
  successMessage?: string | ((data: Data, variables: Variables) => string);
  /** Runs after the mounted screens have refetched, unless the caller unmounted before the response. */
  onSuccess?: (data: Data, variables: Variables) => void;
  /** Replaces the default error feedback; call `showDefaultFeedback` for the remaining cases. */
  onError?: (error: unknown, showDefaultFeedback: () => void) => void;
}

/** An online-only write: it fails at once while offline and is never sent later. */
export function useApiMutation<Data, Failure, Variables, Values extends FieldValues = FieldValues>(
  generatedOptions: UseMutationOptions<Data, Failure, Variables>,
  options: ApiMutationOptions<Data, Variables, Values> = {},
): UseMutationResult<Data, Failure, Variables> {
  const { successMessage, onSuccess, onError } = options;
  const queryClient = useQueryClient();
  const { showSuccess } = useFeedback();
  const showErrorFeedback = useErrorFeedback(options);
  const isMounted = useMountCheck();

  return useMutation({
    ...generatedOptions,
    onMutate: () => {
      if (!onlineManager.isOnline()) throw new RequestError(createApiError('network'));
    },
    onSuccess: async (data, variables) => {
      // Read before the refetch, whose new data may itself unmount the caller.
      const wasMounted = isMounted();
      await invalidateServerData(queryClient);
      const message =
        typeof successMessage === 'function' ? successMessage(data, variables) : successMessage;
      if (message) showSuccess(message);
      if (wasMounted) onSuccess?.(data, variables);
    },
    onError: (error) => {
      // A conflict means that the screen is out of date, and a lost response may hide a commit.
      void invalidateServerData(queryClient);
      if (onError && isMounted()) onError(error, () => showErrorFeedback(error));
      else showErrorFeedback(error);
    },
  });
}
