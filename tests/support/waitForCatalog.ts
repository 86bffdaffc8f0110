import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Waits until the app has downloaded and stored the offline catalog. */
export function waitForCatalog() {
  return waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringMatching(/:catalog$/)),
  );
}
