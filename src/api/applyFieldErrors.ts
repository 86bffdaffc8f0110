import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { ApiError } from './errors';

export type FieldErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/**
 * Marks the form fields whose paths are in `error.fieldErrors`. The server's messages are
 * technical, so `getMessage` supplies the text. Returns false when no field matched.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: FieldErrorTarget<Values>,
  error: ApiError,
  getMessage: (path: FieldPath<Values>) => string,
): boolean {
  const values = form.getValues();
  const paths = Object.keys(error.fieldErrors).filter(
    (path): path is FieldPath<Values> => get(values, path) !== undefined,
  );
  paths.forEach((path, index) => {
    form.setError(
      path,
      { type: 'server', message: getMessage(path) },
      { shouldFocus: index === 0 },
    );
  });
  return paths.length > 0;
}
