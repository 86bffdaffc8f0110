import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsInsideTabs } from './useIsInsideTabs';

/** Returns the screen's bottom safe area inset: 0 on a tab, where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsInsideTabs() ? 0 : bottom;
}
