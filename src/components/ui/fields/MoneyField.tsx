import type { ReactElement } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { useFormatters } from '@/utils';

import { MAX_FONT_SCALE, Text } from '../Text';
import { estimateTextWidth } from '../textWidth';
import { FieldError } from './FieldError';
import { FieldLayout } from './FieldLayout';
import type { FieldBinding, FieldProps } from './fieldProps';
import { Input, INPUT_FONT_SIZE, type InputProps } from './Input';
import { useNumericText } from './useNumericText';

type MoneyFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<InputProps, 'autoFocus' | 'returnKeyType' | 'onSubmitEditing' | 'className'>;

const COMPACT_MIN_WIDTH = 96;
const COMPACT_PADDING = 28;

function getCompactWidth(text: string, fontScale: number): number {
  const textWidth = estimateTextWidth(text, INPUT_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE));
  return Math.max(COMPACT_MIN_WIDTH, textWidth + COMPACT_PADDING);
}

function useFormatError(value: unknown): string | undefined {
  const { formatMoneyInput } = useFormatters();
  return Number.isNaN(value) ? `Enter an amount like ${formatMoneyInput(1250)}` : undefined;
}

/** The validation message of a compact MoneyField. */
export function MoneyFieldError<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const formatError = useFormatError(useWatch(binding));
  return <FieldError {...binding} message={formatError} />;
}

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
  const { fontScale } = useWindowDimensions();
  const { text, changeText, normalizeText } = useNumericText({
    value: value ?? null,
    onChange,
    parseText: (typedText) => (typedText.trim() === '' ? null : (parseMoney(typedText) ?? NaN)),
    formatValue: formatMoneyInput,
  });
  const placeholder = formatMoneyInput(0);
  const formatError = useFormatError(value);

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
        width={
          props.compact
            ? getCompactWidth(currencySymbol + (text || placeholder), fontScale)
            : undefined
        }
        placeholder={placeholder}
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
