import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Returns true once loading has ended. After a load error the app renders in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: WorkSans_400Regular,
    [fontFamilies.medium]: WorkSans_500Medium,
    [fontFamilies.semibold]: WorkSans_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
