import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useFormatters } from '@/utils';

import { Text } from '../Text';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { Input, type InputProps } from './Input';
import { useNumericText } from './useNumericText';

type MoneyFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<InputProps, 'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'className'>;

/**
 * Edits an amount in minor units. The form value is null for empty text and `NaN` for text that is
 * not an amount, which every zod number schema rejects, so a typo is never saved as "no amount".
 */
export function MoneyField<Values extends FieldValues, Output>(
  props: MoneyFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { currencySymbol, formatMoneyInput, parseMoney } = useFormatters();
  const { text, changeText, normalizeText } = useNumericText({
    value: value ?? null,
    onChange,
    parseText: (typedText) => (typedText.trim() === '' ? null : (parseMoney(typedText) ?? NaN)),
    formatValue: formatMoneyInput,
  });
  const formatError = Number.isNaN(value)
    ? `Enter an amount like ${formatMoneyInput(1250)}`
    : undefined;

  return (
    <FieldLayout fieldProps={props} isInvalid={fieldState.invalid} errorMessage={formatError}>
      <Input
        returnKeyType="done"
        {...inputProps}
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={formatError ?? fieldState.error?.message ?? hint}
        keyboardType="decimal-pad"
        selectTextOnFocus
        placeholder={formatMoneyInput(0)}
        value={text}
        onChangeText={changeText}
        onBlur={() => {
          normalizeText();
          onBlur();
        }}
        isInvalid={fieldState.invalid || formatError !== undefined}
        leading={
          <Text aria-hidden variant="title" weight="regular" tone="muted" className="pl-3">
            {currencySymbol}
          </Text>
        }
        style={{ paddingLeft: 3, paddingRight: 4, fontVariant: ['tabular-nums'] }}
      />
    </FieldLayout>
  );
}
