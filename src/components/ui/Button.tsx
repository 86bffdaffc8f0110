import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { radii, sizes, textStyles, useThemeColors, type ThemeColors } from '@/theme';

import type { Action } from './action';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './Text';
import { estimateTextWidth } from './textWidth';

interface ButtonAppearance {
  mode: 'contained' | 'outlined' | 'text';
  content: 'onPrimary' | 'info' | 'danger';
  background?: keyof ThemeColors;
}

const APPEARANCES = {
  primary: { mode: 'contained', content: 'onPrimary', background: 'primary' },
  secondary: { mode: 'outlined', content: 'info' },
  danger: { mode: 'contained', content: 'onPrimary', background: 'destructive' },
  dangerOutlined: { mode: 'outlined', content: 'danger' },
  text: { mode: 'text', content: 'info' },
} satisfies Record<string, ButtonAppearance>;

// The gutters, padding and icon that a full-width button's label cannot use.
const RESERVED_WIDTH = 80;

const IsInsideGroupContext = createContext(false);

export interface ButtonProps extends Action {
  variant?: keyof typeof APPEARANCES;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Centers the button at its label's width instead of filling the parent. */
  inline?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  inline = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const isInsideGroup = useContext(IsInsideGroupContext);
  const { mode, content, background }: ButtonAppearance = APPEARANCES[variant];
  // Paper truncates a label to one line, so the label scales only as far as it fits.
  const fittingScale =
    (useWindowDimensions().width - RESERVED_WIDTH) /
    estimateTextWidth(label, textStyles.heading.fontSize);

  const leading = loading ? (
    <ActivityIndicator accessibilityLabel="In progress" color={colors[content]} />
  ) : (
    icon && <Icon name={icon} tone={disabled ? 'muted' : content} />
  );

  return (
    <PaperButton
      mode={mode}
      icon={leading && (() => leading)}
      disabled={disabled && !loading}
      onPress={() => loading || onPress()}
      accessibilityLabel={accessibilityLabel}
      buttonColor={background && colors[background]}
      textColor={colors[content]}
      maxFontSizeMultiplier={Math.max(1, Math.min(fittingScale, MAX_FONT_SCALE))}
      style={[
        { borderRadius: radii.control, borderColor: disabled ? colors.border : colors[content] },
        inline && styles.inline,
        isInsideGroup && styles.grouped,
      ]}
      contentStyle={[
        { minHeight: mode === 'outlined' ? sizes.button - 2 : sizes.button },
        inline && styles.inlineContent,
      ]}
      labelStyle={[
        styles.label,
        leading && (mode === 'text' ? styles.textLabelAfterIcon : styles.labelAfterIcon),
      ]}
    >
      {label}
    </PaperButton>
  );
}

/** Lays out buttons two to a line, and stacks them when their labels do not fit. */
export function ButtonGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <IsInsideGroupContext value>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </IsInsideGroupContext>
  );
}

const styles = StyleSheet.create({
  grouped: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
  inline: { alignSelf: 'center', maxWidth: '100%' },
  inlineContent: { paddingHorizontal: 12 },
  label: { ...textStyles.heading, marginLeft: 8, marginRight: 8 },
  // These offset the negative margin that Paper gives the icon.
  labelAfterIcon: { marginLeft: 24, marginRight: 16 },
  textLabelAfterIcon: { marginLeft: 14 },
});
