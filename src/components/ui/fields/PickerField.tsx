import { useImperativeHandle, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { getFrameClassName } from './Input';

interface PickerFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The text of the current choice. */
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => unknown;
  /** Adds a button that removes the current choice. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. The caller writes the choice to the form. */
export function PickerField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output>,
): ReactElement {
  const {
    control,
    name,
    label,
    valueText,
    placeholder = 'Choose',
    icon,
    disabled,
    compact,
  } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref } = field;
  // Without a focus handler, a failed submission would focus a later text field instead.
  useImperativeHandle(ref, () => ({ focus: () => Keyboard.dismiss() }), []);
  const onClear = valueText && !disabled ? props.onClear : undefined;

  return (
    <FieldLayout fieldProps={props} isInvalid={fieldState.invalid}>
      <View className={getFrameClassName({ isInvalid: fieldState.invalid, disabled, compact })}>
        <Pressable
          role="button"
          accessibilityLabel={`${label}, ${valueText ?? placeholder}`}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            props.onPress();
          }}
          className="flex-1 flex-row items-center gap-2 self-stretch px-3 py-2.5 active:opacity-50"
        >
          {icon && <Icon name={icon} tone="muted" />}
          <Text
            variant="title"
            weight="regular"
            tone={valueText && !disabled ? 'default' : 'muted'}
            className="flex-1"
          >
            {valueText ?? placeholder}
          </Text>
          {!onClear && !disabled && <Icon name="chevron-down" size={16} tone="muted" />}
        </Pressable>
        {onClear && (
          <IconButton
            icon="close"
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </FieldLayout>
  );
}
