import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { FieldError, Row } from '@/components/ui';
import { useDisclosure } from '@/hooks';
import { useServices } from '@/services';
import { useFormatters } from '@/utils';

import type { DocumentForm } from '../../documentForm';

export function ExpiryRow({ form: { control, setValue } }: { form: DocumentForm }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'expiresAt' });
  const { formatFullDate, formatRelativeDays } = useFormatters();
  const { DatePicker } = useServices();
  const picker = useDisclosure();

  return (
    <>
      <Row
        icon="calendar-outline"
        tone={fieldState.invalid ? 'danger' : 'info'}
        title={`Expires ${formatFullDate(field.value)}`}
        subtitle={formatRelativeDays(field.value)}
        onPress={() => {
          Keyboard.dismiss();
          picker.open();
        }}
      />
      {fieldState.invalid && (
        <View className="px-3.5 pb-3">
          <FieldError control={control} name="expiresAt" />
        </View>
      )}
      {picker.isOpen && (
        <DatePicker
          title="Expiry date"
          value={field.value}
          onCancel={picker.close}
          onConfirm={(date) => {
            picker.close();
            setValue('expiresAt', date, { shouldDirty: true, shouldValidate: true });
          }}
        />
      )}
    </>
  );
}
