import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  label: string;
  /** A line of help under the input, replaced by the error while the field is invalid. */
  hint?: string;
  disabled?: boolean;
  /**
   * Renders the 44-point input alone, for use inside a row. `label` remains its accessibility label,
   * and the caller renders a FieldError where there is room for it.
   */
  compact?: boolean;
}
