import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';

const LAST_ADDRESS_KEY = 'lastStoreAddress';
const MAX_PORT = 65_535;
const ADDRESS_PATTERN =
  /^(?:[a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:\/[a-z0-9-]+)?$/;

/** Reduces a typed or pasted address to `host[:port][/slug]`. A typed scheme is ignored. */
export function normalizeStoreAddress(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/\/$/, '');
}

export function isValidStoreAddress(storeAddress: string): boolean {
  const match = ADDRESS_PATTERN.exec(storeAddress);
  return match !== null && Number(match[1] ?? 0) <= MAX_PORT;
}

export function getBaseUrl(storeAddress: string, urlScheme: Services['urlScheme']): string {
  return `${urlScheme}://${storeAddress.replace(/\/.*/, '')}`;
}

export async function loadLastStoreAddress(): Promise<string> {
  return (await AsyncStorage.getItem(LAST_ADDRESS_KEY)) ?? '';
}

export function saveLastStoreAddress(storeAddress: string): Promise<void> {
  return AsyncStorage.setItem(LAST_ADDRESS_KEY, storeAddress);
}
