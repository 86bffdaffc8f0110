import { getBaseUrl, isValidStoreAddress, normalizeStoreAddress } from './storeAddress';

it.each([
  ['  Admin.Harbor.Example ', 'https://admin.harbor.example'],
  ['harbor.example:8443/East-Side', 'https://harbor.example:8443'],
  ['http://harbor.example/east/', 'https://harbor.example'],
  ['192.0.2.10:3000', 'https://192.0.2.10:3000'],
])('derives the base URL from %j', (text, expectedUrl) => {
  const storeAddress = normalizeStoreAddress(text);

  expect(isValidStoreAddress(storeAddress)).toBe(true);
  expect(getBaseUrl(storeAddress, 'https')).toBe(expectedUrl);
});

it.each([
  'harbor supply',
  'owner@harbor.example',
  'harbor.example:99999',
  'harbor.example/east/orders',
  '/east',
])('rejects %j', (text) => {
  expect(isValidStoreAddress(normalizeStoreAddress(text))).toBe(false);
});
