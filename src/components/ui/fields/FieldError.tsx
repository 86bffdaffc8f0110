import { useContext, useEffect, useRef, type ReactElement } from 'react';
import {
  get,
  useFormState,
  type FieldError as FormFieldError,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { useIosAnnouncement } from '../announcements';
import { Text } from '../Text';
import { ReportErrorViewContext, type ViewInstance } from './errorScrolling';
import type { FieldBinding } from './fieldProps';

interface FieldErrorProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  /** Replaces the validation message while the field is invalid. */
  message?: string;
}

/**
 * The validation message of `name`, scrolled into view by a failed submission. The fields include
 * it; render it directly under a custom control or a field array.
 */
export function FieldError<Values extends FieldValues, Output>({
  control,
  name,
  message,
}: FieldErrorProps<Values, Output>): ReactElement | null {
  const { errors, submitCount } = useFormState({ control, name });
  const reportErrorView = useContext(ReportErrorViewContext);
  const viewRef = useRef<ViewInstance>(null);

  useEffect(() => {
    if (viewRef.current) reportErrorView?.(viewRef.current);
  }, [submitCount, reportErrorView]);

  const error: FormFieldError | undefined = get(errors, name);
  const validationMessage = error?.message ?? error?.root?.message;
  const text = validationMessage && (message ?? validationMessage);
  useIosAnnouncement(text);

  if (!text) return null;
  return (
    <View ref={viewRef} accessible role="alert" aria-live="polite">
      <Text variant="metadata" tone="danger">
        {text}
      </Text>
    </View>
  );
}
