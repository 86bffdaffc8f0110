import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';

interface ChipFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly { value: string; label: string }[];
}

/** Chooses one of a few short `options` with one tap, from pills that wrap. */
export function ChipField<Values extends FieldValues, Output>(
  props: ChipFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, options, disabled } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldLayout fieldProps={props} isInvalid={fieldState.invalid}>
      <View role="radiogroup" aria-label={label} className="-m-[3px] flex-row flex-wrap">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            disabled={disabled}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldLayout>
  );
}
