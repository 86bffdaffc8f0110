import { useImperativeHandle, useRef, useState } from 'react';
import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { fontFamilies, useThemeColors } from '@/theme';

import { MAX_FONT_SCALE } from '../Text';

export const INPUT_FONT_SIZE = 16;

export type InputInstance = ComponentRef<typeof TextInput>;

export type InputProps = Omit<TextInputProps, 'editable' | 'readOnly' | 'ref'> & {
  ref?: Ref<InputInstance | null>;
  accessibilityLabel: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** The frame's width. By default it fills a column parent. */
  width?: number;
  /** Layout classes for the frame. */
  className?: string;
};

interface FrameState {
  isInvalid?: boolean;
  isFocused?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function getFrameClassName({ isInvalid, isFocused, disabled, compact }: FrameState): string {
  const validBorderClassName = isFocused ? 'border-info' : 'border-input-border';
  return [
    'max-w-full flex-row items-center rounded-control border',
    compact ? 'min-h-11' : 'min-h-12',
    disabled ? 'bg-surface-muted' : 'bg-surface',
    isInvalid ? 'border-danger' : validBorderClassName,
  ].join(' ');
}

/** The outlined text input, without a form binding. `returnKeyType="next"` moves the focus. */
export function Input(props: InputProps): ReactElement {
  const {
    ref,
    leading,
    trailing,
    isInvalid,
    disabled,
    compact,
    width,
    className = '',
    ...inputProps
  } = props;
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<InputInstance>(null);
  useImperativeHandle<InputInstance | null, InputInstance | null>(ref, () => inputRef.current, []);
  const focusRing = { boxShadow: `0 0 0 1px ${isInvalid ? colors.danger : colors.info}` };

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={`${getFrameClassName({ isInvalid, isFocused, disabled, compact })} ${className}`}
      style={{ ...(width !== undefined && { width }), ...(isFocused && focusRing) }}
    >
      {leading}
      <TextInput
        ref={inputRef}
        editable={!disabled}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.info}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...(inputProps.returnKeyType === 'next' && {
          submitBehavior: 'submit',
          onSubmitEditing: () => KeyboardController.setFocusTo('next'),
        })}
        {...inputProps}
        // Android also selects the text on a layout change, so the next digit would replace an
        // amount that has just widened its input.
        {...(Platform.OS === 'android' && isFocused && { selectTextOnFocus: false })}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: disabled ? colors.textMuted : colors.text, paddingLeft: leading ? 8 : 12 },
          inputProps.style,
        ]}
      />
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // No line height: iOS shifts a single-line input's text down when it has one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingRight: 12,
    paddingTop: 10,
    paddingBottom: 10,
    fontFamily: fontFamilies.regular,
    fontSize: INPUT_FONT_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
