import { DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import {
  configureFonts,
  DefaultTheme as DefaultPaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import type { ThemeColors } from './colors';
import { fontFamilies } from './typography';

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: either bundles all of Paper.
export function createPaperTheme(colors: ThemeColors, isDark: boolean): MD3Theme {
  return {
    ...DefaultPaperTheme,
    dark: isDark,
    fonts: paperFonts,
    colors: {
      ...DefaultPaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.infoTint,
      onPrimaryContainer: colors.info,
      secondaryContainer: colors.infoTint,
      onSecondaryContainer: colors.info,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      errorContainer: colors.dangerTint,
      inverseSurface: colors.banner,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: colors.onPrimaryMuted,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(colors: ThemeColors, isDark: boolean): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.destructive,
    },
  };
}
