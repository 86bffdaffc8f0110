import { router } from 'expo-router';

/** Goes back, or to Overview when a link opened this screen with nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const BACK_ACTION = { label: 'Go back', onPress: navigateBack };
