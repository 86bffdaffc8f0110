import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';

export function useIsInsideTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
