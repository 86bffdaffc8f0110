import { useNavigation } from 'expo-router';

import { useMountCheck } from './useMountCheck';

/**
 * Returns a function with which a save checks that its screen is still in front: the user may have
 * left, or been signed out, meanwhile. `isFocused` alone stays true once the navigator is unmounted.
 */
export function useFocusCheck(): () => boolean {
  const navigation = useNavigation();
  const isMounted = useMountCheck();
  return () => isMounted() && navigation.isFocused();
}
