import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useDisclosure } from '@/hooks';

import { Chip } from '../Chip';
import { OptionSheet, type SelectOption } from '../overlays/OptionSheet';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { PickerField } from './PickerField';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SelectOption[];
}

/** Chooses one of `options` in a sheet. */
export function SelectField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: SelectFieldProps<Values, Output> & { placeholder?: string }): ReactElement {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={selectedOption?.icon}
        valueText={selectedOption?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={selectedOption?.value}
        onChange={field.onChange}
      />
    </>
  );
}

/** Chooses one of a few short `options` with one tap, from pills that wrap. */
export function ChipField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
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
