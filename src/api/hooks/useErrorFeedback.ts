import type { FieldValues } from 'react-hook-form';

import { useFeedback } from '@/components/ui';

import { applyFieldErrors, type FieldErrorTarget } from '../applyFieldErrors';
import { describeApiError, type ErrorMessages } from '../describeError';
import { toApiError } from '../errors';

type FieldMessages = Partial<Record<string, string>>;

export interface ErrorFeedbackOptions<Values extends FieldValues> {
  errorMessages?: ErrorMessages;
  form?: FieldErrorTarget<Values>;
  /** The sentences for `invalid_input`, by field path. */
  fieldMessages?: FieldMessages;
}

const COMMON_FIELD_MESSAGES: FieldMessages = {
  email: 'Enter a valid e-mail',
  phone: 'Enter a valid phone number',
};

/** Returns a function that shows a failed write under its form fields, or else in a snackbar. */
export function useErrorFeedback<Values extends FieldValues>({
  errorMessages,
  form,
  fieldMessages,
}: ErrorFeedbackOptions<Values> = {}): (error: unknown) => void {
  const { showError } = useFeedback();

  return (error) => {
    const apiError = toApiError(error);
    const message = describeApiError(apiError, errorMessages);

    function getFieldMessage(path: string): string {
      if (apiError.code !== 'invalid_input') return message;
      return fieldMessages?.[path] ?? COMMON_FIELD_MESSAGES[path] ?? 'Check this value.';
    }

    if (!form || !applyFieldErrors(form, apiError, getFieldMessage)) showError(message);
  };
}
