import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldLayout } from './FieldLayout';
import type { FieldProps } from './fieldProps';
import { Input } from './Input';
import { InputIcon } from './InputIcon';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'style' | 'editable' | 'readOnly'> & {
    icon?: IconName;
    /** A unit after the text: "%" or "days". */
    suffix?: string;
  };

/** Edits a string. `secureTextEntry` adds the button that reveals the password. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, icon, suffix, secureTextEntry, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isRevealed, setIsRevealed] = useState(false);

  const trailing = secureTextEntry ? (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    suffix !== undefined && (
      <Text tone="muted" className="pr-3">
        {suffix}
      </Text>
    )
  );

  return (
    <FieldLayout fieldProps={props} isInvalid={fieldState.invalid}>
      <Input
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        secureTextEntry={secureTextEntry && !isRevealed}
        isInvalid={fieldState.invalid}
        leading={icon && <InputIcon name={icon} />}
        trailing={trailing}
        style={inputProps.multiline && styles.multiline}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, maxHeight: 160, textAlignVertical: 'top' },
});
