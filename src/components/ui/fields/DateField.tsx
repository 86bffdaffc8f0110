import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDisclosure } from '@/hooks';
import { useServices } from '@/services';
import { useFormatters, type CalendarDate } from '@/utils';

import type { FieldProps } from './fieldProps';
import { PickerField } from './PickerField';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** Edits a `YYYY-MM-DD` date with the platform's picker. */
export function DateField<Values extends FieldValues, Output>({
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const { formatFullDate, getToday } = useFormatters();
  const { DatePicker } = useServices();
  const picker = useDisclosure();
  const date: CalendarDate = field.value ?? '';

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        placeholder="Choose a date"
        valueText={date ? formatFullDate(date) : null}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={date || getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={picker.close}
          onConfirm={(pickedDate) => {
            picker.close();
            field.onChange(pickedDate);
          }}
        />
      )}
    </>
  );
}
