import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { createNavigationTheme, createPaperTheme } from './libraryThemes';
import { ThemeColorsContext } from './useThemeColors';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons aria-hidden name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

/** Gives the system's color scheme to `useThemeColors`, Paper, the navigator and the status bar. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  const navigationTheme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);

  return (
    <ThemeColorsContext value={colors}>
      <StatusBar style="auto" />
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </ThemeColorsContext>
  );
}
