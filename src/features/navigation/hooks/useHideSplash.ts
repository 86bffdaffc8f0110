import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

export function useHideSplash(isReady = true): void {
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
}
