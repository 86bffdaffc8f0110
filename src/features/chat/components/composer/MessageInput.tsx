import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { fontFamilies, useThemeColors } from '@/theme';

const MAX_TEXT_LENGTH = 10_000;
const MAX_FONT_SCALE = 1.6;

interface MessageInputProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** An invisible copy of the text sets the height, so it also follows a restored or cleared draft. */
export function MessageInput({ text, onChangeText }: MessageInputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="max-h-36 flex-1 overflow-hidden rounded-[22px] border border-input-border bg-surface">
      <Text aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, styles.copy]}>
        {`${text} `}
      </Text>
      <TextInput
        multiline
        accessibilityLabel="Message"
        placeholder="Message"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.info}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        style={[StyleSheet.absoluteFill, styles.text, styles.input, { color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 11,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 21,
  },
  copy: { opacity: 0 },
  input: { textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
