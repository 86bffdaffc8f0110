import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow, type SwitchRowProps } from '../rows/SwitchRow';
import type { FieldBinding } from './fieldProps';

/** A SwitchRow that edits a boolean of a form. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={Boolean(field.value)} onChange={field.onChange} />;
}
