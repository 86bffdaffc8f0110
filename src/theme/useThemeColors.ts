import { createContext, useContext } from 'react';

import { lightColors, type ThemeColors } from './colors';

export const ThemeColorsContext = createContext<ThemeColors>(lightColors);

/** Returns the color tokens of the system's scheme, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return useContext(ThemeColorsContext);
}
