import type { ReactElement, Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { fontFamilies, sizes } from '@/theme';
import { normalizeDigits } from '@/utils';

import { IconButton } from '../IconButton';
import { MAX_FONT_SCALE } from '../Text';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { Input, type InputInstance } from './Input';
import { useNumericText } from './useNumericText';

const DIGIT_WIDTH = 11;
const MIN_TEXT_WIDTH = 30;

interface QuantityLimits {
  /** Limits the buttons only. A typed value is left for the form's schema to reject. */
  minimum?: number;
  maximum?: number;
}

interface QuantityInputProps extends QuantityLimits {
  ref?: Ref<InputInstance | null>;
  label: string;
  /** Empty text is 0. */
  value: number;
  onChange: (value: number) => void;
  isInvalid?: boolean;
  disabled?: boolean;
}

/** A number between minus and plus buttons, without a form binding. */
function QuantityInput(props: QuantityInputProps): ReactElement {
  const {
    label,
    value,
    onChange,
    minimum = 1,
    maximum = 9999,
    disabled = false,
    ...inputProps
  } = props;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { text, changeText, normalizeText } = useNumericText({
    value,
    onChange: (quantity) => onChange(quantity ?? 0),
    parseText: Number,
    formatValue: String,
  });
  const textWidth = Math.max(text.length * DIGIT_WIDTH, MIN_TEXT_WIDTH) * fontScale;

  function renderStepButton(step: 1 | -1): ReactElement {
    return (
      <View className="-m-px">
        <IconButton
          icon={step > 0 ? 'add' : 'remove'}
          tone="info"
          accessibilityLabel={`${step > 0 ? 'Increase' : 'Decrease'} ${label}`}
          disabled={disabled || (step > 0 ? value >= maximum : value <= minimum)}
          onPress={() => onChange(Math.min(maximum, Math.max(minimum, value + step)))}
        />
      </View>
    );
  }

  return (
    <Input
      {...inputProps}
      width={2 * sizes.touchTarget + textWidth}
      compact
      disabled={disabled}
      accessibilityLabel={label}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={String(maximum).length + 1}
      value={text}
      onChangeText={(typedText) => {
        const digits = normalizeDigits(typedText);
        if (/^\d*$/.test(digits)) changeText(digits);
      }}
      onBlur={normalizeText}
      leading={renderStepButton(-1)}
      trailing={renderStepButton(1)}
      style={{
        paddingLeft: 0,
        paddingRight: 0,
        textAlign: 'center',
        fontFamily: fontFamilies.semibold,
      }}
    />
  );
}

/** Edits a whole number. */
export function QuantityStepper<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & QuantityLimits,
): ReactElement {
  const { control, name, label, minimum, maximum, disabled } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <FieldLayout fieldProps={props} isInvalid={fieldState.invalid}>
      <QuantityInput
        ref={ref}
        label={label}
        value={value ?? 0}
        onChange={onChange}
        minimum={minimum}
        maximum={maximum}
        disabled={disabled}
        isInvalid={fieldState.invalid}
      />
    </FieldLayout>
  );
}
