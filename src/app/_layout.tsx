import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { useSignOutCleanup } from '@/background/signOutCleanup';
import { UiProvider } from '@/components/layout';
import { useSessionStatus } from '@/features/auth';
import { useHideSplash } from '@/features/navigation';
import { useAppFonts } from '@/theme';

export { RootCrashScreen as ErrorBoundary } from '@/features/navigation';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const sessionStatus = useSessionStatus();
  // When signed in, the splash stays until the signed-in layout has restored the cache.
  useHideSplash(areFontsLoaded && sessionStatus === 'signedOut');
  useSignOutCleanup(sessionStatus === 'signedOut');

  if (!areFontsLoaded || sessionStatus === 'restoring') return null;
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={sessionStatus === 'signedIn'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={sessionStatus === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </UiProvider>
  );
}
