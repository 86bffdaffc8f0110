import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Waits until the app has stored an offline catalog whose JSON contains `expectedText`. */
export function waitForCatalog(expectedText = '') {
  return waitFor(async () => {
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith(':catalog'));
    expect(key && (await AsyncStorage.getItem(key))).toContain(expectedText);
  });
}
